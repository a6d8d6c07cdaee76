import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LedgerLine } from '@/components/layouts/LedgerLine';
import { RETIREMENT_TAX } from '@/constants/law';
import { useAmounts } from '@/hooks/useAmounts';
import { useMinute } from '@/hooks/useFigures';
import type { Accrual } from '@/payroll/accrual';
import { taxAt } from '@/payroll/tax';

export function TaxLine({ accrual }: { accrual: Accrual }): ReactElement {
  const { t } = useTranslation();
  const { won } = useAmounts();
  const { incomeTax, localTax, total, years } = taxAt(accrual, useMinute());
  const both = t('tax.both', { income: won(incomeTax), local: won(localTax) });
  const table = t('tax.table', { year: RETIREMENT_TAX.year, years });
  return (
    <LedgerLine
      testID="tax-total"
      label={t('tax.title')}
      value={won(total)}
      note={`${both}\n${table}`}
    />
  );
}
