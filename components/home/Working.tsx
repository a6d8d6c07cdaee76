import type { ReactElement } from 'react';

import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Ruled } from '@/components/layouts/Ruled';
import { workedLines } from '@/format/workedSums';
import { useAmounts } from '@/hooks/useAmounts';
import type { WorkedStep } from '@/payroll/working';

/** Sums to redo on a calculator. */
export function Working({ steps }: { steps: WorkedStep[] }): ReactElement {
  return (
    <Ruled>
      {workedLines(steps, useAmounts().hidden).map((line, index) => (
        <LedgerLine key={index} tone="text" {...line} />
      ))}
    </Ruled>
  );
}
