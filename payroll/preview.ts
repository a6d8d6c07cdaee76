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
}

function owedAt(plan: Plan, instant: number): number {
  const { accrual } = severanceOn(plan, dayAt(instant));
  return accrual ? cut(valueAt(accrual.amount, instant)) : 0;
}

/** Compares two histories that differ from the day `effective`, in whole won. */
export function previewChange(old: Plan, changed: Plan, effective: Day, now: number): Preview {
  const compareAt = (instant: number): Comparison => {
    const before = owedAt(old, instant);
    const after = owedAt(changed, instant);
    return { day: dayAt(instant), before, after, difference: after - before };
  };
  const absorbed =
    changed.advanced.pensionType === 'DC' ? anniversary(effective, 1) : shiftMonths(effective, 3);
  const day = Math.max(absorbed, unlockDay(old) ?? absorbed, unlockDay(changed) ?? absorbed);
  return { reflected: compareAt(Math.max(midnight(day), now)), today: compareAt(now) };
}
