import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCramped } from '@/hooks/useLayout';

/** Short fields of equal width, side by side where there is room. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const sideBySide = !useCramped();
  return (
    <View style={[styles.fields, sideBySide && styles.row]}>
      {Children.map(children, (field) => (
        <View style={sideBySide && styles.equal}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 8 },
  row: { flexDirection: 'row' },
  equal: { flex: 1 },
});
