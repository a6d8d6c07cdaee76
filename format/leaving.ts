import { t } from '@/locales/i18n';
import { keptRanges } from '@/payroll/averageWage';
import { firstPaidDay } from '@/payroll/leaving';
import { countedBetween, type Plan, planEndingOn } from '@/payroll/plan';
import type { Day } from '@/units/days';

import { formatDay } from './dates';
import { latestDay } from './fields';

export function nothingOwedWords(plan: Plan, lastDay: Day, today: Day): string {
  const end = lastDay + 1;
  const paused =
    countedBetween(planEndingOn(plan, lastDay), plan.startDay, end).days < end - plan.startDay;
  const first = firstPaidDay(plan, lastDay, latestDay(today));
  return [
    t(paused ? 'leaving.tooFewHours' : 'leaving.tooShort'),
    first === null ? t('leaving.never') : t('leaving.owedFrom', { date: formatDay(first) }),
  ].join(' ');
}

/** The days whose pay makes the average wage. */
export function payslipDates(plan: Plan, lastDay: Day): string {
  return keptRanges(plan, lastDay + 1)
    .map(({ from, to }) => `${formatDay(from)}–${formatDay(to - 1)}`)
    .join(', ');
}
