import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Counter } from '@/components/counters/Counter';
import { digitSize } from '@/components/counters/digitSize';
import { LiveAmount } from '@/components/counters/LiveAmount';
import { LiveProgress } from '@/components/counters/Progress';
import { TextButton, TextLink } from '@/components/layouts/Buttons';
import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Spread } from '@/components/layouts/Spread';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { RADIUS } from '@/constants/layout';
import { formatDayRange } from '@/format/dates';
import { payNote } from '@/format/pay';
import { useAmounts } from '@/hooks/useAmounts';
import { useGoTo } from '@/hooks/useGoTo';
import { usePalette } from '@/hooks/usePalette';
import { useDaysToPayday } from '@/hooks/useWorkday';
import { periodPercent } from '@/payroll/monthPay';
import { spanOn } from '@/payroll/plan';
import type { Phase } from '@/payroll/workday';
import { payWorking } from '@/payroll/working';

import type { CardProps } from './cardProps';
import { Details } from './Details';
import { PaydayChip } from './PaydayChip';

interface Props extends CardProps {
  /** Null where today has a card of its own. */
  today: Phase | null;
  /** The period's total is also the hourly wage as a month. */
  totalIsConverted: boolean;
}

const PADDING = 24;
const LARGEST_DIGITS = 80;

export function PayCard({ figures, plan, width, today, totalIsConverted }: Props): ReactElement {
  const { day, period, pay } = figures;
  const { t } = useTranslation();
  const goTo = useGoTo();
  const palette = usePalette();
  const { won, sizedFor } = useAmounts();
  const tone = palette.dark ? 'payDigits' : 'onHero';
  const daysToPayday = useDaysToPayday();
  const change = { label: t('pay.change'), onPress: () => goTo('Pay') };
  const total = (
    <View testID={totalIsConverted ? 'converted-monthly' : undefined} style={styles.total}>
      <ThemedText variant="titleSmall" tone="onHero" testID="period-total">
        {won(period.total)}
      </ThemedText>
    </View>
  );

  return (
    <View style={[styles.card, { backgroundColor: palette.hero }]}>
      <Spread>
        <ThemedText variant="labelLarge" tone="onHero">
          {t('pay.title')}
        </ThemedText>
        <Caption tone="onHero" testID="period-label">
          {formatDayRange(period)}
        </Caption>
      </Spread>
      <Counter
        testID="month-pay"
        label={t('pay.title')}
        line={pay}
        tone={tone}
        size={digitSize(
          palette.name,
          sizedFor(period.total),
          width - 2 * PADDING,
          Math.min(width / 6, LARGEST_DIGITS),
        )}
      />
      <LiveProgress
        label={t('pay.progress')}
        line={periodPercent(period)}
        tone={tone}
        track="heroRule"
      />
      <View style={styles.lines}>
        {today && (
          <LedgerLine
            tone="onHero"
            label={t('today.title')}
            value={
              <LiveAmount
                tone="onHero"
                testID="today-pay"
                label={t('today.title')}
                line={today.pay}
              />
            }
          />
        )}
        <LedgerLine tone="onHero" label={t('pay.total')} value={total} />
        <Caption tone="onHero">{payNote(spanOn(plan, day).absence)}</Caption>
      </View>
      <Details
        onHero
        of={t('pay.title')}
        beside={
          daysToPayday === null ? (
            <TextLink tone="onHero" {...change} />
          ) : (
            <PaydayChip daysLeft={daysToPayday} />
          )
        }
        stepsAt={(now) => payWorking(plan, figures, now)}
      >
        {daysToPayday !== null && <TextButton {...change} />}
      </Details>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    padding: PADDING,
    paddingBottom: 20,
    gap: 10,
  },
  lines: { gap: 6, paddingTop: 2 },
  total: { flexShrink: 1 },
});
