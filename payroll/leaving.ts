import { AVERAGING_DAYS, PAYOUT } from '@/constants/law';
import type { Day } from '@/units/days';
import { cut } from '@/units/rounding';

import type { Accrual } from './accrual';
import { daysUntilOwed, owedAfter } from './owed';
import { countedBetween, type Plan, planEndingOn } from './plan';
import { type RetirementTax, taxAt } from './tax';

/** What one last working day pays, in whole won. */
export interface Leaving {
  lastDay: Day;
  /** Null where nothing is owed. */
  accrual: Accrual | null;
  owed: number;
  /** On the ordinary wage, where that is higher. */
  ordinary: number | null;
  tax: RetirementTax | null;
  afterTax: number;
  dueDay: Day;
  intoIrp: boolean;
}

/** `payslips` is the pay really received for the days of the average wage. */
export function leavingOn(plan: Plan, lastDay: Day, payslips: number | null = null): Leaving {
  const accrual = owedAfter(plan, lastDay, payslips);
  const owed = cut(accrual?.amount.from ?? 0);
  const tax = accrual && owed > 0 ? taxAt(accrual, accrual.amount.start) : null;
  return {
    lastDay,
    accrual: tax && accrual,
    owed,
    ordinary: tax && accrual?.ordinary ? cut(accrual.ordinary.amount.from) : null,
    tax,
    afterTax: owed - (tax?.total ?? 0),
    dueDay: lastDay + PAYOUT.withinDays,
    intoIrp: owed > PAYOUT.irpAbove,
  };
}

export function serviceDaysBy(plan: Plan, lastDay: Day): number {
  const ended = planEndingOn(plan, lastDay);
  return countedBetween(ended, ended.serviceStart, lastDay + 1).days;
}

/** The first last working day, from one day up to another, that is owed something. */
export function firstPaidDay(plan: Plan, from: Day, latest: Day): Day | null {
  for (let day = from; day <= latest;) {
    const short = daysUntilOwed(planEndingOn(plan, day), day + 1);
    if (short <= 0 && serviceDaysBy(plan, day) > 0) return day;
    // Long after the last change, a day that does not count is followed only by more of them.
    const last = plan.spans.at(-1)!;
    if (!last.counts && day > last.from + AVERAGING_DAYS) break;
    // A day adds one day of service, or up to four weeks when its stretch is judged anew.
    day += Math.max(short - AVERAGING_DAYS, 1);
  }
  return null;
}

// A payout may be cut to 10 won.
const ROUNDING_SLACK = 10;

export function judgePayout(
  { owed, ordinary }: Leaving,
  stated: number,
): 'lower' | 'belowOrdinary' | 'enough' {
  if (stated < owed - ROUNDING_SLACK) return 'lower';
  return stated < (ordinary ?? 0) - ROUNDING_SLACK ? 'belowOrdinary' : 'enough';
}
