import { i18n, t } from '@/locales/i18n';
import { holidayOn } from '@/payroll/holidays';
import { type Plan, spanOn } from '@/payroll/plan';
import type { Phase } from '@/payroll/workday';
import type { Day } from '@/units/days';

/** The official lists are in Korean, and in the gazette's words. */
function holidayName(official: string): string {
  const names = t('holidays', { returnObjects: true });
  const known = Object.entries(names).find(([words]) => official.includes(words))?.[1];
  return known ?? (i18n.language === 'ko' ? official : t('today.holiday'));
}

function formatTimeLeft(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

export function phaseWords(plan: Plan, day: Day, { state }: Phase, minutesLeft: number): string {
  const { absence, paid } = spanOn(plan, day);
  if (state === 'off' || state === 'spread') {
    if (day < plan.startDay) return t('today.prehire');
    if (absence && paid === 0) return t(`absence.during_${absence.kind}`);
  }
  const holiday = state === 'off' && holidayOn(day);
  return holiday
    ? holidayName(holiday)
    : t(`today.${state}`, { time: formatTimeLeft(minutesLeft) });
}

export function paydayWords(daysLeft: number): string {
  return daysLeft === 0 ? t('today.paydayNow') : t('today.payday', { days: daysLeft });
}
