import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/layouts/Card';
import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Ruled } from '@/components/layouts/Ruled';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { RETIREMENT_TAX } from '@/constants/law';
import { useAmounts } from '@/hooks/useAmounts';
import { useNow } from '@/hooks/useFigures';
import type { Accrual } from '@/payroll/accrual';
import { taxAt } from '@/payroll/tax';

export function TaxCard({ accrual }: { accrual: Accrual }): ReactElement {
  const { t } = useTranslation();
  const { won } = useAmounts();
  const tax = taxAt(accrual, useNow(60));
  return (
    <Card>
      <ThemedText variant="labelLarge" tone="quiet">
        {t('tax.title')}
      </ThemedText>
      <Ruled>
        <LedgerLine label={t('tax.income')} value={won(tax.incomeTax)} />
        <LedgerLine label={t('tax.local')} value={won(tax.localTax)} />
        <LedgerLine label={t('tax.total')} value={won(tax.total)} testID="tax-total" />
      </Ruled>
      <Caption>{t('tax.table', { year: RETIREMENT_TAX.year, years: tax.years })}</Caption>
    </Card>
  );
}
