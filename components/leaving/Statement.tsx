import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/forms/Group';
import { OrdinaryLine } from '@/components/home/OrdinaryLine';
import { Working } from '@/components/home/Working';
import { TextLink } from '@/components/layouts/Buttons';
import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Caption } from '@/components/layouts/ThemedText';
import { PAYOUT, RETIREMENT_TAX } from '@/constants/law';
import { formatDays, formatRoundWon } from '@/format/amounts';
import { formatDay } from '@/format/dates';
import { useAmounts } from '@/hooks/useAmounts';
import { usePlan } from '@/hooks/useFigures';
import { type Leaving, serviceDaysBy } from '@/payroll/leaving';
import { valueOf } from '@/payroll/sum';
import { accrualWorking } from '@/payroll/working';

export const Statement = memo(function Statement({ leaving }: { leaving: Leaving }): ReactElement {
  const { lastDay, accrual, owed, tax, afterTax, dueDay, intoIrp } = leaving;
  const { t } = useTranslation();
  const plan = usePlan();
  const { hidden, won } = useAmounts();
  const [open, setOpen] = useState(false);
  const line = (
    name: 'lastDay' | 'leavingDay' | 'serviceDays' | 'averageWage' | 'owed' | 'dueDay',
    value: string,
  ): ReactElement => <LedgerLine label={t(`leaving.${name}`)} value={value} />;
  return (
    <Group dense legend={t('leaving.statement')}>
      {line('lastDay', formatDay(lastDay, 'dateWithWeekday'))}
      {line('leavingDay', formatDay(lastDay + 1))}
      {line('serviceDays', formatDays(serviceDaysBy(plan, lastDay)))}
      {accrual && tax && (
        <>
          {accrual.wage && line('averageWage', won(valueOf(accrual.wage.daily), 2))}
          {line('owed', won(owed))}
          {accrual.ordinary && <OrdinaryLine basis={accrual.ordinary} testID="leaving-ordinary" />}
          <LedgerLine label={t('tax.income')} value={won(tax.incomeTax)} />
          <LedgerLine label={t('tax.local')} value={won(tax.localTax)} />
          <LedgerLine tone="primary" label={t('leaving.afterTax')} value={won(afterTax)} />
          {line('dueDay', formatDay(dueDay))}
          <Caption>
            {t('leaving.lateInterest', {
              percent: PAYOUT.lateInterestPercent,
              years: PAYOUT.claimYears,
            })}
          </Caption>
          {intoIrp && !hidden && (
            <Caption>
              {t('leaving.irp', {
                amount: formatRoundWon(PAYOUT.irpAbove),
                age: PAYOUT.irpUnderAge,
              })}
            </Caption>
          )}
          {accrual.contributions && <Caption>{t('severance.noReturns')}</Caption>}
          <TextLink label={t('breakdown.title')} expanded={open} onPress={() => setOpen(!open)} />
          {open && (
            <>
              <Working steps={accrualWorking(plan, accrual, accrual.amount.start)} />
              <Caption>{t('tax.table', { year: RETIREMENT_TAX.year, years: tax.years })}</Caption>
            </>
          )}
        </>
      )}
    </Group>
  );
});
