import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LiveProgress } from '@/components/counters/Progress';
import { Spread } from '@/components/layouts/Spread';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { formatDays, formatRoundWon } from '@/format/amounts';
import { formatDay } from '@/format/dates';
import { useGoal } from '@/hooks/useGoal';
import type { Accrual } from '@/payroll/accrual';

export function GoalLine({ accrual }: { accrual: Accrual }): ReactElement {
  const { t } = useTranslation();
  const { goal, days, day } = useGoal(accrual);
  return (
    <View style={styles.goal}>
      <LiveProgress label={t('severance.goalProgress')} line={accrual.amount} total={goal} />
      <Spread>
        <ThemedText style={styles.words}>
          {t('severance.goal', { goal: formatRoundWon(goal) })}{' '}
          <ThemedText testID="severance-goal-days">
            {t('severance.goalDays', { days: formatDays(days) })}
          </ThemedText>
        </ThemedText>
        {day !== null && <Caption>{formatDay(day)}</Caption>}
      </Spread>
    </View>
  );
}

const styles = StyleSheet.create({ goal: { gap: 10 }, words: { flexShrink: 1 } });
