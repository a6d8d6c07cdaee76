import { WINDOW_MONTHS } from '@/constants/law';
import { type Day, dayFromParts, partsOf } from '@/units/days';

/** The same date some months away, or that month's last day where it has no such date. */
export function shiftMonths(day: Day, months: number): Day {
  const { year, month, date } = partsOf(day);
  return Math.min(
    dayFromParts(year, month + months, date),
    dayFromParts(year, month + months + 1, 0),
  );
}

/** The calendar month that holds a day: from its first day up to the next month's. */
export function monthAround(day: Day): { from: Day; to: Day } {
  const { year, month } = partsOf(day);
  return { from: dayFromParts(year, month, 1), to: dayFromParts(year, month + 1, 1) };
}

/** An anniversary of 29 February falls on 1 March in other years. */
export function anniversariesOf(day: Day): (years: number) => Day {
  const { year, month, date } = partsOf(day);
  return (years) => dayFromParts(year + years, month, date);
}

export const anniversary = (day: Day, years: number): Day => anniversariesOf(day)(years);

export function wholeYearsBetween(from: Day, to: Day): number {
  const years = partsOf(to).year - partsOf(from).year;
  return anniversary(from, years) > to ? years - 1 : years;
}

/** 365 or 366. */
export function firstYearLength(day: Day): number {
  return anniversary(day, 1) - day;
}

/** The first day of the three months before `today`, as the labour ministry's calculator has it. */
export function wageWindowStart(today: Day): Day {
  const start = shiftMonths(today, -WINDOW_MONTHS);
  const { month, date } = partsOf(start);
  const missingInFebruary = month === 2 && date < partsOf(today).date;
  return missingInFebruary ? start + 1 : start;
}
