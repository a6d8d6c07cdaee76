import { NIGHT_HOURS } from '@/constants/law';
import { MAX_WEEKLY_HOURS, MIN_WEEKLY_HOURS } from '@/constants/limits';
import { type Shift, shiftMinutes } from '@/models/shift';
import type { HourlyPay, Pay, Workweek } from '@/models/stored';
import { type Day, weekdayOf } from '@/units/days';
import { denoise } from '@/units/rounding';
import { DAY_MINUTES } from '@/units/times';

import { holidayOn } from './holidays';
import { contractHours } from './hourly';
import { overlap, type Range } from './ranges';

/** Every night that a shift can touch, in minutes from the midnight before it. */
export const NIGHTS: Range[] = [-1, 0, 1].map((day) => ({
  from: day * DAY_MINUTES + NIGHT_HOURS.from * 60,
  to: (day + 1) * DAY_MINUTES + NIGHT_HOURS.until * 60,
}));

/** The one or two runs of work around the break, in minutes from the midnight before the shift. */
export function paidRuns(shift: Shift): Range[] {
  const { start, breakStart, breakEnd, end } = shiftMinutes(shift);
  return [
    { from: start, to: breakStart },
    { from: breakEnd, to: end },
  ].filter(({ from, to }) => from < to);
}

export function plannedShift({ days, holidaysOff }: Workweek, day: Day): Shift | null {
  return holidaysOff && holidayOn(day) ? null : (days[weekdayOf(day)] ?? null);
}

/** Hours are cut to the hundredth that a form shows. */
export function weekOf({ days }: Pick<Workweek, 'days'>): Pick<
  HourlyPay,
  'weeklyHours' | 'nightHours'
> & {
  daysPerWeek: number;
} {
  const shifts = days.filter((shift) => shift !== null);
  const hoursOf = (minutes: (run: Range) => number): number =>
    Math.floor(
      denoise(shifts.flatMap(paidRuns).reduce((sum, run) => sum + minutes(run), 0) / 0.6),
    ) / 100;
  return {
    daysPerWeek: shifts.length,
    weeklyHours: hoursOf(({ from, to }) => to - from),
    nightHours: hoursOf((run) => NIGHTS.reduce((sum, night) => sum + overlap(night, run), 0)),
  };
}

/** The hourly pay that the timetable describes, where that differs from the pay as entered. */
export function payByTimetable(pay: Pay, workweek: Workweek): HourlyPay | null {
  if (pay.hourlyWage === null) return null;
  const updated = { ...pay, ...weekOf(workweek) };
  if (updated.weeklyHours < MIN_WEEKLY_HOURS || updated.weeklyHours > MAX_WEEKLY_HOURS) return null;
  const apart = (a: number, b: number): boolean => Math.abs(a - b) >= 0.01;
  const differs =
    apart(updated.weeklyHours, pay.weeklyHours) ||
    apart(updated.nightHours, pay.nightHours) ||
    // Days that were never entered differ only where they would change the pay.
    apart(contractHours(updated), contractHours(pay)) ||
    updated.daysPerWeek !== (pay.daysPerWeek ?? updated.daysPerWeek);
  return differs ? updated : null;
}
