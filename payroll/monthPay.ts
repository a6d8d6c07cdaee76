import { type Day, dayFromParts, midnight, partsOf } from '@/units/days';

import { shiftMonths } from './calendar';
import { type Line, lineThrough } from './line';
import { type Plan, spansWithin } from './plan';
import { type Operand, over, seconds, times, valueOf } from './sum';

/** A stretch of a period on one monthly amount. */
export interface PayShare {
  monthly: number;
  start: number;
  end: number;
}

export interface Period {
  first: Day;
  last: Day;
  start: number;
  end: number;
  shares: PayShare[];
  /** What the period really reaches, after a hire or a change inside it. */
  total: number;
}

export function earnedIn(share: PayShare, period: Omit<Period, 'total'>, instant: number): Operand {
  const passed = Math.max(Math.min(instant, share.end) - share.start, 0);
  return over(times(share.monthly, seconds(passed)), seconds(period.end - period.start));
}

function earnedBy(period: Omit<Period, 'total'>, instant: number): number {
  return period.shares.reduce((sum, share) => sum + valueOf(earnedIn(share, period, instant)), 0);
}

export function periodOn(plan: Plan, day: Day): Period {
  const { year, month, date } = partsOf(day);
  const first = dayFromParts(
    year,
    date < plan.periodStartDay ? month - 1 : month,
    plan.periodStartDay,
  );
  const next = shiftMonths(first, 1);
  const period = {
    first,
    last: next - 1,
    start: midnight(first),
    end: midnight(next),
    shares: spansWithin(plan, first, next).map(({ paid, from, to }) => ({
      monthly: paid,
      start: midnight(from),
      end: midnight(to),
    })),
  };
  return { ...period, total: earnedBy(period, period.end) };
}

/** How much of the period has passed, from 0 to 100. It gives no amount away. */
export function periodPercent({ start, end }: Period): Line {
  return { start, end, from: 0, to: 100 };
}

export function payLine(period: Period, day: Day): Line {
  return lineThrough(day, earnedBy(period, midnight(day)), earnedBy(period, midnight(day + 1)));
}
