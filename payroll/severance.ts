import { DAYS_PER_YEAR } from '@/constants/law';
import type { Day } from '@/units/days';

import { type Accrual, accrualOn } from './accrual';
import { reachesFifteenHours } from './hourly';
import { valueAt } from './line';
import { daysShortOfAYear, daysUntilOwed, owedAfter } from './owed';
import { countedBetween, type Plan, spanOn } from './plan';

/** `accrual` is present wherever the law would pay something to a person who left that day. */
export type Severance =
  | { state: 'prehire'; daysLeft: number; underHours: boolean; accrual: null }
  | {
      state: 'ineligible';
      countedDays: number;
      /** Set where the four weeks judge the day otherwise than its own hours. */
      fourWeeks: 'counts' | 'doesNotCount' | null;
      accrual: Accrual | null;
    }
  | {
      state: 'locked';
      countedDays: number;
      daysLeft: number;
      percent: number;
      accrual: Accrual | null;
    }
  | { state: 'accruing'; countedDays: number; accrual: Accrual };

export function severanceOn(plan: Plan, day: Day): Severance {
  const { entry, counts, eligible } = spanOn(plan, day);
  const underHours = !reachesFifteenHours(entry);
  if (day < plan.startDay) {
    return { state: 'prehire', daysLeft: plan.startDay - day, underHours, accrual: null };
  }

  const countedDays = countedBetween(plan, plan.serviceStart, day).days;
  if (!eligible) {
    return {
      state: 'ineligible',
      countedDays,
      fourWeeks: counts ? 'counts' : underHours ? null : 'doesNotCount',
      accrual: countedDays > 0 ? owedAfter(plan, day - 1) : null,
    };
  }

  const daysLeft = daysShortOfAYear(plan, plan.serviceStart, day);
  if (daysLeft <= 0) return { state: 'accruing', countedDays, accrual: accrualOn(plan, day) };
  const owed = day >= plan.serviceStart && daysUntilOwed(plan, day) <= 0;
  return {
    state: 'locked',
    countedDays,
    daysLeft,
    percent: Math.min(Math.floor((countedDays * 100) / DAYS_PER_YEAR), 99),
    accrual: owed ? accrualOn(plan, day) : null,
  };
}

/** What the counter shows: nothing in the states that have no counter. */
export function counterAt(severance: Severance, instant: number): number {
  return severance.state === 'accruing' ? valueAt(severance.accrual.amount, instant) : 0;
}

/** The first day of the accruing state, following scheduled entries; null if none leads there. */
export function unlockDay(plan: Plan): Day | null {
  for (const span of plan.spans) {
    if (!span.eligible || span.to <= plan.serviceStart) continue;
    const from = Math.max(span.from, plan.serviceStart);
    const day = from + Math.max(daysShortOfAYear(plan, plan.serviceStart, from), 0);
    if (day < span.to) return day;
  }
  return null;
}

export function expectedUnlock(plan: Plan): { day: Day; accrual: Accrual } | null {
  const day = unlockDay(plan);
  return day === null ? null : { day, accrual: accrualOn(plan, day) };
}
