import type { ReactElement } from 'react';

import { Notice } from '@/components/layouts/Notice';
import { growthLines } from '@/format/growth';
import { useAmounts } from '@/hooks/useAmounts';
import { periodOn } from '@/payroll/monthPay';
import { useReady } from '@/stores/saved';

import type { CardProps } from './cardProps';

export function SinceLastCheck({ plan, figures }: CardProps): ReactElement | null {
  const { won } = useAmounts();
  const growth = useReady(({ data }) => data.checkLog?.growth);
  const lines = growth ? growthLines(growth, periodOn(plan, figures.period.first - 1), won) : [];
  if (lines.length === 0) return null;
  return (
    <Notice
      compact
      kind="info"
      icon="trending-up"
      testID="since-last-check"
      text={lines.join('\n')}
    />
  );
}
