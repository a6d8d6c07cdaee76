import type { Workweek } from '@/models/stored';
import { type Day, midnight } from '@/units/days';
import { HOUR_MS } from '@/units/times';

import type { Line } from './line';
import { payLine, periodOn } from './monthPay';
import type { Plan } from './plan';
import { durationOf, hourlyRateOn, type Stint, stintsOn } from './shiftPay';

/** A part of the day in which today's pay follows one straight line. */
export interface Phase {
  /** `spread` is a day without work hours, whose pay runs around the clock. */
  state: 'spread' | 'off' | 'before' | 'working' | 'break' | 'done';
  pay: Line;
  /** The share of the shift's paid time that has passed, from 0 to 100. */
  percent: Line;
  /** What the state counts down to: the start of work, the end of the break, or clocking out. */
  until: number;
  /** Won an hour; null where there is no true one. */
  rate: number | null;
}

function standing(
  state: Phase['state'],
  { start, end }: Pick<Line, 'start' | 'end'>,
  { pay = 0, percent = 0, rate }: { pay?: number; percent?: number; rate: number },
): Phase {
  const level = (value: number): Line => ({ start, end, from: value, to: value });
  return { state, pay: level(pay), percent: level(percent), until: end, rate: rate || null };
}

/** A shift's phases from its start, with the rest after it up to the instant `next`. */
function shiftPhases(stints: Stint[], plainRate: number, next: number): Phase[] {
  const clockOut = stints.at(-1)!.end;
  const phases: Phase[] = [];
  let pay = 0;
  let percent = 0;
  for (const [index, { start, end, rate }] of stints.entries()) {
    const reached = {
      pay: pay + (rate * (end - start)) / HOUR_MS,
      percent: percent + (100 * (end - start)) / durationOf(stints),
    };
    phases.push({
      state: 'working',
      pay: { start, end, from: pay, to: reached.pay },
      percent: { start, end, from: percent, to: reached.percent },
      until: clockOut,
      rate,
    });
    ({ pay, percent } = reached);
    const rest = { start: end, end: stints[index + 1]?.start ?? next };
    const state = end === clockOut ? 'done' : 'break';
    if (rest.start < rest.end) phases.push(standing(state, rest, { ...reached, rate: plainRate }));
  }
  return phases;
}

/** In order. Together they cover the day, and a shift across midnight reaches beyond it. */
export function phasesOn(plan: Plan, workweek: Workweek | null, day: Day): Phase[] {
  const [start, end] = [midnight(day), midnight(day + 1)];
  if (!workweek) {
    const { from, to } = payLine(periodOn(plan, day), day);
    const upTo = (value: number): Line => ({ start, end, from: 0, to: value });
    return [{ state: 'spread', pay: upTo(to - from), percent: upTo(100), until: end, rate: null }];
  }

  const lastNight = stintsOn(plan, workweek, day - 1);
  const today = stintsOn(plan, workweek, day);
  const rate = hourlyRateOn(plan, workweek, day);
  const clockIn = today[0]?.start ?? end;
  return [
    ...(lastNight.some((stint) => stint.end > start)
      ? shiftPhases(lastNight, hourlyRateOn(plan, workweek, day - 1), clockIn)
      : [standing(today.length > 0 ? 'before' : 'off', { start, end: clockIn }, { rate })]),
    ...(today.length > 0 ? shiftPhases(today, rate, end) : []),
  ];
}

export function phaseAt(phases: Phase[], instant: number): Phase {
  return phases.find(({ pay }) => instant < pay.end) ?? phases.at(-1)!;
}
