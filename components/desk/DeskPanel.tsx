import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LINE_HEIGHT } from '@/components/counters/digitSize';
import { usePalette } from '@/hooks/usePalette';

import { DeskText } from './DeskText';

export interface PanelSize {
  width: number;
  digits: number;
  words: number;
}

interface Props {
  size: PanelSize;
  label: string;
  note?: ReactNode;
  progress?: ReactNode;
  children: ReactNode;
}

/** A label, a large figure, its bar and a note. */
export function DeskPanel({ size, label, note, progress, children }: Props): ReactElement {
  const { name, rule } = usePalette();
  const ruled = name === 'passbook' && [styles.ruled, { borderColor: rule }];
  return (
    <View style={[styles.panel, { width: size.width, gap: size.words * 0.5 }]}>
      <DeskText variant="labelLarge" size={size.words}>
        {label}
      </DeskText>
      <View style={[styles.figure, ruled, { height: size.digits * LINE_HEIGHT + 2 }]}>
        {children}
      </View>
      <View style={styles.progress}>{progress}</View>
      {typeof note === 'string' ? <DeskText size={size.words}>{note}</DeskText> : note}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center' },
  figure: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  ruled: { borderTopWidth: 1, borderBottomWidth: 1 },
  progress: { width: '70%', height: 6 },
});
