import { DAY_MINUTES, minutesOf } from '@/units/times';

export interface Shift {
  start: string;
  end: string;
  breakStart: string | null;
  breakEnd: string | null;
}

/** From the midnight before the shift. Without a break, the break is empty and at the end. */
export function shiftMinutes(shift: Shift): Record<keyof Shift, number> {
  const start = minutesOf(shift.start);
  const afterStart = (time: string): number =>
    minutesOf(time) + (minutesOf(time) > start ? 0 : DAY_MINUTES);
  return {
    start,
    breakStart: afterStart(shift.breakStart ?? shift.end),
    breakEnd: afterStart(shift.breakEnd ?? shift.end),
    end: afterStart(shift.end),
  };
}

export function breakFits(shift: Shift): boolean {
  if (shift.breakStart === null && shift.breakEnd === null) return true;
  const { breakStart, breakEnd, end } = shiftMinutes(shift);
  return breakStart < breakEnd && breakEnd < end;
}

/** The first weekday whose shift runs into the next day's, or -1. */
export function overrunningDay(days: (Shift | null)[]): number {
  return days.findIndex((shift, weekday) => {
    const next = days[(weekday + 1) % days.length];
    return shift && next && shiftMinutes(shift).end > DAY_MINUTES + minutesOf(next.start);
  });
}
