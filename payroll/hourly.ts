import * as law from '@/constants/law';
import type { HourlyPay, Pay } from '@/models/stored';

import { hours, type Operand, over, plus, times, valueOf } from './sum';

type Hours = Pick<HourlyPay, 'weeklyHours' | 'daysPerWeek' | 'nightHours'>;

const HOURLY_PARTS = ['base', 'holiday', 'overtime', 'night'] as const;
export type HourlyPart = (typeof HOURLY_PARTS)[number];

function withinLegalHours({ weeklyHours, daysPerWeek }: Hours): number {
  return Math.min(weeklyHours, law.FULL_WEEK_HOURS, law.FULL_DAY_HOURS * (daysPerWeek ?? Infinity));
}

/** A week's hours without overtime (소정근로시간). */
export function contractHours(pay: Pay): number {
  if (pay.hourlyWage !== null) return withinLegalHours(pay);
  return pay.underFifteenHours ? 0 : law.FULL_WEEK_HOURS;
}

export function reachesFifteenHours(pay: Pay): boolean {
  return contractHours(pay) >= law.QUALIFYING_WEEKLY_HOURS;
}

/** Whether the size of the workplace changes the pay for these hours. */
export function premiumsMatter(week: Hours): boolean {
  return week.nightHours > 0 || week.weeklyHours > withinLegalHours(week);
}

export function lacksPremiumAnswer(pay: Pay): boolean {
  return pay.hourlyWage !== null && pay.premiumsApply === null && premiumsMatter(pay);
}

/** The wage without any weekly holiday allowance (주휴수당) that is folded into it. */
export function baseWage(pay: HourlyPay): Operand {
  return pay.holidayPayIncluded && reachesFifteenHours(pay)
    ? over(pay.hourlyWage, 1 + 1 / law.FULL_WEEK_DAYS)
    : pay.hourlyWage;
}

function paidHours(pay: HourlyPay): Record<HourlyPart, Operand> {
  const contract = contractHours(pay);
  const premium = (worked: number): Operand =>
    pay.premiumsApply ? times(hours(worked), law.PREMIUM_RATE) : 0;
  return {
    base: hours(pay.weeklyHours),
    holiday: hours(reachesFifteenHours(pay) ? contract / law.FULL_WEEK_DAYS : 0),
    overtime: premium(pay.weeklyHours - contract),
    night: premium(pay.nightHours),
  };
}

function monthOf(pay: HourlyPay, weeklyHours: Operand): Operand {
  return over(times(baseWage(pay), weeklyHours, law.DAYS_PER_YEAR), 7, 12);
}

export function hourlyMonth(pay: HourlyPay): Operand {
  return monthOf(pay, plus(...Object.values(paidHours(pay))));
}

/** The month in won, for each part that it has. */
export function monthByPart(pay: HourlyPay): { part: HourlyPart; amount: number }[] {
  const paid = paidHours(pay);
  return HOURLY_PARTS.map((part) => ({ part, amount: valueOf(monthOf(pay, paid[part])) })).filter(
    ({ amount }) => amount > 0,
  );
}
