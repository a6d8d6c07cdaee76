import { WINDOW_MONTHS } from '@/constants/law';
import type { Day } from '@/units/days';

import { monthAround, shiftMonths, wageWindowStart } from './calendar';
import { type Plan, spanOn, spansWithin } from './plan';
import { indexOn, type Range } from './ranges';
import { days, type Operand, over, plus, times } from './sum';
import type { Span } from './timeline';
import { leavePay } from './wage';

type Earnings = Record<'pay' | 'allowance' | 'overtime', Operand>;

/** The average daily wage (평균임금) and the three-month sums behind it. */
export interface AverageWage {
  window: Range;
  /** The window's days from the start date on and in no absence. */
  keptDays: number;
  parts: Earnings & Record<'bonus' | 'leave', Operand>;
  daily: Operand;
}

function share(amount: Operand, part: number, whole: number): Operand {
  return part === whole ? amount : over(times(amount, days(part)), days(whole));
}

/** Three slices, each worth its day-weighted monthly amount. */
function earnedInSlices(plan: Plan, { from, to }: Range): Earnings {
  const cuts = [from, shiftMonths(to, -2), shiftMonths(to, -1), to];
  const shares = cuts
    .slice(1)
    .flatMap((end, index) =>
      spansWithin(plan, cuts[index]!, end).map((span) =>
        share(span.monthly, span.to - span.from, end - cuts[index]!),
      ),
    );
  return {
    pay: plus(...shares),
    allowance: times(plan.advanced.monthlyFixedAllowance, WINDOW_MONTHS),
    overtime: times(plan.advanced.monthlyOvertime, WINDOW_MONTHS),
  };
}

/** Each kept day is worth its part of its calendar month. */
function earnedOnKeptDays({ advanced }: Plan, kept: Span[]): Earnings {
  const pieces: { monthly: number; length: number; monthLength: number }[] = [];
  for (const { from, to, monthly } of kept) {
    for (let month = monthAround(from); month.from < to; month = monthAround(month.to)) {
      const length = Math.min(month.to, to) - Math.max(month.from, from);
      pieces.push({ monthly, length, monthLength: month.to - month.from });
    }
  }
  const sumOf = (amount?: number): Operand =>
    plus(...pieces.map((piece) => share(amount ?? piece.monthly, piece.length, piece.monthLength)));
  return {
    pay: sumOf(),
    allowance: sumOf(advanced.monthlyFixedAllowance),
    overtime: sumOf(advanced.monthlyOvertime),
  };
}

/** A window that lies wholly in absences moves back to end with the last day at work. */
function windowFor(plan: Plan, day: Day): { window: Range; kept: Span[]; pricedOn: Span } {
  let index = indexOn(plan.spans, day - 1);
  while (plan.spans[index]?.absence) index--;
  const lastAtWork = plan.spans[index];
  const moved = lastAtWork && lastAtWork.to <= wageWindowStart(day) ? lastAtWork : null;
  const to = moved?.to ?? day;
  const from = wageWindowStart(to);
  return {
    window: { from, to },
    // For someone who has been absent from the first day, absences are ignored.
    kept: spansWithin(plan, from, to).filter(({ absence }) => !absence || !lastAtWork),
    pricedOn: moved ?? spanOn(plan, day),
  };
}

/** `payslips` stands in for the kept days' pay, allowance and overtime. */
export function averageWageOn(plan: Plan, day: Day, payslips: number | null): AverageWage {
  const { window, kept, pricedOn } = windowFor(plan, day);
  const windowDays = window.to - window.from;
  const keptDays = kept.reduce((sum, { from, to }) => sum + to - from, 0);
  const earned = (): Earnings =>
    keptDays === windowDays ? earnedInSlices(plan, window) : earnedOnKeptDays(plan, kept);
  const quarterOf = (yearly: Operand): Operand =>
    share(over(times(yearly, WINDOW_MONTHS), 12), keptDays, windowDays);
  const parts = {
    ...(payslips === null ? earned() : { pay: payslips, allowance: 0, overtime: 0 }),
    bonus: quarterOf(plan.advanced.annualBonus),
    leave: quarterOf(leavePay(pricedOn.entry, plan.advanced)),
  };
  const daily = keptDays && over(plus(...Object.values(parts)), days(keptDays));
  return { window, keptDays, parts, daily };
}

/** The runs of days that the average wage of a day is taken from. */
export function keptRanges(plan: Plan, day: Day): Range[] {
  const ranges: Range[] = [];
  for (const { from, to } of windowFor(plan, day).kept) {
    const previous = ranges.at(-1);
    if (previous?.to === from) previous.to = to;
    else ranges.push({ from, to });
  }
  return ranges;
}
