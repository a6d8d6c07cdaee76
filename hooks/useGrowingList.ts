import { useMemo, useState } from 'react';
import type { FlatListProps } from 'react-native';

const BATCH = 10;
/** At first, only enough that no blank room shows beneath the last row. */
const SCREENS_AHEAD = { onceScrolled: 2, atFirst: 0.15 };

type ListProps<Row> = Pick<
  FlatListProps<Row>,
  'data' | 'onScroll' | 'onEndReached' | 'onEndReachedThreshold'
>;

/**
 * Gives a list one screenful of its rows, and more as it is scrolled. Given all of them, it
 * misjudges their places in a browser after a deletion, and draws every one.
 */
export function useGrowingList<Row>(rows: Row[]): ListProps<Row> {
  const [count, setCount] = useState(BATCH);
  const [scrolled, setScrolled] = useState(false);
  return {
    data: useMemo(() => rows.slice(0, count), [rows, count]),
    onScroll: () => setScrolled(true),
    onEndReached: () => count < rows.length && setCount(count + BATCH),
    onEndReachedThreshold: SCREENS_AHEAD[scrolled ? 'onceScrolled' : 'atFirst'],
  };
}
