import { useMemo } from 'react';

import { type DayFigures, figuresOn } from '@/payroll/figures';
import type { Plan } from '@/payroll/plan';
import { useReady } from '@/stores/saved';
import { type Day, dayAt } from '@/units/days';

import { useEachMinute } from './useScreenClock';

export const usePlan = (): Plan => useReady(({ plan }) => plan);

/** The start of the current minute. */
export const useMinute = (): number => useEachMinute(({ start }) => start);

export const useToday = (): Day => useEachMinute(({ today }) => today);

/** Today's 00:00. It also changes in a new time zone. */
export const useDayStart = (): number => useEachMinute(({ dayStart }) => dayStart);

/** Today's figures, worked out again only at midnight, on an edit, or in a new time zone. */
export function useFigures(): DayFigures {
  const plan = usePlan();
  const dayStart = useDayStart();
  return useMemo(() => figuresOn(plan, dayAt(dayStart)), [plan, dayStart]);
}
