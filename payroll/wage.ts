import { FULL_DAY_HOURS, FULL_WEEK_DAYS, PAID_HOURS_PER_MONTH } from '@/constants/law';
import type { AdvancedSettings, Pay } from '@/models/stored';

import { baseWage, contractHours, hourlyMonth } from './hourly';
import { days, hours, minus, type Operand, over, plus, times, valueOf } from './sum';

export function monthlySum(pay: Pay): Operand {
  return pay.hourlyWage === null ? pay.monthlyAmount : hourlyMonth(pay);
}

export const monthlyAmount = (pay: Pay): number => valueOf(monthlySum(pay));

function eightHoursOf(monthly: Operand): Operand {
  return times(over(monthly, hours(PAID_HOURS_PER_MONTH)), hours(FULL_DAY_HOURS));
}

function leaveDayWage(pay: Pay): Operand {
  return pay.hourlyWage === null
    ? eightHoursOf(minus(pay.monthlyAmount, pay.fixedOvertime ?? 0))
    : times(baseWage(pay), hours(FULL_DAY_HOURS));
}

/** A year's pay for unused leave, which counts eight-hour days. */
export function leavePay(pay: Pay, advanced: AdvancedSettings): Operand {
  return advanced.unusedLeaveDays && times(leaveDayWage(pay), days(advanced.unusedLeaveDays));
}

/**
 * The floor that the Labor Standards Act, article 2(2), puts under the average wage. An answer
 * not yet given is taken in the worker's favour.
 */
export function dailyOrdinaryWage(pay: Pay, advanced: AdvancedSettings): Operand {
  const workingDay =
    pay.hourlyWage === null
      ? leaveDayWage(pay)
      : over(times(baseWage(pay), hours(contractHours(pay))), FULL_WEEK_DAYS);
  // Supreme Court 2020다247190: a regular bonus counts, and performance pay does not.
  const bonus = advanced.bonusIsRegular === false ? 0 : over(advanced.annualBonus, 12);
  return plus(workingDay, eightHoursOf(plus(advanced.monthlyFixedAllowance, bonus)));
}

export function lacksOrdinaryAnswer(pay: Pay, advanced: AdvancedSettings): boolean {
  return (
    (pay.hourlyWage === null && pay.fixedOvertime === null) ||
    (advanced.annualBonus > 0 && advanced.bonusIsRegular === null)
  );
}

export function yearlyWage(pay: Pay, advanced: AdvancedSettings): Operand {
  const month = plus(monthlyAmount(pay), advanced.monthlyFixedAllowance, advanced.monthlyOvertime);
  return plus(times(month, 12), advanced.annualBonus, leavePay(pay, advanced));
}
