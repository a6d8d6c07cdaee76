import { useShallow } from 'zustand/shallow';

import type { Accrual } from '@/payroll/accrual';
import { goalAbove, nextGoal } from '@/payroll/goals';
import { valueAt } from '@/payroll/line';

import { useEachMinute, useEachSecond } from './useScreenClock';

/** The goal moves on at the second that it is reached, and the days to it by the minute. */
export function useGoal(accrual: Accrual): ReturnType<typeof nextGoal> {
  const goal = useEachSecond((now) => goalAbove(valueAt(accrual.amount, now)));
  return useEachMinute(useShallow(({ start }) => nextGoal(accrual, start, goal)));
}
