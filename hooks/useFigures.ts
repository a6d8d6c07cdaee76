import { useMemo } from 'react';

import { type DayFigures, figuresOn } from '@/payroll/figures';
import { useClock } from '@/stores/clock';
import { useReady } from '@/stores/saved';
import { type Day, dayAt, midnight } from '@/units/days';

/** The current instant, in steps of some seconds: the caller renders once a step. */
export function useNow(stepSeconds: number): number {
  return useClock(({ now }) => now - (now % (stepSeconds * 1000)));
}

export function useToday(): Day {
  return useClock(({ now }) => dayAt(now));
}

/** Today's figures, worked out again only at midnight, on an edit, or in a new time zone. */
export function useFigures(): DayFigures {
  const plan = useReady((ready) => ready.plan);
  const dayStart = useClock(({ now }) => midnight(dayAt(now)));
  return useMemo(() => figuresOn(plan, dayAt(dayStart)), [plan, dayStart]);
}
