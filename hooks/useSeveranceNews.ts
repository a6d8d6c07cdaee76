import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { stepWords } from '@/format/severance';
import type { DayFigures } from '@/payroll/figures';
import { spanOn } from '@/payroll/plan';
import { stepBetween } from '@/payroll/steps';
import { useReady } from '@/stores/saved';
import { dayOf } from '@/units/days';

import { usePlan } from './useFigures';

/** What needs a word today: an absence, a step at midnight, or a fall since the last check. */
export function useSeveranceNews({ day }: DayFigures): string[] {
  const { t } = useTranslation();
  const plan = usePlan();
  const fellSince = useReady(({ data }) => data.checkLog?.growth?.fellSince);
  const step = useMemo(
    () => stepBetween(plan, fellSince ? dayOf(fellSince) : day - 1, day),
    [plan, fellSince, day],
  );
  const { absence, eligible } = spanOn(plan, day);
  return [
    ...(absence
      ? [
          t(eligible ? 'absence.stillGrowing' : 'absence.plain', {
            during: t(`absence.during_${absence.kind}`),
          }),
        ]
      : []),
    ...(step ? [stepWords(step)] : []),
  ];
}
