import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CRAMPED_UNDER,
  DRAWER_WIDTH,
  GUTTER,
  MAX_WIDTH,
  TWO_COLUMNS_FROM,
  WIDE_WINDOW,
} from '@/constants/layout';

interface Layout {
  /** The drawer is permanent. */
  wide: boolean;
  drawerWidth: number;
  twoColumns: boolean;
  columnWidth: number;
  listWidth: number;
}

/** Widths are worked out and not measured, so counters have their size on the first frame. */
export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const wide = width >= WIDE_WINDOW;
  const drawerWidth = wide
    ? DRAWER_WIDTH.permanent * Math.min(fontScale, 1.5) + left
    : Math.min(DRAWER_WIDTH.sliding + left, width - GUTTER);
  const content =
    Math.min(width - (wide ? drawerWidth : left) - right, MAX_WIDTH.page) - 2 * GUTTER;
  const twoColumns = content / fontScale >= TWO_COLUMNS_FROM;
  return {
    wide,
    drawerWidth,
    twoColumns,
    columnWidth: twoColumns ? (content - GUTTER) / 2 : content,
    listWidth: Math.min(content, MAX_WIDTH.form - 2 * GUTTER),
  };
}

/** Large text or zoom leaves room for only a few words a line, so rows stack and drop ornament. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_WIDTH.form) / fontScale < CRAMPED_UNDER;
}
