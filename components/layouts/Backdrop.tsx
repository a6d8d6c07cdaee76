import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

/** The theme's background, filling its parent. */
export function Backdrop({ style, children, ...view }: ViewProps): ReactElement {
  const { ground } = usePalette();
  return (
    <View style={[styles.fill, { backgroundColor: ground[0] }, style]} {...view}>
      <LinearGradient colors={ground} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
