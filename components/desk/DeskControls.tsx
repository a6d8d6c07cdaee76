import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Toggle } from '@/components/forms/Toggle';
import { Glyph, type GlyphName } from '@/components/layouts/Glyph';
import { ThemedText } from '@/components/layouts/ThemedText';
import { TOUCH_TARGET } from '@/constants/layout';
import { useAmounts } from '@/hooks/useAmounts';
import { useDeskChoices } from '@/hooks/useDeskChoices';
import { usePalette } from '@/hooks/usePalette';
import type { ScreenAwake } from '@/hooks/useScreenAwake';
import { toggleFullScreen } from '@/services/fullScreen';

interface Props {
  shown: boolean;
  awake: ScreenAwake;
  /** Any use of a control. */
  onTouch(): void;
}

interface Control {
  icon: GlyphName;
  label: string;
  /** What a control that steps through choices is for; its label is the current choice. */
  purpose?: string;
  on?: boolean;
  testID?: string;
  act(): void;
}

const CONTROL = { width: 76, gap: 4 };
const MOST_CONTROLS = 6;

/** What a second row of controls takes, in a band too narrow for one. */
export function secondRowHeight(bandWidth: number): number {
  const oneRow = MOST_CONTROLS * (CONTROL.width + CONTROL.gap) + TOUCH_TARGET;
  return bandWidth < oneRow ? TOUCH_TARGET + CONTROL.gap : 0;
}

/** When faded they keep their place, so that a keyboard can reach them. */
export function DeskControls({ shown, awake, onTouch }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { hidden, toggleHidden } = useAmounts();
  const { face, dim, theme, turnFace, nextDim, nextTheme } = useDeskChoices();

  const controls: Control[] = [
    {
      icon: 'view-carousel-outline',
      purpose: t('desk.face'),
      label: t(`desk.face_${face}`),
      testID: 'desk-face',
      act: () => turnFace(1),
    },
    {
      icon: 'palette-outline',
      purpose: t('theme.legend'),
      label: t(`theme.${theme}`),
      act: nextTheme,
    },
    { icon: 'weather-night', label: t(`desk.dim_${dim}`), testID: 'desk-dim', act: nextDim },
    {
      icon: 'eye-off-outline',
      label: t('desk.hide'),
      purpose: t('action.hideAmounts'),
      on: hidden,
      act: toggleHidden,
    },
    {
      icon: 'lightbulb-on-outline',
      label: t('desk.keepOn'),
      on: awake.keepOn,
      testID: 'desk-keep-on',
      act: awake.toggleKeepOn,
    },
  ];
  if (toggleFullScreen)
    controls.push({ icon: 'fullscreen', label: t('desk.fullScreen'), act: toggleFullScreen });

  return (
    <View testID="desk-controls" style={[styles.row, !shown && styles.faded]}>
      {controls.map(({ icon, label, purpose, on, testID, act }) => (
        <Toggle
          key={icon}
          role={on === undefined ? 'button' : 'switch'}
          aria-label={purpose && (on === undefined ? `${purpose}: ${label}` : purpose)}
          checked={on}
          testID={testID}
          onFocus={onTouch}
          onPress={() => {
            onTouch();
            act();
          }}
          style={[styles.control, { backgroundColor: on ? palette.primary : palette.soft }]}
        >
          <View style={styles.content}>
            <Glyph name={icon} color={on ? palette.onPrimary : palette.onSoft} size={18} />
            <ThemedText
              variant="labelMedium"
              tone={on ? 'onPrimary' : 'onSoft'}
              allowFontScaling={false}
              style={styles.label}
            >
              {label}
            </ThemedText>
          </View>
        </Toggle>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: CONTROL.gap,
  },
  faded: { opacity: 0, pointerEvents: 'none' },
  control: {
    flexGrow: 1,
    flexBasis: CONTROL.width,
    maxWidth: 116,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: 14,
  },
  content: { alignItems: 'center', padding: 2, gap: 2 },
  label: { textAlign: 'center' },
});
