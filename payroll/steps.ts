import type { Day } from '@/units/days';

import type { AverageWage } from './averageWage';
import type { Plan } from './plan';
import { severanceOn } from './severance';
import { valueOf } from './sum';

export type Step =
  | { cause: 'window'; direction: 'up' | 'down'; days: number; daysBefore: number }
  | { cause: 'lowerPay' | 'absence'; direction: 'down' };

const isWhole = ({ window, keptDays }: AverageWage, day: Day): boolean =>
  window.to === day && keptDays === window.to - window.from;

/** Why the average wage moved the counter between two days, where a person would wonder. */
export function stepBetween(plan: Plan, earlier: Day, day: Day): Step | null {
  const [before, after] = [earlier, day].map((each) => {
    const { state, accrual } = severanceOn(plan, each);
    return state === 'accruing' ? accrual.wage : null;
  });
  if (!before || !after) return null;
  const change = valueOf(after.daily) / valueOf(before.daily) - 1;
  if (Math.abs(change) < 1e-9) return null;
  const direction = change > 0 ? 'up' : 'down';
  if (!isWhole(before, earlier) || !isWhole(after, day)) {
    return direction === 'down' ? { cause: 'absence', direction } : null;
  }
  const byLength = before.keptDays / after.keptDays - 1;
  if (byLength / change >= 0.5) {
    return { cause: 'window', direction, days: after.keptDays, daysBefore: before.keptDays };
  }
  return direction === 'down' ? { cause: 'lowerPay', direction } : null;
}
