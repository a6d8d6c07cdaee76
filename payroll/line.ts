import { type Day, midnight } from '@/units/days';

/** An amount that moves evenly from `from` at the instant `start` to `to` at the instant `end`. */
export interface Line {
  start: number;
  end: number;
  from: number;
  to: number;
}

export function lineThrough(day: Day, from: number, to: number): Line {
  return { start: midnight(day), end: midnight(day + 1), from, to };
}

export function valueAt({ start, end, from, to }: Line, instant: number): number {
  const elapsed = Math.min(Math.max((instant - start) / (end - start), 0), 1);
  return from + (to - from) * elapsed;
}
