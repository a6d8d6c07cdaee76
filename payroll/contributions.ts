import { type Day, dayOf } from '@/units/days';

import { anniversariesOf, wholeYearsBetween } from './calendar';
import { type Plan, spanOn, tallyOn } from './plan';
import { days, type Operand, over, times, valueOf } from './sum';

/** What a defined-contribution (DC) pension gained in one service year. */
interface ContributionYear {
  from: Day;
  amount: Operand;
}

interface Balance {
  amount: number;
  day: Day;
}

export interface Contributions {
  balance: Balance | null;
  years: ContributionYear[];
  /** At the day's midnight. */
  total: number;
  yearLength: number;
  daily: number;
}

export function contribution(yearlyWage: Operand, counted: Operand, yearLength: number): Operand {
  return over(times(over(yearlyWage, 12), counted), days(yearLength));
}

/** The first day of contributions, or null without a DC pension. */
export function dcStart({ advanced, serviceStart }: Plan): Day | null {
  if (advanced.pensionType !== 'DC') return null;
  return advanced.dcJoinDate ? Math.max(dayOf(advanced.dcJoinDate), serviceStart) : serviceStart;
}

/** The entered balance, unless it is older than the interim settlement or the joining date. */
export function dcBalanceOf(plan: Plan): Balance | null {
  const { dcBalance: amount, dcBalanceDate: date } = plan.advanced;
  if (amount === null || date === null) return null;
  return dayOf(date) >= (dcStart(plan) ?? Infinity) ? { amount, day: dayOf(date) } : null;
}

export function contributionsOn(plan: Plan, joined: Day, day: Day): Contributions {
  const { serviceStart } = plan;
  const entered = dcBalanceOf(plan);
  const balance = entered && entered.day <= day ? entered : null;
  const since = balance?.day ?? joined;

  const years: ContributionYear[] = [];
  const anniversary = anniversariesOf(serviceStart);
  let index = wholeYearsBetween(serviceStart, since);
  let yearStart = anniversary(index);
  let tally = tallyOn(plan, since);
  let yearLength: number;
  do {
    const yearEnd = anniversary(++index);
    const from = Math.max(yearStart, since);
    const reached = tallyOn(plan, Math.max(Math.min(yearEnd, day), from));
    const counted = reached.days - tally.days;
    yearLength = yearEnd - yearStart;
    if (counted > 0) {
      const meanWage = (reached.wageDays - tally.wageDays) / counted;
      years.push({ from, amount: contribution(meanWage, days(counted), yearLength) });
    }
    yearStart = yearEnd;
    tally = reached;
  } while (yearStart <= day);

  return {
    balance,
    years,
    total: years.reduce((sum, year) => sum + valueOf(year.amount), balance?.amount ?? 0),
    yearLength,
    daily: valueOf(contribution(spanOn(plan, day).yearlyWage, 1, yearLength)),
  };
}
