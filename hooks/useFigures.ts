import { useMemo } from 'react';

import { type DayFigures, figuresOn } from '@/payroll/figures';
import type { Plan } from '@/payroll/plan';
import { useReady } from '@/stores/saved';
import { type Day, dayAt } from '@/units/days';

import { useScreenClock } from './useScreenClock';

export const usePlan = (): Plan => useReady(({ plan }) => plan);

/** The current instant, in steps of some seconds: the caller renders once a step. */
export function useNow(stepSeconds: number): number {
  return useScreenClock(({ now }) => now - (now % (stepSeconds * 1000)));
}

export const useToday = (): Day => useScreenClock(({ today }) => today);

/** Today's 00:00. It also changes in a new time zone. */
export const useDayStart = (): number => useScreenClock(({ dayStart }) => dayStart);

/** Today's figures, worked out again only at midnight, on an edit, or in a new time zone. */
export function useFigures(): DayFigures {
  const plan = usePlan();
  const dayStart = useDayStart();
  return useMemo(() => figuresOn(plan, dayAt(dayStart)), [plan, dayStart]);
}
