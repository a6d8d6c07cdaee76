import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/layouts/Glyph';
import { ThemedText } from '@/components/layouts/ThemedText';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  ref: Ref<View>;
  compact: boolean;
  lines: string[];
  date: string;
  /** Only when the user asked for it. */
  pay: string | null;
}

/** The picture that is shared, exactly as it is shown. */
export function MilestoneCard({ ref, compact, lines, date, pay }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const accent = palette.dark ? 'severanceDigits' : 'onHero';
  return (
    <View ref={ref} collapsable={false} style={[styles.card, { backgroundColor: palette.hero }]}>
      <View style={[styles.frame, compact && styles.compact, { borderColor: palette.heroRule }]}>
        <Glyph name="party-popper" color={palette[accent]} size={compact ? 40 : 56} />
        {lines.map((line) => (
          <ThemedText
            key={line}
            variant={compact ? 'titleLarge' : 'headlineSmall'}
            tone={accent}
            maxFontSizeMultiplier={1.5}
            style={styles.centred}
          >
            {line}
          </ThemedText>
        ))}
        {pay !== null && (
          <ThemedText variant="titleMedium" tone="onHero" style={styles.centred}>
            {t('milestone.monthlyPay', { amount: pay })}
          </ThemedText>
        )}
        <ThemedText tone="onHero" style={styles.centred}>{`${date} · ${t('appName')}`}</ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  frame: {
    minHeight: 280,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    padding: 20,
    borderWidth: 1,
    borderRadius: 12,
  },
  compact: { minHeight: 0, gap: 6, padding: 12 },
  centred: { textAlign: 'center' },
});
