import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LINE_HEIGHT } from '@/components/counters/digitSize';
import { ThemedText } from '@/components/layouts/ThemedText';
import { usePalette } from '@/hooks/usePalette';

export interface PanelSize {
  width: number;
  digits: number;
  words: number;
}

interface Props {
  size: PanelSize;
  label: string;
  note: string;
  progress?: ReactNode;
  children: ReactNode;
}

/** One half of the desk clock. Its type follows the screen's size, which it must fill exactly. */
export function DeskPanel({ size, label, note, progress, children }: Props): ReactElement {
  const { name, rule } = usePalette();
  const words = {
    fontSize: size.words,
    lineHeight: size.words * 1.4,
    textAlign: 'center',
  } as const;
  const ruled = name === 'passbook' && [styles.ruled, { borderColor: rule }];
  return (
    <View style={[styles.panel, { width: size.width, gap: size.words * 0.6 }]}>
      <ThemedText variant="labelLarge" tone="quiet" allowFontScaling={false} style={words}>
        {label}
      </ThemedText>
      <View style={[styles.figure, ruled, { height: size.digits * LINE_HEIGHT + 8 }]}>
        {children}
      </View>
      <View style={styles.progress}>{progress}</View>
      <ThemedText tone="quiet" allowFontScaling={false} style={words}>
        {note}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center' },
  figure: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  ruled: { borderTopWidth: 1, borderBottomWidth: 1 },
  progress: { width: '60%', height: 6 },
});
