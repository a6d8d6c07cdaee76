import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Counter, PercentCounter } from '@/components/counters/Counter';
import { LiveProgress } from '@/components/counters/Progress';
import { useAmounts } from '@/hooks/useAmounts';
import type { Line } from '@/payroll/line';

import { DeskPanel, type PanelSize } from './DeskPanel';

export interface PayFigure {
  of: 'pay' | 'today';
  pay: Line;
  percent: Line;
}

export const PAY_FIGURES = {
  pay: { testID: 'desk-month-pay', decimals: 5 },
  today: { testID: 'desk-today-pay', decimals: 3 },
} as const;

/** The month's or the day's pay. With amounts hidden, its progress ticks in their place. */
export function PayPanel({
  of,
  pay,
  percent,
  size,
  note,
}: PayFigure & { size: PanelSize; note?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { hidden } = useAmounts();
  const { testID, decimals } = PAY_FIGURES[of];
  const label = t(`${of}.${hidden ? 'progress' : 'title'}`);
  const look = { label, testID, size: size.digits, tone: 'payDigits' } as const;
  return (
    <DeskPanel
      size={size}
      label={label}
      note={note}
      progress={<LiveProgress label={t(`${of}.progress`)} line={percent} tone="payDigits" />}
    >
      {hidden ? (
        <PercentCounter line={percent} decimals={decimals} {...look} />
      ) : (
        <Counter line={pay} {...look} />
      )}
    </DeskPanel>
  );
}
