import type { CheckLog } from '@/models/stored';
import { dayAt } from '@/units/days';

import { figuresOn } from './figures';
import { valueAt } from './line';
import { type Period, periodOn } from './monthPay';
import type { Plan } from './plan';
import { counterAt, severanceOn } from './severance';

export type Growth =
  | { kind: 'pay' | 'severance'; amount: number }
  | { kind: 'rollover'; finished: Period }
  | { kind: 'unlocked' };

export function checkLogAt(plan: Plan, now: number): CheckLog {
  const { pay, severance } = figuresOn(plan, dayAt(now));
  return {
    lastOpenedAt: new Date(now).toISOString(),
    lastMonthPay: valueAt(pay, now),
    lastSeverance: counterAt(severance, now),
  };
}

/** What is worth telling since the logged check; empty when nothing is. */
export function growthSince(plan: Plan, log: CheckLog | null, now: number): Growth[] {
  if (!log) return [];
  const then = Date.parse(log.lastOpenedAt);
  if (then > now) return [];

  const { period, pay, severance } = figuresOn(plan, dayAt(now));
  const growth: Growth[] = [];
  if (then < period.start) {
    const finished = periodOn(plan, period.first - 1);
    if (finished.total > 0) growth.push({ kind: 'rollover', finished });
  } else {
    growth.push({ kind: 'pay', amount: valueAt(pay, now) - log.lastMonthPay });
  }
  if (severance.state === 'accruing') {
    growth.push(
      severanceOn(plan, dayAt(then)).state === 'accruing'
        ? { kind: 'severance', amount: counterAt(severance, now) - log.lastSeverance }
        : { kind: 'unlocked' },
    );
  }
  return growth.filter((part) => !('amount' in part) || part.amount >= 1);
}
