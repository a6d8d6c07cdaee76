import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, RADIUS, TOUCH_TARGET } from '@/constants/layout';
import type { Tone } from '@/constants/themes';
import { usePalette } from '@/hooks/usePalette';

import { Glyph, type GlyphName } from './Glyph';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): unknown;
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
    <Touchable borderless testID={testID} onPress={onPress} style={[styles.button, colors]}>
      <ThemedText
        variant="titleSmall"
        tone={filled ? 'onPrimary' : tone}
        maxFontSizeMultiplier={2}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

export function IconAction(props: Props & { icon: GlyphName; repeats?: boolean }): ReactElement {
  const { icon, label, onPress, tone = 'onBar', testID, repeats } = props;
  return (
    <Touchable
      borderless
      repeats={repeats}
      aria-label={label}
      testID={testID}
      onPress={onPress}
      style={styles.icon}
    >
      <Glyph name={icon} color={usePalette()[tone]} />
    </Touchable>
  );
}

/** Words that lead somewhere or, with `expanded`, open something in place. */
export function TextLink(props: Props & { expanded?: boolean; name?: string }): ReactElement {
  const { label, name, tone = 'primary', expanded, ...touchable } = props;
  return (
    <Touchable
      borderless
      repeats={expanded !== undefined}
      aria-expanded={expanded}
      aria-label={name}
      style={styles.link}
      {...touchable}
    >
      <View style={styles.linkContent}>
        <ThemedText variant="labelLarge" tone={tone} style={styles.linkLabel}>
          {label}
        </ThemedText>
        <Glyph name={chevron(expanded)} color={usePalette()[tone]} size={18} />
      </View>
    </Touchable>
  );
}

export function chevron(expanded: boolean | undefined): GlyphName {
  return expanded === undefined ? 'chevron-right' : expanded ? 'chevron-up' : 'chevron-down';
}

/** Buttons of equal width. */
export function ButtonRow({
  stacked,
  children,
}: {
  stacked?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={stacked ? styles.stack : styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={!stacked && styles.equal}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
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
  link: {
    minWidth: 44,
    maxWidth: '100%',
    minHeight: 44,
    justifyContent: 'center',
    marginHorizontal: -6,
    paddingHorizontal: 6,
    borderRadius: 8,
  },
  linkContent: { flexDirection: 'row', alignItems: 'center' },
  linkLabel: { flexShrink: 1, fontSize: 14 },
  row: { flexDirection: 'row', gap: CARD_GAP },
  equal: { flex: 1 },
  stack: { gap: 8 },
});
