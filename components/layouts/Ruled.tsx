import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

/** Draws a rule above each child, like the lines of a passbook. */
export function Ruled({ children }: { children: ReactNode }): ReactElement {
  const { rule } = usePalette();
  return (
    <View style={styles.rows}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={[styles.row, { borderColor: rule }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  row: { borderTopWidth: 1, paddingTop: 10 },
});
