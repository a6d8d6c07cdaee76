import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/layouts/Glyph';
import { ThemedText } from '@/components/layouts/ThemedText';
import type { DatedMilestones } from '@/format/milestones';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  ref: Ref<View>;
  compact: boolean;
  milestones: DatedMilestones[];
  /** Only when the user asked for it. */
  pay: string | null;
}

/** The picture that is shared, exactly as it is shown. */
export function MilestoneCard({ ref, compact, milestones, pay }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const accent = palette.dark ? 'severanceDigits' : 'onHero';
  return (
    <View
      ref={ref}
      testID="milestone-card"
      collapsable={false}
      style={[styles.card, { backgroundColor: palette.hero }]}
    >
      <View style={[styles.frame, compact && styles.compact, { borderColor: palette.heroRule }]}>
        <Glyph name="party-popper" color={palette[accent]} size={compact ? 40 : 56} />
        {milestones.map(({ lines, date }) => (
          <View key={date} style={styles.dated}>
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
            <ThemedText tone="onHero" style={styles.centred}>
              {date}
            </ThemedText>
          </View>
        ))}
        {pay !== null && (
          <ThemedText variant="titleMedium" tone="onHero" style={styles.centred}>
            {t('milestone.monthlyPay', { amount: pay })}
          </ThemedText>
        )}
        <ThemedText tone="onHero" style={styles.centred}>
          {t('appName')}
        </ThemedText>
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
  dated: { gap: 6 },
  centred: { textAlign: 'center' },
});
