import type { Absence, AdvancedSettings, SalaryEntry } from '@/models/stored';
import { type Day, dayOf } from '@/units/days';

import { absenceRange } from './history';
import { reachesFifteenHours } from './hourly';
import { indexOn, type Range } from './ranges';
import { judgeStretch, stretchesOf, stretchStart } from './stretches';
import { valueOf } from './sum';
import { monthlyAmount, yearlyWage } from './wage';

/** Days that count as service, and the sum of their yearly wages. */
export interface Tally {
  days: number;
  wageDays: number;
}

interface Term extends Range {
  entry: SalaryEntry;
  /** Its days are left out of the average wage. */
  absence: Absence | null;
}

/** Days on which nothing changes. */
export interface Span extends Term {
  /** The normal pay a month. */
  monthly: number;
  /** What is really paid a month. */
  paid: number;
  /** Its days count as service. */
  counts: boolean;
  /** It counts, and its own hours reach 15, so there is a counter or a countdown. */
  eligible: boolean;
  yearlyWage: number;
  before: Tally;
}

export function tallyUpTo({ before, counts, yearlyWage: wage, from }: Span, day: Day): Tally {
  const days = counts ? day - from : 0;
  return { days: before.days + days, wageDays: before.wageDays + wage * days };
}

function cutAtEveryEvent(entries: SalaryEntry[], absences: Absence[]): Term[] {
  const starts = entries.map(({ effectiveDate }) => dayOf(effectiveDate));
  const away = absences.map(absenceRange);
  const terms: Term[] = [];
  for (let from = starts[0]!, entry = 0, absence = 0; from < Infinity;) {
    const next = away[absence] ?? { from: Infinity, to: Infinity };
    const absent = next.from <= from;
    const to = Math.min(starts[entry + 1] ?? Infinity, absent ? next.to : next.from);
    terms.push({ from, to, entry: entries[entry]!, absence: absent ? absences[absence]! : null });
    if (to === starts[entry + 1]) entry++;
    if (to === next.to) absence++;
    from = to;
  }
  return terms;
}

function appendStretch(
  spans: Span[],
  stretch: Term[],
  judge: ReturnType<typeof judgeStretch>,
  advanced: AdvancedSettings,
): void {
  for (const { from, to, entry, absence } of stretch) {
    const previous = spans.at(-1);
    const monthly = monthlyAmount(entry);
    const counts = judge(entry);
    spans.push({
      from,
      to,
      entry,
      absence,
      monthly,
      paid: absence?.monthlyPay ?? monthly,
      counts,
      eligible: counts && reachesFifteenHours(entry),
      yearlyWage: valueOf(yearlyWage(entry, advanced)),
      before: previous ? tallyUpTo(previous, from) : { days: 0, wageDays: 0 },
    });
  }
}

/** Expects at least one entry, and both lists in date order from the start date. */
export function buildTimeline(
  entries: SalaryEntry[],
  absences: Absence[],
  advanced: AdvancedSettings,
): Span[] {
  const terms = cutAtEveryEvent(entries, absences);
  const spans: Span[] = [];
  for (const stretch of stretchesOf(terms)) {
    const range = { from: stretch[0]!.from, to: stretch.at(-1)!.to };
    appendStretch(spans, stretch, judgeStretch(terms, range), advanced);
  }
  return spans;
}

/** The timeline of a job that ends before the day `end`. Only its last stretch is judged anew. */
export function timelineUpTo(whole: Span[], end: Day, advanced: AdvancedSettings): Span[] {
  const last = indexOn(whole, end - 1);
  const terms = whole.slice(0, last + 1);
  terms[last] = { ...terms[last]!, to: Infinity };
  const first = stretchStart(terms, last, end);
  const judge = judgeStretch(terms, { from: terms[first]!.from, to: end });
  appendStretch(terms, terms.splice(first), judge, advanced);
  return terms;
}
