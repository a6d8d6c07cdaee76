import { QUALIFYING_WEEKLY_HOURS } from '@/constants/law';
import { DEFAULTS, type HourlyPay } from '@/models/stored';
import { dateOf, type Day } from '@/units/days';

import { reachesFifteenHours } from './hourly';
import { planFrom } from './plan';
import { expectedUnlock } from './severance';
import { monthlyAmount } from './wage';

const NEAR_FROM_HOURS = 12;

/** What working 15 hours from a day would add: pay each month, and severance after a year. */
export function gainAtFifteenHours(
  pay: HourlyPay,
  from: Day,
): { monthly: number; severance: number } | null {
  const raised = { ...pay, weeklyHours: QUALIFYING_WEEKLY_HOURS };
  if (pay.weeklyHours < NEAR_FROM_HOURS || reachesFifteenHours(pay)) return null;
  const unlock = expectedUnlock(
    planFrom({
      entries: [{ ...raised, id: '', createdAt: '', effectiveDate: dateOf(from) }],
      absences: [],
      advanced: DEFAULTS.advancedSettings,
      periodStartDay: 1,
    }),
  );
  const monthly = monthlyAmount(raised) - monthlyAmount(pay);
  return unlock && { monthly, severance: unlock.accrual.amount.from };
}
