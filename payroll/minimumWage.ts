import { MINIMUM_WAGE } from '@/constants/law';
import type { HourlyPay, Pay, SalaryEntry } from '@/models/stored';
import { dateOf, type Day, dayFromParts, dayOf, partsOf } from '@/units/days';
import { denoise } from '@/units/rounding';

import { entryOn } from './history';
import { baseWage } from './hourly';
import { valueOf } from './sum';

export interface MissedMinimum {
  year: number;
  minimum: number;
  /** The same terms at the lowest lawful wage. */
  raised: HourlyPay;
}

/** The minimum wage of that day's year, when it is known and the base wage is below it. */
export function missedMinimumWage(pay: Pay, day: Day): MissedMinimum | null {
  const { year } = partsOf(day);
  const minimum = MINIMUM_WAGE[year];
  if (minimum === undefined || pay.hourlyWage === null) return null;
  const hourlyWage = Math.ceil(denoise((minimum * pay.hourlyWage) / valueOf(baseWage(pay))));
  return pay.hourlyWage < hourlyWage ? { year, minimum, raised: { ...pay, hourlyWage } } : null;
}

/** Old pay is held against the minimum wage of its own time, and pay still in force against today's. */
export function minimumWageDay(entries: SalaryEntry[], startsOn: Day, today: Day): Day {
  const latest =
    entries.length > 0 ? dayOf(entryOn(entries, dateOf(today)).effectiveDate) : startsOn;
  return latest > startsOn ? startsOn : Math.max(startsOn, today);
}

/** Where a new year has left the wage in force under the minimum. */
export function overtakenByMinimum(
  entries: SalaryEntry[],
  today: Day,
): (MissedMinimum & { newYear: Day }) | null {
  const entry = entryOn(entries, dateOf(today));
  const missed = missedMinimumWage(entry, today);
  const newYear = dayFromParts(partsOf(today).year, 1, 1);
  return missed && dayOf(entry.effectiveDate) < newYear ? { ...missed, newYear } : null;
}
