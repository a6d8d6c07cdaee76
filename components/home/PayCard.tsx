import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Counter } from '@/components/counters/Counter';
import { digitSize } from '@/components/counters/digitSize';
import { LiveLine } from '@/components/counters/LiveLine';
import { LiveProgress } from '@/components/counters/Progress';
import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { CARD_GAP, RADIUS } from '@/constants/layout';
import { formatDayRange } from '@/format/dates';
import { useAmounts } from '@/hooks/useAmounts';
import { usePalette } from '@/hooks/usePalette';
import type { DayFigures } from '@/payroll/figures';
import { payRates } from '@/payroll/monthPay';
import type { Span } from '@/payroll/plan';

interface Props {
  figures: DayFigures;
  span: Span;
  width: number;
}

const PADDING = 24;
const LARGEST_DIGITS = 64;

export function PayCard({ figures: { period, pay }, span, width }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { won } = useAmounts();
  const rates = payRates(pay);
  const tone = palette.dark ? 'payDigits' : 'onHero';

  return (
    <View style={[styles.card, { backgroundColor: palette.hero }]}>
      <View style={styles.spread}>
        <ThemedText variant="labelLarge" tone="onHero">
          {t('pay.title')}
        </ThemedText>
        <Caption tone="onHero" testID="period-label">
          {formatDayRange(period)}
        </Caption>
      </View>
      <Counter
        testID="month-pay"
        label={t('pay.title')}
        line={pay}
        tone={tone}
        size={digitSize(palette.name, period.total, width - 2 * PADDING, LARGEST_DIGITS)}
      />
      <LiveProgress
        label={t('pay.progress')}
        line={pay}
        total={period.total}
        tone={tone}
        track="heroRule"
      />
      <View style={styles.lines}>
        <LiveLine tone="onHero" label={t('pay.today')} line={{ ...pay, from: 0, to: rates.day }} />
        <LedgerLine
          tone="onHero"
          label={t('pay.total')}
          value={won(period.total)}
          testID="period-total"
        />
        {span.entry.hourlyWage !== null && (
          <LedgerLine
            tone="onHero"
            label={t('hourly.converted')}
            value={won(span.monthly)}
            testID="converted-monthly"
          />
        )}
      </View>
      <View style={[styles.spread, styles.rates, { borderColor: palette.heroRule }]}>
        {(['second', 'hour', 'day'] as const).map((unit) => (
          <View key={unit} style={styles.rate}>
            <Caption tone="onHero">{t(`pay.${unit}`)}</Caption>
            <ThemedText variant="titleSmall" tone="onHero">
              {won(rates[unit], unit === 'second' ? 2 : 0)}
            </ThemedText>
          </View>
        ))}
      </View>
      <Caption tone="onHero">{t('pay.spread')}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADIUS.card, padding: PADDING, gap: CARD_GAP },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  lines: { gap: 6 },
  rates: { borderTopWidth: 1, paddingTop: CARD_GAP },
  rate: { maxWidth: '100%' },
});
