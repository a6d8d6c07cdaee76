import { type Day, dayOf } from '@/units/days';

import { anniversary, shiftMonths, wholeYearsBetween } from './calendar';
import { absenceRange } from './history';
import { owedAfter } from './owed';
import { type Plan, spanOn, spansWithin } from './plan';
import { fullyReflectedOn } from './preview';
import { overlap, type Range } from './ranges';

export type CurveMark = { day: Day } & (
  { kind: 'unlock' | 'raise' } | { kind: 'anniversary'; years: number }
);

/** What is owed for each last working day of a range. */
export interface Curve extends Range {
  owed: number[];
  marks: CurveMark[];
  absences: Range[];
}

export interface PayChange {
  from: Day;
  rises: boolean;
  /** The first last working day whose amount holds all of it. */
  reflected: Day;
}

/** Changes of the normal pay that take effect within a range. */
export function payChanges(plan: Plan, { from, to }: Range): PayChange[] {
  return spansWithin(plan, from, to).flatMap((span) => {
    const change = span.monthly - spanOn(plan, span.from - 1).monthly;
    if (change === 0 || dayOf(span.entry.effectiveDate) !== span.from) return [];
    return { from: span.from, rises: change > 0, reflected: fullyReflectedOn(plan, span.from) - 1 };
  });
}

/** The next twelve months, or twelve around a day that lies elsewhere. */
export function curveRange(plan: Plan, chosen: Day, today: Day, latest: Day): Range {
  const yearFrom = (first: Day): Range => {
    const from = Math.max(first, plan.startDay);
    return { from, to: Math.min(anniversary(from, 1), latest) + 1 };
  };
  const ahead = yearFrom(today);
  return chosen >= ahead.from && chosen < ahead.to ? ahead : yearFrom(shiftMonths(chosen, -6));
}

export function curveOver(plan: Plan, { from, to }: Range, today: Day): Curve {
  const owedOn = (day: Day): number => owedAfter(plan, day)?.amount.from ?? 0;
  const owed = Array.from({ length: to - from }, (_, offset) => owedOn(from + offset));

  const marks: CurveMark[] = [];
  const unlock = owed.findIndex((amount) => amount > 0);
  if (unlock > 0) marks.push({ kind: 'unlock', day: from + unlock });
  for (let years = Math.max(wholeYearsBetween(plan.startDay, from), 1); ; years++) {
    const day = anniversary(plan.startDay, years);
    if (day >= to) break;
    marks.push({ kind: 'anniversary', day, years });
  }
  for (const { rises, reflected } of payChanges(plan, { from: anniversary(from, -1), to })) {
    if (rises && reflected >= today) marks.push({ kind: 'raise', day: reflected });
  }
  return {
    from,
    to,
    owed,
    marks: marks.filter(({ day }) => day >= from && day < to).sort((a, b) => a.day - b.day),
    absences: plan.absences.map(absenceRange).filter((range) => overlap(range, { from, to }) > 0),
  };
}
