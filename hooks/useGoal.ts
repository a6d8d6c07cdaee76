import { useShallow } from 'zustand/react/shallow';

import type { Accrual } from '@/payroll/accrual';
import { nextGoal } from '@/payroll/goals';

import { useScreenClock } from './useScreenClock';

/** Renders its caller only when the goal, or the days to it, change. */
export function useGoal(accrual: Accrual): ReturnType<typeof nextGoal> {
  return useScreenClock(useShallow(({ now }) => nextGoal(accrual, now)));
}
