import { useMemo } from 'react';

import { phaseWords } from '@/format/workday';
import { nextPayday } from '@/payroll/holidays';
import { type Phase, phaseAt, phasesOn } from '@/payroll/workday';
import { useReady } from '@/stores/saved';
import { dayAt } from '@/units/days';

import { useDayStart, usePlan, useToday } from './useFigures';
import { useEachMinute } from './useScreenClock';

export function usePhases(): Phase[] {
  const plan = usePlan();
  const workweek = useReady(({ data }) => data.profile.workweek);
  const dayStart = useDayStart();
  return useMemo(() => phasesOn(plan, workweek, dayAt(dayStart)), [plan, workweek, dayStart]);
}

/** Renders its caller only when work starts, pauses, ends or changes its rate. */
export function usePhase(): Phase {
  const phases = usePhases();
  return useEachMinute(({ start }) => phaseAt(phases, start));
}

export function usePhaseWords(phase: Phase): string {
  // Rounded up, so that it never reads 0:00 with time still to go.
  const minutesLeft = useEachMinute(({ start }) => Math.ceil((phase.until - start) / 60_000));
  return phaseWords(usePlan(), useToday(), phase, minutesLeft);
}

export function useDaysToPayday(): number | null {
  const today = useToday();
  const payday = useReady(({ data }) => data.profile.payday);
  return payday ? nextPayday(payday, today) - today : null;
}
