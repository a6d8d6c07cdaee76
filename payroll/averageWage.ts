import type { Day } from '@/units/days';

import { shiftMonths, wageWindowStart } from './calendar';
import { type Plan, spanOn, spansWithin } from './plan';
import { leavePay } from './wage';

/** The average daily wage (평균임금) and the three-month sums behind it. */
export interface AverageWage {
  windowStart: Day;
  windowDays: number;
  /** Each of the three months, at its day-weighted monthly amount. */
  months: number[];
  pay: number;
  allowance: number;
  overtime: number;
  bonus: number;
  leave: number;
  total: number;
  daily: number;
}

function dayWeightedMonthly(plan: Plan, from: Day, to: Day): number {
  return spansWithin(plan, from, to).reduce(
    (sum, span) => sum + span.monthly * ((span.to - span.from) / (to - from)),
    0,
  );
}

export function averageWageOn(plan: Plan, day: Day): AverageWage {
  const { advanced } = plan;
  const windowStart = wageWindowStart(day);
  const twoMonthsAgo = shiftMonths(day, -2);
  const oneMonthAgo = shiftMonths(day, -1);
  const months = [
    dayWeightedMonthly(plan, windowStart, twoMonthsAgo),
    dayWeightedMonthly(plan, twoMonthsAgo, oneMonthAgo),
    dayWeightedMonthly(plan, oneMonthAgo, day),
  ];
  const parts = {
    pay: months.reduce((sum, month) => sum + month),
    allowance: 3 * advanced.monthlyFixedAllowance,
    overtime: 3 * advanced.monthlyOvertime,
    bonus: (advanced.annualBonus * 3) / 12,
    leave: (leavePay(spanOn(plan, day).entry, advanced) * 3) / 12,
  };
  const total = parts.pay + parts.allowance + parts.overtime + parts.bonus + parts.leave;
  const windowDays = day - windowStart;
  return { ...parts, months, windowStart, windowDays, total, daily: total / windowDays };
}
