import type { AdvancedSettings, SalaryEntry, SavedData } from '@/models/stored';
import { type Day, dayOf } from '@/units/days';

import { countsAsService, monthlyAmount, yearlyWage } from './wage';

export type PayInputs = Pick<SavedData, 'salaryEntries' | 'advancedSettings'> & {
  profile: Pick<SavedData['profile'], 'periodStartDay'>;
};

/** What one day adds: 1 and the yearly wage when it counts as service, else nothing. */
interface Tally {
  days: number;
  wageDays: number;
}

/** The days from `from` up to, not including, `to`, during which one entry is in force. */
export interface Span {
  from: Day;
  to: Day;
  entry: SalaryEntry;
  monthly: number;
  counts: boolean;
  perDay: Tally;
  before: Tally;
}

/** The saved data, indexed so that the cost of a day's figures barely grows with the history. */
export interface Plan {
  spans: Span[];
  startDay: Day;
  serviceStart: Day;
  periodStartDay: number;
  advanced: AdvancedSettings;
}

function tallyUpTo({ before, perDay, from }: Span, day: Day): Tally {
  return {
    days: before.days + perDay.days * (day - from),
    wageDays: before.wageDays + perDay.wageDays * (day - from),
  };
}

/** Expects at least one entry, in date order. */
export function buildPlan({ salaryEntries, advancedSettings, profile }: PayInputs): Plan {
  const spans: Span[] = [];
  for (const entry of salaryEntries) {
    const from = dayOf(entry.effectiveDate);
    const counts = countsAsService(entry);
    const previous = spans.at(-1);
    if (previous) previous.to = from;
    spans.push({
      from,
      to: Infinity,
      entry,
      monthly: monthlyAmount(entry),
      counts,
      perDay: { days: counts ? 1 : 0, wageDays: counts ? yearlyWage(entry, advancedSettings) : 0 },
      before: previous ? tallyUpTo(previous, from) : { days: 0, wageDays: 0 },
    });
  }
  const startDay = spans[0]!.from;
  const settled = advancedSettings.interimSettlementDate;
  return {
    spans,
    startDay,
    serviceStart: settled ? Math.max(dayOf(settled), startDay) : startDay,
    periodStartDay: profile.periodStartDay,
    advanced: advancedSettings,
  };
}

function spanIndex({ spans }: Plan, day: Day): number {
  let low = 0;
  let high = spans.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (spans[middle]!.from <= day) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The span in force on a day; before the start date, the first. */
export function spanOn(plan: Plan, day: Day): Span {
  return plan.spans[spanIndex(plan, day)]!;
}

/** The spans that overlap the days from `from` up to `to`, trimmed to them. */
export function spansWithin(plan: Plan, from: Day, to: Day): Span[] {
  return plan.spans
    .slice(spanIndex(plan, from), spanIndex(plan, to) + 1)
    .map((span) => ({ ...span, from: Math.max(span.from, from), to: Math.min(span.to, to) }))
    .filter((span) => span.from < span.to);
}

/** The counted days from `from` up to `to`, and the sum of their yearly wages. */
export function countedBetween(plan: Plan, from: Day, to: Day): Tally {
  const first = tallyUpTo(spanOn(plan, from), from);
  const end = Math.max(from, to);
  const last = tallyUpTo(spanOn(plan, end), end);
  return { days: last.days - first.days, wageDays: last.wageDays - first.wageDays };
}
