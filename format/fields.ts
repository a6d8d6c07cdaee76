import * as v from 'valibot';

import * as limits from '@/constants/limits';
import type { Strings } from '@/locales/en';
import { t } from '@/locales/i18n';
import { isCalendarDate } from '@/models/stored';
import { dateOf, type Day, dayFromParts, partsOf } from '@/units/days';

import { formatNumber, formatWon } from './amounts';
import { hasStrayComma, readDecimal, readWon, tidy } from './typed';

export type Field<Value> = v.GenericSchema<string, Value>;

/** A field's error, worded when it occurs so that it is in the current language. */
export function message(key: keyof Strings['error']): () => string {
  return () =>
    t(`error.${key}`, {
      maxAmount: formatWon(limits.MAX_AMOUNT),
      minHours: limits.MIN_WEEKLY_HOURS,
      maxHours: limits.MAX_WEEKLY_HOURS,
      maxLeave: limits.MAX_LEAVE_DAYS,
      maxPeriodDay: limits.MAX_PERIOD_START_DAY,
      earliestYear: limits.EARLIEST_YEAR,
      maxYears: limits.MAX_YEARS_AHEAD,
      maxEntries: formatNumber(limits.MAX_ENTRIES),
    });
}

const isBlank = (text: string): boolean => tidy(text) === '';

export const amount: Field<number> = v.pipe(
  v.string(),
  v.check((text) => !isBlank(text), message('amountMissing')),
  v.check((text) => !Number.isNaN(readWon(text)), message('amountUnreadable')),
  v.check((text) => !hasStrayComma(text), message('amountCommas')),
  v.transform(readWon),
  v.maxValue(limits.MAX_AMOUNT, message('amountTooLarge')),
);

export const wage: Field<number> = v.pipe(amount, v.minValue(1, message('amountTooSmall')));

function decimalBetween(min: number, max: number, error: () => string): Field<number> {
  return v.pipe(
    v.string(),
    v.transform(readDecimal),
    v.check((value) => value >= min && value <= max, error),
  );
}

export const weeklyHours = decimalBetween(
  limits.MIN_WEEKLY_HOURS,
  limits.MAX_WEEKLY_HOURS,
  message('hours'),
);

export const leaveDays = decimalBetween(0, limits.MAX_LEAVE_DAYS, message('leave'));

export const periodStartDay: Field<number> = v.pipe(
  decimalBetween(1, limits.MAX_PERIOD_START_DAY, message('periodDay')),
  v.integer(message('periodDay')),
);

/** A field that may be left blank, which then reads as `blank`. */
export function orBlank<Value, Blank>(field: Field<Value>, blank: Blank): Field<Value | Blank> {
  const empty = v.pipe(
    v.string(),
    v.transform(() => blank),
  );
  return v.lazy((text) => (isBlank(String(text)) ? empty : field));
}

const date: Field<string> = v.pipe(
  v.string(),
  v.nonEmpty(message('dateMissing')),
  v.check(isCalendarDate, message('dateUnreadable')),
);

export function startDate(today: Day): Field<string> {
  const { year, month, date: dayOfMonth } = partsOf(today);
  const latest = dateOf(dayFromParts(year + limits.MAX_YEARS_AHEAD, month, dayOfMonth));
  return v.pipe(
    date,
    v.minValue(`${limits.EARLIEST_YEAR}-01-01`, message('dateTooEarly')),
    v.maxValue(latest, message('dateTooLate')),
  );
}

export function effectiveDate(start: string, today: Day): Field<string> {
  return v.pipe(startDate(today), v.minValue(start, message('dateBeforeStart')));
}

export function dateInService(start: string, today: Day): Field<string> {
  return v.pipe(
    date,
    v.minValue(start, message('dateBeforeStart')),
    v.maxValue(dateOf(today), message('dateInFuture')),
  );
}

/** The field's value, or null while its text is not valid. */
export function read<Input, Value>(
  schema: v.GenericSchema<Input, Value>,
  input: Input,
): Value | null {
  const result = v.safeParse(schema, input);
  return result.success ? result.output : null;
}
