import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, GUTTER } from '@/constants/layout';
import { useLayout } from '@/hooks/useLayout';

/** Side by side in a wide window, and one under another in a narrow one. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const { twoColumns } = useLayout();
  return (
    <View style={twoColumns ? styles.sideBySide : styles.stack}>
      {Children.map(
        children,
        (column) =>
          column && <View style={[styles.stack, twoColumns && styles.equal]}>{column}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: CARD_GAP },
  sideBySide: { flexDirection: 'row', gap: GUTTER },
  equal: { flex: 1 },
});
