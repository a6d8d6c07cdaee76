import type { CheckLog, Growth } from '@/models/stored';
import { dateOf, dayAt } from '@/units/days';

import { figuresOn } from './figures';
import { valueAt } from './line';
import type { Plan } from './plan';
import { counterAt, severanceOn } from './severance';

const QUICK_RETURN_MS = 60_000;

export function checkLogAt(plan: Plan, now: number, growth: Growth | null = null): CheckLog {
  const { pay, severance } = figuresOn(plan, dayAt(now));
  return {
    lastOpenedAt: new Date(now).toISOString(),
    lastMonthPay: valueAt(pay, now),
    lastSeverance: counterAt(severance, now),
    growth,
  };
}

/** What changed since the logged check. A quick return adds to what was on screen. */
export function growthSince(plan: Plan, log: CheckLog | null, now: number): Growth | null {
  const then = log ? Date.parse(log.lastOpenedAt) : Infinity;
  if (!log || then > now) return null;

  const shown = now - then <= QUICK_RETURN_MS ? log.growth : null;
  const { period, pay, severance } = figuresOn(plan, dayAt(now));
  const newPeriod = then < period.start;
  const accruing = severance.state === 'accruing';
  const wasAccruing = severanceOn(plan, dayAt(then)).state === 'accruing';
  const change = accruing && wasAccruing ? counterAt(severance, now) - log.lastSeverance : 0;
  const fellSince = shown?.fellSince ?? (change <= -1 ? dateOf(dayAt(then)) : null);
  return {
    pay: Math.max(valueAt(pay, now) - (newPeriod ? 0 : log.lastMonthPay), 0) + (shown?.pay ?? 0),
    severance: fellSince ? 0 : Math.max(change, 0) + (shown?.severance ?? 0),
    rolledOver: (newPeriod && plan.startDay < period.first) || Boolean(shown?.rolledOver),
    unlocked: (accruing && !wasAccruing) || Boolean(shown?.unlocked),
    fellSince,
  };
}
