import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMotion } from '@/hooks/useAccessibility';
import { useClock } from '@/stores/clock';

import { SMALL } from './digitSize';
import { FlipCard, FlipMark } from './FlipCard';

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
  return <Cards text={useClock(({ now }) => read(now))} {...look} />;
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

export function FlipFigure(
  props: Props & { partsAt(now: number): [whole: string, fraction: string]; testID: string },
): ReactElement {
  const { partsAt, size, color, testID } = props;
  const { t } = useTranslation();
  const small = { size: size * SMALL, color };
  return (
    <View testID={testID} style={styles.row}>
      <FlipMark text={t('unit.wonBefore')} {...small} />
      <LiveCards read={(now) => partsAt(now)[0]} size={size} color={color} />
      <LiveCards read={(now) => partsAt(now)[1]} {...small} />
      <FlipMark text={t('unit.wonAfter')} {...small} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'flex-end' } });
