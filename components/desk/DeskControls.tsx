import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Toggle } from '@/components/forms/Toggle';
import { Glyph, type GlyphName } from '@/components/layouts/Glyph';
import { ThemedText } from '@/components/layouts/ThemedText';
import { TOUCH_TARGET } from '@/constants/layout';
import { useAmounts } from '@/hooks/useAmounts';
import type { DeskControlsState } from '@/hooks/useDeskControls';
import { usePalette } from '@/hooks/usePalette';

/** When faded they keep their place: the face stays still, and a keyboard can reach them. */
export function DeskControls(controls: DeskControlsState): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { hidden, toggleHidden } = useAmounts();

  const control = (icon: GlyphName, label: string, act: () => void, on?: boolean): ReactElement => (
    <Toggle
      role={on === undefined ? 'button' : 'switch'}
      checked={on}
      onFocus={controls.reveal}
      onPress={() => {
        controls.reveal();
        act();
      }}
      style={[styles.control, { backgroundColor: on ? palette.primary : palette.soft }]}
    >
      <View style={styles.content}>
        <Glyph name={icon} color={on ? palette.onPrimary : palette.onSoft} size={18} />
        <ThemedText
          variant="labelMedium"
          tone={on ? 'onPrimary' : 'onSoft'}
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </ThemedText>
      </View>
    </Toggle>
  );

  return (
    <View testID="desk-controls" style={[styles.row, !controls.shown && styles.faded]}>
      {control('palette-outline', t('theme.legend'), controls.nextTheme)}
      {control('brightness-4', t('desk.dim'), controls.toggleDimmed, controls.dimmed)}
      {control('eye-off-outline', t('action.hideAmounts'), toggleHidden, hidden)}
      {control('lightbulb-on-outline', t('desk.keepOn'), controls.toggleKeepOn, controls.keepOn)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
  faded: { opacity: 0, pointerEvents: 'none' },
  control: {
    flexGrow: 1,
    flexBasis: 64,
    maxWidth: 112,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: 14,
  },
  content: { alignItems: 'center', padding: 4, gap: 2 },
  label: { textAlign: 'center' },
});
