import { t } from '@/locales/i18n';
import type { Absence, Pay } from '@/models/stored';
import type { Salary } from '@/payroll/salary';

import { formatHours, formatRoundWon, type WonFormat } from './amounts';

export function formatPay(pay: Pay, won: WonFormat): string {
  return pay.monthlyAmount === null
    ? t('hourly.summary', { wage: won(pay.hourlyWage), hours: formatHours(pay.weeklyHours) })
    : won(pay.monthlyAmount);
}

/** The line under month pay. */
export function payNote(absence: Absence | null): string {
  if (!absence) return t('pay.spread');
  return t(absence.monthlyPay > 0 ? 'absence.paidNote' : 'absence.unpaidNote', {
    during: t(`absence.during_${absence.kind}`),
  });
}

export function formatSalary({ amount, per }: Salary): string {
  return t(`salary.${per}Amount`, { amount: formatRoundWon(amount) });
}
