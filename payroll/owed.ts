import type { Day } from '@/units/days';

import { type Accrual, accrualOn } from './accrual';
import { firstYearLength } from './calendar';
import { countedBetween, type Plan, planEndingOn } from './plan';

export function daysShortOfAYear(plan: Plan, since: Day, day: Day): number {
  return firstYearLength(since) - countedBetween(plan, since, day).days;
}

/** After a settlement the remainder is owed pro rata, once the whole service makes a year. */
export function daysUntilOwed(plan: Plan, day: Day): number {
  return Math.min(
    daysShortOfAYear(plan, plan.serviceStart, day),
    daysShortOfAYear(plan, plan.startDay, day),
  );
}

/** What the law pays to someone with this last working day, as it stands at the next 00:00. */
export function owedAfter(
  plan: Plan,
  lastDay: Day,
  payslips: number | null = null,
): Accrual | null {
  const ended = planEndingOn(plan, lastDay);
  if (daysUntilOwed(ended, lastDay + 1) > 0) return null;
  return accrualOn(ended, lastDay + 1, { ended: true, payslips });
}
