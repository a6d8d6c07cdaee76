import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveLine } from '@/components/counters/LiveLine';
import { Progress } from '@/components/counters/Progress';
import { Caption } from '@/components/layouts/Copy';
import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Ruled } from '@/components/layouts/Ruled';
import { formatDay } from '@/format/dates';
import { useAmounts } from '@/hooks/useAmounts';
import type { Accrual } from '@/payroll/accrual';
import type { Plan } from '@/payroll/plan';
import { expectedUnlock } from '@/payroll/severance';

interface Props {
  plan: Plan;
  percent: number;
  sinceSettlement: Accrual | null;
}

export function LockedDetails({ plan, percent, sinceSettlement }: Props): ReactElement {
  const { t } = useTranslation();
  const { won } = useAmounts();
  const unlock = expectedUnlock(plan);
  return (
    <>
      <Progress label={t('severance.progress')} percent={percent} />
      <LedgerLine
        label={t('severance.progress')}
        value={`${percent}%`}
        testID="severance-progress"
      />
      <Ruled>
        {unlock && <LedgerLine label={t('severance.unlocksOn')} value={formatDay(unlock.day)} />}
        {unlock && <LedgerLine label={t('severance.expected')} value={won(unlock.amount)} />}
        {!unlock && <Caption>{t('severance.neverUnlocks')}</Caption>}
        {sinceSettlement && (
          <LiveLine
            label={t('severance.sinceSettlement')}
            line={sinceSettlement.amount}
            note={t('severance.proRata')}
          />
        )}
      </Ruled>
    </>
  );
}
