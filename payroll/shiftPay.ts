import { FULL_DAY_HOURS, FULL_WEEK_HOURS, PREMIUM_RATE } from '@/constants/law';
import type { HourlyPay, Workweek } from '@/models/stored';
import { type Day, instantOn, weekdayOf } from '@/units/days';
import { HOUR_MS } from '@/units/times';

import { holidayOn } from './holidays';
import { baseWage } from './hourly';
import { periodOn } from './monthPay';
import { type Plan, spanOn } from './plan';
import type { Range } from './ranges';
import { valueOf } from './sum';
import { NIGHTS, paidRuns, plannedShift } from './timetable';

interface Interval {
  start: number;
  end: number;
}

/** Time at work on one rate, in won an hour. */
export type Stint = Interval & { rate: number };

const intervalOn = (day: Day, { from, to }: Range): Interval => ({
  start: instantOn(day, from),
  end: instantOn(day, to),
});

export const durationOf = (intervals: Interval[]): number =>
  intervals.reduce((sum, { start, end }) => sum + end - start, 0);

function plannedWork(workweek: Workweek, day: Day): Interval[] {
  const shift = plannedShift(workweek, day);
  const runs = shift ? paidRuns(shift).map((run) => intervalOn(day, run)) : [];
  // A run inside the hour that daylight saving skips has no length.
  return runs.filter(({ start, end }) => start < end);
}

function workOn(plan: Plan, workweek: Workweek, day: Day): Interval[] {
  return day < plan.startDay || spanOn(plan, day).paid === 0 ? [] : plannedWork(workweek, day);
}

/** What an hour at work is worth, before any premium. */
export function hourlyRateOn(plan: Plan, workweek: Workweek, day: Day): number {
  const { entry, absence, paid } = spanOn(plan, day);
  if (entry.hourlyWage !== null && !absence) return entry.hourlyWage;
  const { first, last } = periodOn(plan, day);
  let planned = 0;
  for (let each = first; each <= last; each++) planned += durationOf(plannedWork(workweek, each));
  return planned && (paid * HOUR_MS) / planned;
}

/** How long a shift runs before its time is overtime. */
function regularTime(plan: Plan, workweek: Workweek, day: Day): number {
  const fullDay = FULL_DAY_HOURS * HOUR_MS;
  if (holidayOn(day)) return fullDay;
  let left = FULL_WEEK_HOURS * HOUR_MS;
  for (let earlier = day - weekdayOf(day); earlier < day; earlier++) {
    left -= Math.min(durationOf(workOn(plan, workweek, earlier)), fullDay);
  }
  return Math.max(Math.min(left, fullDay), 0);
}

function withPremiums(work: Interval[], pay: HourlyPay, day: Day, regular: number): Stint[] {
  const nights = NIGHTS.map((night) => intervalOn(day, night));
  const premium = valueOf(baseWage(pay)) * PREMIUM_RATE;
  return work.flatMap((run, index) => {
    const overtimeFrom = run.start + regular - durationOf(work.slice(0, index));
    const changes = [overtimeFrom, ...nights.flatMap(({ start, end }) => [start, end])];
    const inside = changes.filter((instant) => instant > run.start && instant < run.end);
    const starts = [run.start, ...new Set(inside)].sort((a, b) => a - b);
    return starts.map((start, piece) => {
      const premiums = [
        start >= overtimeFrom,
        nights.some((night) => start >= night.start && start < night.end),
        holidayOn(day) !== null,
      ].filter(Boolean).length;
      return {
        start,
        end: starts[piece + 1] ?? run.end,
        rate: pay.hourlyWage + premiums * premium,
      };
    });
  });
}

/** The shift that starts on a day, in order. Empty on a day off. */
export function stintsOn(plan: Plan, workweek: Workweek, day: Day): Stint[] {
  const work = workOn(plan, workweek, day);
  if (work.length === 0) return [];
  const { entry, absence } = spanOn(plan, day);
  if (entry.hourlyWage !== null && entry.premiumsApply && !absence) {
    return withPremiums(work, entry, day, regularTime(plan, workweek, day));
  }
  const rate = hourlyRateOn(plan, workweek, day);
  return work.map((run) => ({ ...run, rate }));
}
