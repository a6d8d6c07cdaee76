import { t } from '@/locales/i18n';
import type { Growth } from '@/models/stored';
import type { Period } from '@/payroll/monthPay';
import { partsOf } from '@/units/days';

import { formatDifference, type WonFormat } from './amounts';
import { formatDay, formatDayRange } from './dates';

function finishedWords(finished: Period, won: WonFormat): string {
  if (finished.total === 0) return t('sinceCheck.newPeriod');
  const isCalendarMonth = partsOf(finished.first).date === 1;
  const period = isCalendarMonth ? formatDay(finished.first, 'month') : formatDayRange(finished);
  return t('sinceCheck.rollover', { period, amount: won(finished.total) });
}

/** What is worth telling, a line each; empty when nothing is. */
export function growthLines(growth: Growth, finished: Period, won: WonFormat): string[] {
  const grown = (['pay', 'severance'] as const)
    .filter((part) => growth[part] >= 1 && !growth[part === 'pay' ? 'rolledOver' : 'unlocked'])
    .map((part) => t(`sinceCheck.${part}`, { amount: formatDifference(growth[part], won) }));
  return [
    growth.rolledOver && finishedWords(finished, won),
    growth.unlocked && t('sinceCheck.unlocked'),
    grown.length > 0 && t('sinceCheck.grown', { amounts: grown.join(' · ') }),
  ].filter((line) => line !== false);
}
