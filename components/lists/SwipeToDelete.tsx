import { type ReactElement, type ReactNode, useRef } from 'react';
import { type NativeScrollEvent, ScrollView, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/layouts/Glyph';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  /** Resolves once the user has answered, whichever way. */
  onDelete(): Promise<void>;
  children: ReactNode;
}

const PULL = 88;

/** A row that asks to be deleted when pulled all the way to the left. */
export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const { error, card } = usePalette();
  const row = useRef<ScrollView>(null);
  const asking = useRef(false);

  async function onScroll({ contentOffset }: NativeScrollEvent): Promise<void> {
    const pulled = contentOffset.x >= PULL - 2;
    if (pulled === asking.current) return;
    asking.current = pulled;
    if (!pulled) return;
    await onDelete();
    row.current?.scrollTo({ x: 0 });
  }

  return (
    <ScrollView
      ref={row}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
    >
      {children}
      <View style={[styles.bin, { backgroundColor: error }]}>
        <Glyph name="trash-can" color={card} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bin: {
    flexGrow: 1,
    width: PULL - 8,
    marginLeft: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.row,
  },
});
