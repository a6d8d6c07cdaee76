import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LiveLine } from '@/components/counters/LiveLine';
import { LiveProgress } from '@/components/counters/Progress';
import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Ruled } from '@/components/layouts/Ruled';
import { Caption } from '@/components/layouts/ThemedText';
import { formatDays } from '@/format/amounts';
import { useAmounts } from '@/hooks/useAmounts';
import { useGoal } from '@/hooks/useGoal';
import type { Accrual } from '@/payroll/accrual';
import type { Plan } from '@/payroll/plan';
import { midnightStep } from '@/payroll/severance';
import type { Day } from '@/units/days';

interface Props {
  plan: Plan;
  day: Day;
  accrual: Accrual;
}

export function AccruingDetails({ plan, day, accrual }: Props): ReactElement {
  const { t } = useTranslation();
  const { roundWon } = useAmounts();
  const { goal, days } = useGoal(accrual);
  const step = midnightStep(plan, day);
  return (
    <Ruled>
      {accrual.basis === 'averageWage' && accrual.ordinary && (
        <LiveLine
          testID="severance-ordinary"
          label={t('severance.ordinary')}
          line={accrual.ordinary.amount}
          note={t('severance.ordinaryWhy')}
        />
      )}
      <View style={styles.goal}>
        <LedgerLine label={t('severance.nextGoal')} value={roundWon(goal)} />
        <LiveProgress label={t('severance.goalProgress')} line={accrual.amount} total={goal} />
        <Caption testID="severance-goal-days" style={styles.days}>
          {t('severance.goalDays', { days: formatDays(days) })}
        </Caption>
      </View>
      {step?.cause === 'lowerPay' && <Caption>{t('severance.lowerPay')}</Caption>}
      {step?.cause === 'window' && (
        <Caption>
          {t(step.direction === 'up' ? 'severance.stepUp' : 'severance.stepDown', {
            days: step.days,
            daysBefore: step.daysBefore,
          })}
        </Caption>
      )}
    </Ruled>
  );
}

const styles = StyleSheet.create({ goal: { gap: 8 }, days: { textAlign: 'right' } });
