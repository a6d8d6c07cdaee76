import { WINDOW_MONTHS } from '@/constants/law';
import { type Day, dayAt, midnight } from '@/units/days';
import { cut } from '@/units/rounding';

import { anniversary, shiftMonths } from './calendar';
import { valueAt } from './line';
import type { Plan } from './plan';
import { severanceOn, unlockDay } from './severance';

export interface Comparison {
  day: Day;
  before: number;
  after: number;
  difference: number;
}

export interface Preview {
  /** The day on which the change is fully reflected. */
  reflected: Comparison;
  today: Comparison;
  /** Why today's difference is 0; null where it is not. */
  unchangedBecause: 'notOwed' | 'lags' | 'lagsDc' | 'noEffect' | null;
}

function owedAt(plan: Plan, instant: number): number {
  const { accrual } = severanceOn(plan, dayAt(instant));
  return accrual ? cut(valueAt(accrual.amount, instant)) : 0;
}

export function fullyReflectedOn(plan: Plan, effective: Day): Day {
  return plan.advanced.pensionType === 'DC'
    ? anniversary(effective, 1)
    : shiftMonths(effective, WINDOW_MONTHS);
}

/** Compares two histories that differ from the day `effective`, in whole won. */
export function previewChange(old: Plan, changed: Plan, effective: Day, now: number): Preview {
  const compareAt = (instant: number): Comparison => {
    const before = owedAt(old, instant);
    const after = owedAt(changed, instant);
    return { day: dayAt(instant), before, after, difference: after - before };
  };
  const absorbed = fullyReflectedOn(changed, effective);
  const day = Math.max(absorbed, unlockDay(old) ?? absorbed, unlockDay(changed) ?? absorbed);
  const reflected = compareAt(Math.max(midnight(day), now));
  const today = compareAt(now);

  function reason(): Preview['unchangedBecause'] {
    if (today.difference !== 0) return null;
    if (today.after === 0) return 'notOwed';
    if (reflected.difference === 0) return 'noEffect';
    return changed.advanced.pensionType === 'DC' ? 'lagsDc' : 'lags';
  }
  return { reflected, today, unchangedBecause: reason() };
}
