import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

import type { Strings } from '@/locales/en';
import { i18n, t } from '@/locales/i18n';
import { type Day, midnight } from '@/units/days';

type Pattern = keyof Strings['pattern'];

export function formatInstant(instant: number, pattern: Pattern): string {
  return format(instant, t(`pattern.${pattern}`), { locale: i18n.language === 'ko' ? ko : enUS });
}

export function formatDay(day: Day, pattern: Pattern = 'date'): string {
  return formatInstant(midnight(day), pattern);
}

export function formatDayRange({ first, last }: { first: Day; last: Day }): string {
  return `${formatDay(first, 'monthDay')}–${formatDay(last, 'monthDay')}`;
}

// 5 January 1970.
const A_MONDAY = 4;

/** Monday is 0. */
export function formatWeekday(
  weekday: number,
  pattern: 'weekday' | 'shortWeekday' = 'weekday',
): string {
  return formatDay(A_MONDAY + weekday, pattern);
}
