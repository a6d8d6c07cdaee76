import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Its children at the two ends of a line, or on two lines where they do not fit. */
export function Spread({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: 12,
  },
});
