import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/layouts/ThemedText';
import { FONTS } from '@/constants/fonts';
import { useCramped } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  label: string;
  filled: boolean;
  focused: boolean;
  invalid: boolean;
  children: ReactNode;
}

export const INPUT_TEXT = { ...FONTS.regular, fontSize: 16 };
export const INPUT_HEIGHT = 54;

/**
 * Material's outlined field. Paper's own takes several times as long to open.
 * A floating label has one line, so where it may not fit it stands above the field.
 */
export function Outline({ label, filled, focused, invalid, children }: Props): ReactElement {
  const palette = usePalette();
  const cramped = useCramped();
  const tone = invalid ? 'error' : focused ? 'primary' : null;
  const floating = [
    styles.floating,
    filled || focused ? styles.raised : styles.resting,
    { backgroundColor: palette.card },
  ];
  return (
    <View style={!cramped && styles.room}>
      <ThemedText
        aria-hidden
        tone={tone ?? 'quiet'}
        numberOfLines={cramped ? undefined : 1}
        style={cramped ? styles.above : floating}
      >
        {label}
      </ThemedText>
      <View style={styles.box}>
        <View
          style={[
            styles.border,
            { borderColor: palette[tone ?? 'outline'], borderWidth: tone ? 2 : 1 },
          ]}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { paddingTop: 6 },
  box: { minHeight: INPUT_HEIGHT, justifyContent: 'center' },
  border: { ...StyleSheet.absoluteFill, borderRadius: 8, pointerEvents: 'none' },
  above: { paddingBottom: 4 },
  floating: {
    position: 'absolute',
    zIndex: 1,
    left: 10,
    maxWidth: '92%',
    paddingHorizontal: 4,
    pointerEvents: 'none',
  },
  raised: { top: -3, fontSize: 12, lineHeight: 18 },
  resting: { top: 22, fontSize: 15, lineHeight: 22 },
});
