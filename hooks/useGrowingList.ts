import { useMemo, useState } from 'react';
import type { FlatListProps } from 'react-native';

const BATCH = 10;
const SCREENS_AHEAD = 2;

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
    onEndReachedThreshold: scrolled ? SCREENS_AHEAD : 0.01,
  };
}
