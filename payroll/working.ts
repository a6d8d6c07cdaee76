import { type Day, dayAt } from '@/units/days';

import { type Accrual, severanceFor } from './accrual';
import { contribution, dcBalanceOf } from './contributions';
import type { DayFigures } from './figures';
import type { Line } from './line';
import { earnedIn } from './monthPay';
import { type Plan, spanOn } from './plan';
import { days, minus, type Operand, over, plus, seconds, valueOf } from './sum';
import { monthlySum, yearlyWage } from './wage';

/** One line of the working. Where a later sum holds this one, it stands there as its result. */
export interface WorkedStep {
  name:
    | 'monthly'
    | 'share'
    | 'monthPay'
    | 'serviceDays'
    | 'daysLeft'
    | 'pay'
    | 'allowance'
    | 'overtime'
    | 'bonus'
    | 'leave'
    | 'averageWage'
    | 'severance'
    | 'beforeDc'
    | 'ordinaryWage'
    | 'ordinary'
    | 'balance'
    | 'waitingBalance'
    | 'yearlyWage'
    | 'contributionYear'
    | 'contributionToday'
    | 'total';
  sum: Operand;
  /** The first and last day that the line is about. */
  first?: Day;
  last?: Day;
}

export function payWorking(plan: Plan, { day, period }: DayFigures, now: number): WorkedStep[] {
  const shares = period.shares
    .filter(({ start }) => start <= now)
    .map((share): WorkedStep => ({
      name: 'share',
      sum: earnedIn(share, period, now),
      first: dayAt(share.start),
    }));
  return [
    { name: 'monthly', sum: monthlySum(spanOn(plan, day).entry) },
    ...(shares.length > 1 ? shares : []),
    { name: 'monthPay', sum: plus(...shares.map(({ sum }) => sum)) },
  ];
}

function partOfToday({ start, end, from, to }: Line, now: number): Operand {
  return to > from ? over(seconds(now - start), seconds(end - start)) : 0;
}

function wageSteps({ wage }: Accrual): WorkedStep[] {
  if (!wage) return [];
  const { window, parts, daily } = wage;
  return [
    ...(Object.keys(parts) as (keyof typeof parts)[])
      .filter((name) => valueOf(parts[name]) > 0)
      .map((name) => ({ name, sum: parts[name], first: window.from, last: window.to - 1 })),
    { name: 'averageWage', sum: daily },
  ];
}

/** How an accrual comes about, at an instant of its day. */
export function accrualWorking(plan: Plan, accrual: Accrual, now: number): WorkedStep[] {
  const { wage, ordinary, contributions, serviceDays, daysBeforeDc } = accrual;
  const today = partOfToday(serviceDays, now);
  const steps = wageSteps(accrual);

  if (!contributions) {
    const served = plus(days(serviceDays.from), today);
    steps.push({ name: 'severance', sum: severanceFor(wage?.daily ?? 0, served) });
    if (ordinary) {
      steps.push(
        { name: 'ordinaryWage', sum: ordinary.dailyWage },
        { name: 'ordinary', sum: severanceFor(ordinary.dailyWage, served) },
      );
    }
    return steps;
  }

  const { balance, years, yearLength } = contributions;
  const parts: WorkedStep[] = [];
  if (wage) parts.push({ name: 'beforeDc', sum: severanceFor(wage.daily, days(daysBeforeDc)) });
  if (balance) parts.push({ name: 'balance', sum: balance.amount, first: balance.day });
  for (const { from, amount } of years)
    parts.push({ name: 'contributionYear', sum: amount, first: from });
  if (valueOf(today) > 0) {
    const yearly = yearlyWage(spanOn(plan, dayAt(now)).entry, plan.advanced);
    steps.push({ name: 'yearlyWage', sum: yearly });
    parts.push({ name: 'contributionToday', sum: contribution(yearly, today, yearLength) });
  }
  return [...steps, ...parts, { name: 'total', sum: plus(...parts.map(({ sum }) => sum)) }];
}

export function severanceWorking(plan: Plan, { severance }: DayFigures, now: number): WorkedStep[] {
  if (severance.state === 'prehire') return [];
  const counted = days(severance.countedDays);
  const steps: WorkedStep[] = [{ name: 'serviceDays', sum: counted, first: plan.serviceStart }];
  if (severance.state === 'locked') {
    const firstYear = days(severance.countedDays + severance.daysLeft);
    steps.push({ name: 'daysLeft', sum: minus(firstYear, counted) });
  }
  if (severance.accrual) return [...steps, ...accrualWorking(plan, severance.accrual, now)];

  const balance = dcBalanceOf(plan);
  if (balance) steps.push({ name: 'waitingBalance', sum: balance.amount, first: balance.day });
  return steps;
}
