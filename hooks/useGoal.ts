import { useShallow } from 'zustand/react/shallow';

import type { Accrual } from '@/payroll/accrual';
import { nextGoal } from '@/payroll/goals';
import { useClock } from '@/stores/clock';

/** Renders its caller only when the goal, or the days to it, change. */
export function useGoal(accrual: Accrual): ReturnType<typeof nextGoal> {
  return useClock(useShallow(({ now }) => nextGoal(accrual, now)));
}
