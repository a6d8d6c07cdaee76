import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMotion } from '@/hooks/useAccessibility';

import { SMALL } from './digitSize';
import type { FlipLook } from './flipCards';
import { FlipMark } from './FlipMark';
import { FlipRow } from './FlipRow';
import type { TickerProps } from './Ticker';

export interface LiveText extends Pick<TickerProps, 'partsAt'> {
  /** The signs around the number. */
  before: string;
  after: string;
}

export function FlipWords({
  testID,
  text,
  ...look
}: FlipLook & { text: string; testID: string }): ReactElement {
  const turns = useMotion();
  return (
    <View accessible testID={testID} style={styles.row}>
      <FlipRow turns={turns} read={() => text} {...look} />
    </View>
  );
}

export function FlipFigure(props: FlipLook & LiveText & { testID: string }): ReactElement {
  const { partsAt, before, after, size, color, testID } = props;
  const small = { size: size * SMALL, color };
  const turns = useMotion();
  return (
    <View testID={testID} style={styles.row}>
      <FlipMark text={before} {...small} />
      <FlipRow turns={turns} read={(now) => partsAt(now)[0]} size={size} color={color} />
      <FlipRow
        yieldsAt={(now) => partsAt(now)[0] !== partsAt(now - 1000)[0]}
        turns={turns}
        read={(now) => partsAt(now)[1]}
        {...small}
      />
      <FlipMark text={after} {...small} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'flex-end' } });
