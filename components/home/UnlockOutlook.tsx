import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Ruled } from '@/components/layouts/Ruled';
import { Caption } from '@/components/layouts/ThemedText';
import { formatDay } from '@/format/dates';
import { useAmounts } from '@/hooks/useAmounts';
import type { Plan } from '@/payroll/plan';
import { expectedUnlock } from '@/payroll/severance';

import { OrdinaryLine } from './OrdinaryLine';

export function UnlockOutlook({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { won } = useAmounts();
  const unlock = expectedUnlock(plan);
  if (!unlock) return <Caption>{t('severance.neverUnlocks')}</Caption>;
  const { amount, ordinary } = unlock.accrual;
  return (
    <Ruled>
      <LedgerLine label={t('severance.unlocksOn')} value={formatDay(unlock.day)} />
      <LedgerLine label={t('severance.expected')} value={won(amount.from)} />
      {ordinary && <OrdinaryLine basis={ordinary} testID="unlock-ordinary" />}
    </Ruled>
  );
}
