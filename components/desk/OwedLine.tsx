import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LiveAmount } from '@/components/counters/LiveAmount';
import type { Severance } from '@/payroll/severance';

import { DeskText, sized } from './DeskText';

/** What is owed in a state that has no counter. */
export function OwedLine({
  severance: { state, accrual },
  size,
}: {
  severance: Severance;
  size: number;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!accrual || state === 'accruing') return null;
  const label = t(state === 'locked' ? 'desk.sinceSettlement' : 'desk.owed');
  return (
    <View style={styles.line}>
      <DeskText size={size}>{label}</DeskText>
      <LiveAmount
        label={label}
        line={accrual.amount}
        tone="severanceDigits"
        allowFontScaling={false}
        style={sized(size)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8 },
});
