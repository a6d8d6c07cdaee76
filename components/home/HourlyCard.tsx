import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextLink } from '@/components/layouts/Buttons';
import { Card } from '@/components/layouts/Card';
import { LedgerLine } from '@/components/layouts/LedgerLine';
import { formatPay } from '@/format/pay';
import { useAmounts } from '@/hooks/useAmounts';
import { useGoTo } from '@/hooks/useGoTo';
import type { HourlyPay } from '@/models/stored';
import { monthlyAmount } from '@/payroll/wage';
import type { Day } from '@/units/days';

import { MonthByPart } from './MonthByPart';

interface Props {
  pay: HourlyPay;
  day: Day;
  /** False where the pay card's total is that very sum. */
  withTotal: boolean;
}

export function HourlyCard({ pay, day, withTotal }: Props): ReactElement {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const { won } = useAmounts();
  return (
    <Card testID="hourly-parts" style={styles.card}>
      <TextLink tone="text" label={formatPay(pay, won)} onPress={() => goTo('Pay')} />
      <MonthByPart pay={pay} day={day} won={won} />
      {withTotal && (
        <LedgerLine
          tone="text"
          label={t('hourly.converted')}
          value={won(monthlyAmount(pay))}
          testID="converted-monthly"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 8, gap: 6 } });
