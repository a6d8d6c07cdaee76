import type { Absence, AdvancedSettings, SalaryEntry, SavedData } from '@/models/stored';
import { type Day, dayOf } from '@/units/days';

import { indexOn, rangesWithin } from './ranges';
import { buildTimeline, type Span, type Tally, tallyUpTo, timelineUpTo } from './timeline';

/** All that month pay and severance depend on. */
interface Inputs {
  entries: SalaryEntry[];
  absences: Absence[];
  advanced: AdvancedSettings;
  periodStartDay: number;
}

/** The saved data, indexed so that the cost of a day's figures barely grows with the history. */
export interface Plan extends Inputs {
  spans: Span[];
  startDay: Day;
  serviceStart: Day;
}

function planOver(inputs: Inputs, spans: Span[]): Plan {
  const startDay = spans[0]!.from;
  const settled = inputs.advanced.interimSettlementDate;
  const serviceStart = settled ? Math.max(dayOf(settled), startDay) : startDay;
  return { ...inputs, spans, startDay, serviceStart };
}

export function planFrom(inputs: Inputs): Plan {
  return planOver(inputs, buildTimeline(inputs.entries, inputs.absences, inputs.advanced));
}

/** Gives `previous` itself back where none of its inputs has changed. */
export function buildPlan(data: SavedData, previous?: Plan): Plan {
  const inputs: Inputs = {
    entries: data.salaryEntries,
    absences: data.absences,
    advanced: data.advancedSettings,
    periodStartDay: data.profile.periodStartDay,
  };
  const names = Object.keys(inputs) as (keyof Inputs)[];
  if (previous && names.every((name) => inputs[name] === previous[name])) return previous;
  return planFrom(inputs);
}

/** The plan of someone who leaves: whatever is dated after the last working day never happens. */
export function planEndingOn(plan: Plan, lastDay: Day): Plan {
  const byThen = (date: string | null): string | null =>
    date !== null && dayOf(date) <= lastDay ? date : null;
  const { interimSettlementDate, dcBalanceDate, dcJoinDate, pensionType } = plan.advanced;
  const advanced = {
    ...plan.advanced,
    interimSettlementDate: byThen(interimSettlementDate),
    dcBalanceDate: byThen(dcBalanceDate),
    pensionType: dcJoinDate === byThen(dcJoinDate) ? pensionType : 'severance',
  };
  return planOver({ ...plan, advanced }, timelineUpTo(plan.spans, lastDay + 1, advanced));
}

/** The span in force on a day; before the start date, the first. */
export function spanOn({ spans }: Plan, day: Day): Span {
  return spans[indexOn(spans, day)]!;
}

export function spansWithin({ spans }: Plan, from: Day, to: Day): Span[] {
  return rangesWithin(spans, from, to);
}

/** All that has counted before a day. */
export const tallyOn = (plan: Plan, day: Day): Tally => tallyUpTo(spanOn(plan, day), day);

/** The counted days from `from` up to `to`, and the sum of their yearly wages. */
export function countedBetween(plan: Plan, from: Day, to: Day): Tally {
  const first = tallyOn(plan, from);
  const last = tallyOn(plan, Math.max(from, to));
  return { days: last.days - first.days, wageDays: last.wageDays - first.wageDays };
}
