import { type Day, dayOf } from '@/units/days';

import { anniversary, wholeYearsBetween } from './calendar';
import { countedBetween, type Plan, spanOn } from './plan';
import { yearlyWage } from './wage';

/** What a defined-contribution (DC) pension gained in one service year. */
export interface ContributionYear {
  from: Day;
  countedDays: number;
  length: number;
  /** The yearly wage, averaged over the counted days. */
  meanWage: number;
  amount: number;
}

export interface Contributions {
  balance: { amount: number; day: Day } | null;
  /** The balance is older than the interim settlement, which paid it out. */
  balanceIgnored: boolean;
  years: ContributionYear[];
  /** At the day's midnight. */
  total: number;
  yearlyWage: number;
  yearLength: number;
  daily: number;
}

export function contributionsOn(plan: Plan, day: Day): Contributions {
  const { serviceStart, advanced } = plan;
  const entered =
    advanced.dcBalance !== null && advanced.dcBalanceDate !== null
      ? { amount: advanced.dcBalance, day: dayOf(advanced.dcBalanceDate) }
      : null;
  const balanceIgnored = entered !== null && entered.day < serviceStart;
  const balance = entered && !balanceIgnored && entered.day <= day ? entered : null;
  const since = balance?.day ?? serviceStart;

  const years: ContributionYear[] = [];
  let index = wholeYearsBetween(serviceStart, since);
  let yearStart = anniversary(serviceStart, index);
  do {
    const yearEnd = anniversary(serviceStart, ++index);
    const from = Math.max(yearStart, since);
    const length = yearEnd - yearStart;
    const { days, wageDays } = countedBetween(plan, from, Math.min(yearEnd, day));
    const meanWage = days && wageDays / days;
    years.push({ from, countedDays: days, length, meanWage, amount: wageDays / 12 / length });
    yearStart = yearEnd;
  } while (yearStart <= day);

  const wage = yearlyWage(spanOn(plan, day).entry, advanced);
  const yearLength = years.at(-1)!.length;
  return {
    balance,
    balanceIgnored,
    years,
    total: years.reduce((sum, year) => sum + year.amount, balance?.amount ?? 0),
    yearlyWage: wage,
    yearLength,
    daily: wage / 12 / yearLength,
  };
}
