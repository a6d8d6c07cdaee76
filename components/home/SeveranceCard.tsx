import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Counter, StillFigure } from '@/components/counters/Counter';
import { countdownSize, digitSize } from '@/components/counters/digitSize';
import { Card } from '@/components/layouts/Card';
import { Notice } from '@/components/layouts/Notice';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { CARD_PADDING } from '@/constants/layout';
import { formatDays } from '@/format/amounts';
import { formatDay } from '@/format/dates';
import { severanceHeadline } from '@/format/severance';
import { usePalette } from '@/hooks/usePalette';
import type { DayFigures } from '@/payroll/figures';
import type { Plan } from '@/payroll/plan';

import { AccruingDetails } from './AccruingDetails';
import { LockedDetails } from './LockedDetails';
import { UnlockOutlook } from './UnlockOutlook';

interface Props {
  figures: DayFigures;
  plan: Plan;
  width: number;
}

const LARGEST_DIGITS = 56;

function UnderHoursBanner({ keptDays }: { keptDays: number }): ReactElement {
  const { t } = useTranslation();
  const kept = keptDays > 0 ? ` ${t('severance.kept', { days: formatDays(keptDays) })}` : '';
  return (
    <Notice
      testID="ineligible-banner"
      title={t('severance.ineligibleTitle')}
      text={t('severance.ineligible') + kept}
    />
  );
}

export function SeveranceCard({ figures: { day, severance }, plan, width }: Props): ReactElement {
  const { t } = useTranslation();
  const { name } = usePalette();
  const { label, text } = severanceHeadline(severance, plan.advanced);
  const room = width - 2 * CARD_PADDING - 2;
  const countdown = (testID: string): ReactElement => (
    <StillFigure
      text={text ?? ''}
      size={countdownSize(room, LARGEST_DIGITS)}
      tone="severanceDigits"
      testID={testID}
    />
  );
  const contributions =
    severance.accrual?.basis === 'contributions' ? severance.accrual.contributions : null;

  return (
    <Card style={styles.card}>
      <ThemedText variant="labelLarge" tone="quiet">
        {label}
      </ThemedText>
      {severance.state === 'prehire' && (
        <>
          {countdown('prehire-countdown')}
          <ThemedText>{t('severance.startsOn', { date: formatDay(plan.startDay) })}</ThemedText>
          {severance.underHours ? <UnderHoursBanner keptDays={0} /> : <UnlockOutlook plan={plan} />}
        </>
      )}
      {severance.state === 'ineligible' && <UnderHoursBanner keptDays={severance.countedDays} />}
      {severance.state === 'locked' && (
        <>
          {countdown('severance-days-left')}
          <LockedDetails
            plan={plan}
            percent={severance.percent}
            sinceSettlement={severance.accrual}
          />
        </>
      )}
      {severance.state === 'accruing' && (
        <>
          <Counter
            testID="severance-amount"
            label={label}
            line={severance.accrual.amount}
            tone="severanceDigits"
            size={digitSize(name, severance.accrual.amount.to, room, LARGEST_DIGITS)}
          />
          <AccruingDetails plan={plan} day={day} accrual={severance.accrual} />
        </>
      )}
      {contributions && <Caption>{t('severance.noReturns')}</Caption>}
      {contributions?.balanceIgnored && <Caption>{t('severance.balanceIgnored')}</Caption>}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
