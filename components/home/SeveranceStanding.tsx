import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Counter } from '@/components/counters/Counter';
import { countdownSize, digitSize } from '@/components/counters/digitSize';
import { StillFigure } from '@/components/counters/Figures';
import { LiveAmount } from '@/components/counters/LiveAmount';
import { Progress } from '@/components/counters/Progress';
import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Notice } from '@/components/layouts/Notice';
import { Ruled } from '@/components/layouts/Ruled';
import { ThemedText } from '@/components/layouts/ThemedText';
import { CARD_PADDING } from '@/constants/layout';
import { formatDay } from '@/format/dates';
import { severanceHeadline, underHoursLines } from '@/format/severance';
import { useAmounts } from '@/hooks/useAmounts';
import { usePalette } from '@/hooks/usePalette';

import type { CardProps } from './cardProps';
import { GoalLine } from './GoalLine';
import { OrdinaryLine } from './OrdinaryLine';
import { UnlockOutlook } from './UnlockOutlook';

const LARGEST_DIGITS = 80;

/** The counter, or what stands in its place in each other state. */
export function SeveranceStanding({
  figures: { severance },
  plan,
  width,
}: CardProps): ReactElement {
  const { t } = useTranslation();
  const { name } = usePalette();
  const { hidden, won, sizedFor } = useAmounts();
  const { label, text } = severanceHeadline(severance, plan.advanced);
  const room = width - 2 * CARD_PADDING - 2;
  const largest = Math.min(width / 6, LARGEST_DIGITS);
  const countdown = (testID: string): ReactElement => (
    <StillFigure
      text={text ?? ''}
      size={countdownSize(room, largest)}
      tone="severanceDigits"
      testID={testID}
    />
  );
  const banner = (
    <Notice
      testID="ineligible-banner"
      title={t('severance.ineligibleTitle')}
      text={underHoursLines(severance, won).join(' ')}
    />
  );

  switch (severance.state) {
    case 'prehire':
      return (
        <>
          {countdown('prehire-countdown')}
          <ThemedText>{t('severance.startsOn', { date: formatDay(plan.startDay) })}</ThemedText>
          {severance.underHours ? banner : <UnlockOutlook plan={plan} />}
        </>
      );
    case 'ineligible':
      return banner;
    case 'locked':
      return (
        <>
          {countdown('severance-days-left')}
          <Progress label={t('severance.progress')} percent={severance.percent} />
          <LedgerLine
            label={t('severance.progress')}
            value={`${severance.percent}%`}
            testID="severance-progress"
          />
          <UnlockOutlook plan={plan} />
          {severance.accrual && (
            <Ruled>
              <LedgerLine
                label={t('severance.sinceSettlement')}
                value={
                  <LiveAmount
                    label={t('severance.sinceSettlement')}
                    line={severance.accrual.amount}
                  />
                }
                note={t('severance.proRata')}
              />
            </Ruled>
          )}
        </>
      );
    case 'accruing': {
      const { amount, ordinary } = severance.accrual;
      return (
        <>
          <Counter
            testID="severance-amount"
            label={label}
            line={amount}
            tone="severanceDigits"
            size={digitSize(name, sizedFor(amount.to), room, largest)}
          />
          {/* The days to a known goal would give the salary away. */}
          {!hidden && <GoalLine accrual={severance.accrual} />}
          {ordinary && (
            <Ruled>
              <OrdinaryLine basis={ordinary} testID="severance-ordinary" />
            </Ruled>
          )}
        </>
      );
    }
  }
}
