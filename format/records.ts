import { t } from '@/locales/i18n';
import { reachesFifteenHours } from '@/payroll/hourly';
import type { ListedRecord } from '@/payroll/records';
import { monthlyAmount } from '@/payroll/wage';
import { dayOf } from '@/units/days';

import type { WonFormat } from './amounts';
import { formatDay } from './dates';
import { formatPay } from './pay';

export function recordWords(
  { record, timing, first }: ListedRecord,
  won: WonFormat,
): { title: string; caption: string | null; tags: string[] } {
  const tags: string[] = timing === 'past' ? [] : [t(`history.${timing}`)];
  if ('kind' in record) {
    const { kind, lastDate, monthlyPay } = record;
    const until = lastDate
      ? t('absence.until', { date: formatDay(dayOf(lastDate)) })
      : t('absence.open');
    const pay =
      monthlyPay > 0 ? t('absence.paid', { amount: won(monthlyPay) }) : t('absence.unpaid');
    return { title: t(`absence.${kind}`), caption: `${until} · ${pay}`, tags };
  }
  if (first) tags.push(t('history.first'));
  if (!reachesFifteenHours(record)) tags.push(t('history.underHours'));
  const caption = record.hourlyWage === null ? null : formatPay(record, won);
  return { title: won(monthlyAmount(record)), caption, tags };
}
