import { DAYS_PER_YEAR } from '@/constants/law';
import type { Day } from '@/units/days';

import { type Accrual, accrualOn } from './accrual';
import { firstYearLength } from './calendar';
import { valueAt } from './line';
import { countedBetween, type Plan, spanOn } from './plan';

/** `accrual` is present wherever the law would pay something to a person who left that day. */
export type Severance =
  | { state: 'prehire'; daysLeft: number; underHours: boolean; accrual: null }
  | { state: 'ineligible'; countedDays: number; accrual: Accrual | null }
  | {
      state: 'locked';
      countedDays: number;
      daysLeft: number;
      percent: number;
      accrual: Accrual | null;
    }
  | { state: 'accruing'; countedDays: number; accrual: Accrual };

export function severanceOn(plan: Plan, day: Day): Severance {
  const { counts } = spanOn(plan, day);
  if (day < plan.startDay) {
    return { state: 'prehire', daysLeft: plan.startDay - day, underHours: !counts, accrual: null };
  }

  const countedDays = countedBetween(plan, plan.serviceStart, day).days;
  const daysLeft = firstYearLength(plan.serviceStart) - countedDays;
  if (!counts) {
    return {
      state: 'ineligible',
      countedDays,
      accrual: daysLeft > 0 ? null : accrualOn(plan, day),
    };
  }
  if (daysLeft <= 0) return { state: 'accruing', countedDays, accrual: accrualOn(plan, day) };

  // After a settlement the remainder is owed pro rata, once the whole service makes a year.
  const owedProRata =
    day >= plan.serviceStart &&
    countedBetween(plan, plan.startDay, day).days >= firstYearLength(plan.startDay);
  return {
    state: 'locked',
    countedDays,
    daysLeft,
    percent: Math.min(Math.floor((countedDays * 100) / DAYS_PER_YEAR), 99),
    accrual: owedProRata ? accrualOn(plan, day) : null,
  };
}

/** What the counter shows: nothing in the states that have no counter. */
export function counterAt(severance: Severance, instant: number): number {
  return severance.state === 'accruing' ? valueAt(severance.accrual.amount, instant) : 0;
}

/** The first day of the accruing state, following scheduled entries; null if none leads there. */
export function unlockDay(plan: Plan): Day | null {
  const needed = firstYearLength(plan.serviceStart);
  for (const span of plan.spans) {
    const from = Math.max(span.from, plan.serviceStart);
    const day = from + Math.max(needed - countedBetween(plan, plan.serviceStart, from).days, 0);
    if (span.counts && day < span.to) return day;
  }
  return null;
}

export function expectedUnlock(plan: Plan): { day: Day; amount: number } | null {
  const day = unlockDay(plan);
  return day === null ? null : { day, amount: accrualOn(plan, day).amount.from };
}

export type MidnightStep =
  | { cause: 'window'; direction: 'up' | 'down'; days: number; daysBefore: number }
  | { cause: 'lowerPay' };

/** Why the counter jumped at this day's midnight, where a person would wonder. */
export function midnightStep(plan: Plan, day: Day): MidnightStep | null {
  const [before, after] = [day - 1, day].map((each) => {
    const { state, accrual } = severanceOn(plan, each);
    return state === 'accruing' && accrual.basis === 'averageWage' ? accrual : null;
  });
  if (!before || !after) return null;
  const change = after.amount.from - before.amount.to;
  if (Math.abs(change) < 1) return null;
  const days = after.wage.windowDays;
  const daysBefore = before.wage.windowDays;
  if (Math.sign(daysBefore - days) === Math.sign(change)) {
    return { cause: 'window', direction: change > 0 ? 'up' : 'down', days, daysBefore };
  }
  return change < 0 ? { cause: 'lowerPay' } : null;
}
