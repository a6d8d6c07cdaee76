import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { CARD_GAP, RADIUS, TOUCH_TARGET } from '@/constants/layout';
import type { Tone } from '@/constants/themes';
import { usePalette } from '@/hooks/usePalette';

import { Glyph, type GlyphName } from './Glyph';
import { ThemedText } from './ThemedText';

interface Props {
  label: string;
  onPress(): void;
  tone?: Tone;
  testID?: string;
}

/** Paper's own button cuts its label to one line, which large text does not survive. */
export function TextButton(props: Props & { filled?: boolean }): ReactElement {
  const { label, onPress, tone = 'primary', testID, filled = false } = props;
  const palette = usePalette();
  const colors = filled
    ? { backgroundColor: palette[tone], borderColor: palette[tone] }
    : { borderColor: palette.outline };
  return (
    <TouchableRipple
      borderless
      role="button"
      testID={testID}
      onPress={onPress}
      style={[styles.button, colors]}
    >
      <ThemedText
        variant="titleSmall"
        tone={filled ? 'onPrimary' : tone}
        maxFontSizeMultiplier={2}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </TouchableRipple>
  );
}

export function IconAction(props: Props & { icon: GlyphName }): ReactElement {
  const { icon, label, onPress, tone = 'onBar', testID } = props;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      testID={testID}
      onPress={onPress}
      style={styles.icon}
    >
      <Glyph name={icon} color={usePalette()[tone]} />
    </TouchableRipple>
  );
}

/** Buttons of equal width, side by side. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.row,
  },
  label: { textAlign: 'center' },
  icon: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', gap: CARD_GAP },
});
