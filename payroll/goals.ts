import { type Day, dayAt } from '@/units/days';
import { denoise } from '@/units/rounding';

import type { Accrual } from './accrual';
import { valueAt } from './line';

const FIRST_RUNGS = [1, 3, 5, 10, 20, 30].map((millions) => millions * 1_000_000);
const LATER_STEP = 50_000_000;

/** The first rung strictly above the amount. */
export function goalAbove(amount: number): number {
  const reached = denoise(amount);
  return (
    FIRST_RUNGS.find((rung) => rung > reached) ??
    (Math.floor(reached / LATER_STEP) + 1) * LATER_STEP
  );
}

// Beyond a working life, a date means nothing.
const FARTHEST_DAYS = 36_500;

export function nextGoal(
  accrual: Accrual,
  instant: number,
  goal: number = goalAbove(valueAt(accrual.amount, instant)),
): { goal: number; days: number; day: Day | null } {
  const amount = valueAt(accrual.amount, instant);
  const days = Math.max(Math.ceil(denoise((goal - amount) / accrual.daily)), 1);
  return { goal, days, day: days > FARTHEST_DAYS ? null : dayAt(instant) + days };
}
