import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/layouts/Notice';
import { formatDifference } from '@/format/amounts';
import { formatDayRange } from '@/format/dates';
import { useAmounts } from '@/hooks/useAmounts';
import type { Growth } from '@/payroll/lastCheck';

export function SinceLastCheck({ growth }: { growth: Growth[] }): ReactElement {
  const { t } = useTranslation();
  const { won } = useAmounts();
  const describe = (part: Growth): string => {
    if (part.kind === 'unlocked') return t('sinceCheck.unlocked');
    if (part.kind !== 'rollover') {
      return t(`sinceCheck.${part.kind}`, { amount: formatDifference(part.amount, won) });
    }
    const { finished } = part;
    return t('sinceCheck.rollover', {
      period: formatDayRange(finished),
      amount: won(finished.total),
    });
  };
  return (
    <Notice
      kind="info"
      icon="trending-up"
      testID="since-last-check"
      title={t('sinceCheck.title')}
      text={growth.map(describe).join('\n')}
    />
  );
}
