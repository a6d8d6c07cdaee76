import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MoreFields } from '@/components/forms/MoreFields';
import { NumberField } from '@/components/forms/NumberField';
import { Card } from '@/components/layouts/Card';
import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Notice } from '@/components/layouts/Notice';
import { GUTTER, RADIUS } from '@/constants/layout';
import { formatDifference } from '@/format/amounts';
import { payslipDates } from '@/format/leaving';
import { useAmounts } from '@/hooks/useAmounts';
import { usePlan } from '@/hooks/useFigures';
import { judgePayout, type Leaving } from '@/payroll/leaving';

interface Props {
  leaving: Leaving;
  /** What the employer stated, before tax. */
  stated: number | null;
}

export const PayoutCheck = memo(function PayoutCheck({ leaving, stated }: Props): ReactElement {
  const { lastDay, accrual, owed, ordinary } = leaving;
  const { t } = useTranslation();
  const plan = usePlan();
  const { hidden, won } = useAmounts();
  // Even a sign would let someone find a hidden amount by trying.
  const difference = (amount: number): string => (hidden ? won(amount) : formatDifference(amount));
  return (
    <Card style={styles.card}>
      <MoreFields title={t('payout.title')} names={['stated', 'payslips']}>
        <NumberField name="stated" kind="won" label={t('payout.stated')} />
        {accrual?.wage && (
          <NumberField
            name="payslips"
            kind="won"
            label={t('payout.payslips')}
            help={t('payout.payslipsHelp', { dates: payslipDates(plan, lastDay) })}
          />
        )}
        {stated !== null && (
          <>
            <LedgerLine
              testID="payout-difference"
              label={t(ordinary === null ? 'payout.fromOwed' : 'payout.fromAverage')}
              value={difference(stated - owed)}
            />
            {ordinary !== null && (
              <LedgerLine label={t('payout.fromOrdinary')} value={difference(stated - ordinary)} />
            )}
            {!hidden && <Notice kind="info" text={t(`payout.${judgePayout(leaving, stated)}`)} />}
          </>
        )}
      </MoreFields>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: GUTTER, borderRadius: RADIUS.row },
});
