import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useEachSecond } from '@/hooks/useScreenClock';

export interface TickerProps {
  partsAt(now: number): [whole: string, fraction: string];
  fractionStyle?: { fontSize: number; letterSpacing: number };
}

/** A number that follows the clock, for use inside a `Text`. Nothing else renders on a tick. */
export function Ticker({ partsAt, fractionStyle }: TickerProps): ReactElement {
  const [whole, fraction] = useEachSecond((now) => partsAt(now).join(' ')).split(' ');
  return (
    <>
      {whole}
      <Text style={fractionStyle}>{fraction}</Text>
    </>
  );
}
