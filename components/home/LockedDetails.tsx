import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveLine } from '@/components/counters/LiveLine';
import { Progress } from '@/components/counters/Progress';
import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Ruled } from '@/components/layouts/Ruled';
import type { Accrual } from '@/payroll/accrual';
import type { Plan } from '@/payroll/plan';

import { UnlockOutlook } from './UnlockOutlook';

interface Props {
  plan: Plan;
  percent: number;
  sinceSettlement: Accrual | null;
}

export function LockedDetails({ plan, percent, sinceSettlement }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Progress label={t('severance.progress')} percent={percent} />
      <LedgerLine
        label={t('severance.progress')}
        value={`${percent}%`}
        testID="severance-progress"
      />
      <UnlockOutlook plan={plan} />
      {sinceSettlement && (
        <Ruled>
          <LiveLine
            label={t('severance.sinceSettlement')}
            line={sinceSettlement.amount}
            note={t('severance.proRata')}
          />
        </Ruled>
      )}
    </>
  );
}
