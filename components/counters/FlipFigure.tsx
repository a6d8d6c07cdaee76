import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMotion } from '@/hooks/useAccessibility';
import { useScreenClock } from '@/hooks/useScreenClock';

import { SMALL } from './digitSize';
import { FlipCard, FlipMark } from './FlipCard';

export interface LiveText {
  partsAt(now: number): [whole: string, fraction: string];
  /** The signs around the number. */
  before: string;
  after: string;
}

interface Props {
  size: number;
  color: string;
}

function Cards({ text, ...look }: Props & { text: string }): ReactElement[] {
  const turns = useMotion();
  // Keyed from the right, so that a new leading digit leaves the other cards alone.
  return (text.match(/\d|\D+/g) ?? []).map((part, index, { length }) =>
    /\d/.test(part) ? (
      <FlipCard key={length - index} digit={part} turns={turns} {...look} />
    ) : (
      <FlipMark key={length - index} text={part} {...look} />
    ),
  );
}

function LiveCards({ read, ...look }: Props & { read(now: number): string }): ReactElement {
  return <Cards text={useScreenClock(({ now }) => read(now))} {...look} />;
}

export function FlipWords({
  testID,
  ...cards
}: Props & { text: string; testID: string }): ReactElement {
  return (
    <View accessible testID={testID} style={styles.row}>
      <Cards {...cards} />
    </View>
  );
}

export function FlipFigure(props: Props & LiveText & { testID: string }): ReactElement {
  const { partsAt, before, after, size, color, testID } = props;
  const small = { size: size * SMALL, color };
  return (
    <View testID={testID} style={styles.row}>
      <FlipMark text={before} {...small} />
      <LiveCards read={(now) => partsAt(now)[0]} size={size} color={color} />
      <LiveCards read={(now) => partsAt(now)[1]} {...small} />
      <FlipMark text={after} {...small} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'flex-end' } });
