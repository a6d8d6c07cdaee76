import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/layouts/Notice';
import { Touchable } from '@/components/layouts/Touchable';
import { RADIUS } from '@/constants/layout';
import { formatDays } from '@/format/amounts';
import { formatDay } from '@/format/dates';
import { useAmounts } from '@/hooks/useAmounts';
import type { Advice } from '@/payroll/leavingAdvice';
import type { Day } from '@/units/days';

interface Props {
  advice: Advice[];
  /** It is about another day than the one under the finger. */
  stale: boolean;
  onPick(day: Day): void;
}

/** A tap on a piece of advice picks the day that it names. */
export const AdviceList = memo(function AdviceList({
  advice,
  stale,
  onPick,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { won } = useAmounts();
  if (advice.length === 0) return null;
  return (
    <View testID="leaving-advice" style={[styles.list, stale && styles.stale]}>
      {advice.map(({ kind, day, amount, days = 0, averageWageOnly }) => {
        const words = t(`advice.${kind}`, {
          date: formatDay(day, 'shortMonthDay'),
          days: formatDays(days),
          amount: won(amount),
        });
        return (
          <Touchable key={kind} borderless onPress={() => onPick(day)} style={styles.target}>
            <Notice
              kind="info"
              icon="lightbulb-on-outline"
              text={t(averageWageOnly ? 'advice.onAverageWage' : 'advice.plain', { words })}
            />
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: 6 },
  stale: { opacity: 0.35 },
  target: { borderRadius: RADIUS.row },
});
