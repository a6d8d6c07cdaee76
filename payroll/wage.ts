import {
  DAYS_PER_YEAR,
  FULL_DAY_HOURS,
  FULL_WEEK_HOURS,
  MINIMUM_WAGE,
  PAID_HOURS_PER_MONTH,
  QUALIFYING_WEEKLY_HOURS,
} from '@/constants/law';
import type { AdvancedSettings, Pay, PayType } from '@/models/stored';
import { type Day, partsOf } from '@/units/days';

export function payTypeOf(pay: Pay): PayType {
  return pay.monthlyAmount === null ? 'hourly' : 'monthly';
}

/** Whether a day on this pay counts as service: the 15-hour rule. */
export function countsAsService(pay: Pay): boolean {
  return pay.weeklyHours === null || pay.weeklyHours >= QUALIFYING_WEEKLY_HOURS;
}

export function workingDayHours(weeklyHours: number): number {
  return (Math.min(weeklyHours, FULL_WEEK_HOURS) * FULL_DAY_HOURS) / FULL_WEEK_HOURS;
}

/** The weekly holiday allowance (주휴수당), in paid hours. */
export function holidayHours(pay: Pay): number {
  return pay.weeklyHours !== null && countsAsService(pay) ? workingDayHours(pay.weeklyHours) : 0;
}

export function monthlyAmount(pay: Pay): number {
  if (pay.monthlyAmount !== null) return pay.monthlyAmount;
  return (pay.hourlyWage * (pay.weeklyHours + holidayHours(pay)) * DAYS_PER_YEAR) / 7 / 12;
}

function eightHourWage(monthly: number): number {
  return (monthly / PAID_HOURS_PER_MONTH) * FULL_DAY_HOURS;
}

/** A year's pay for unused leave, which counts eight-hour days. */
export function leavePay(pay: Pay, advanced: AdvancedSettings): number {
  const daily =
    pay.monthlyAmount === null ? pay.hourlyWage * FULL_DAY_HOURS : eightHourWage(pay.monthlyAmount);
  return advanced.unusedLeaveDays * daily;
}

/** The floor that the Labor Standards Act, article 2(2), puts under the average wage. */
export function dailyOrdinaryWage(pay: Pay, advanced: AdvancedSettings): number {
  return pay.monthlyAmount === null
    ? pay.hourlyWage * workingDayHours(pay.weeklyHours)
    : eightHourWage(pay.monthlyAmount + advanced.monthlyFixedAllowance);
}

export function yearlyWage(pay: Pay, advanced: AdvancedSettings): number {
  const month = monthlyAmount(pay) + advanced.monthlyFixedAllowance + advanced.monthlyOvertime;
  return 12 * month + advanced.annualBonus + leavePay(pay, advanced);
}

/** The minimum wage of that day's year, when it is known and the pay is below it. */
export function missedMinimumWage(pay: Pay, day: Day): { year: number; minimum: number } | null {
  const { year } = partsOf(day);
  const minimum = MINIMUM_WAGE[year];
  if (minimum === undefined || pay.hourlyWage === null) return null;
  return pay.hourlyWage < minimum ? { year, minimum } : null;
}
