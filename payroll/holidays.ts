import { HOLIDAYS } from '@/constants/holidays';
import { dateOf, type Day, partsOf, weekdayOf } from '@/units/days';

import { monthAround } from './calendar';

const SATURDAY = 5;

export const hasHolidayList = (year: number): boolean => `y${year}` in HOLIDAYS;

/** The official Korean name of the day's public holiday. */
export function holidayOn(day: Day): string | null {
  return HOLIDAYS[`y${partsOf(day).year}`]?.[dateOf(day)]?.[0] ?? null;
}

/** Today or later. A payday on a weekend or holiday moves to the business day before. */
export function nextPayday(payday: number, today: Day): Day {
  for (let month = monthAround(today); ; month = monthAround(month.to)) {
    let day = Math.min(month.from + payday, month.to) - 1;
    while (weekdayOf(day) >= SATURDAY || holidayOn(day)) day--;
    if (day >= today) return day;
  }
}
