import * as v from 'valibot';

import * as limits from '@/constants/limits';
import type { Strings } from '@/locales/en';
import { t } from '@/locales/i18n';
import { anniversary } from '@/payroll/calendar';
import { dateOf, type Day, isCalendarDate } from '@/units/days';
import { isTimeOfDay } from '@/units/times';

import { formatNumber, formatWon } from './amounts';
import { isWronglyGrouped, type Per, readDays, readHours, readWon, statedPer, tidy } from './typed';

export type Field<Value> = v.GenericSchema<string, Value>;
export type ErrorName = keyof Strings['error'];

/** A field's error, worded when it occurs so that it is in the current language. */
export function message(key: ErrorName): () => string {
  return () =>
    t(`error.${key}`, {
      maxAmount: formatWon(limits.MAX_AMOUNT),
      minHours: limits.MIN_WEEKLY_HOURS,
      maxHours: limits.MAX_WEEKLY_HOURS,
      maxLeave: limits.MAX_LEAVE_DAYS,
      maxLeaveHours: formatNumber(limits.MAX_LEAVE_HOURS),
      maxPeriodDay: limits.MAX_PERIOD_START_DAY,
      maxPayday: limits.MAX_PAYDAY,
      earliestYear: limits.EARLIEST_YEAR,
      maxYears: limits.MAX_YEARS_AHEAD,
      maxEntries: formatNumber(limits.MAX_ENTRIES),
      maxAbsences: limits.MAX_ABSENCES,
    });
}

export const isBlank = (text: string): boolean => tidy(text) === '';

/** Any number of won. A label for another period, such as `연봉` on a month's pay, is refused. */
export function won(per: Per | null): Field<number> {
  return v.pipe(
    v.string(),
    v.check((text) => !isBlank(text), message('amountMissing')),
    v.check((text) => !Number.isNaN(readWon(text)), message('amountUnreadable')),
    v.check((text) => !isWronglyGrouped(text), message('amountCommas')),
    v.check(
      (text) => !per || (statedPer(text) ?? per) === per,
      message(`amountPer_${per ?? 'month'}`),
    ),
    v.transform(readWon),
  );
}

export function amount(per: Per | null): Field<number> {
  return v.pipe(won(per), v.maxValue(limits.MAX_AMOUNT, message('amountTooLarge')));
}

/** Holds a salary or a wage to its limits. */
export function asPay(field: Field<number>): Field<number> {
  return v.pipe(
    field,
    v.minValue(1, message('amountTooSmall')),
    v.maxValue(limits.MAX_AMOUNT, message('amountTooLarge')),
  );
}

function count(reader: (text: string) => number) {
  return (min: number, max: number, error: ErrorName): Field<number> =>
    v.pipe(
      v.string(),
      v.transform(reader),
      v.check((value) => value >= min && value <= max, message(error)),
    );
}

export const hoursBetween = count(readHours);
const daysBetween = count(readDays);

function wholeDaysUpTo(max: number, error: ErrorName): Field<number> {
  return v.pipe(daysBetween(1, max, error), v.integer(message(error)));
}

export const weeklyHours = hoursBetween(limits.MIN_WEEKLY_HOURS, limits.MAX_WEEKLY_HOURS, 'hours');
export const oneWeek = hoursBetween(0, limits.MAX_WEEKLY_HOURS, 'oneWeek');
export const leaveHours = hoursBetween(0, limits.MAX_LEAVE_HOURS, 'leaveHours');
export const leaveDays = daysBetween(0, limits.MAX_LEAVE_DAYS, 'leave');
export const daysPerWeek = wholeDaysUpTo(7, 'daysPerWeek');
export const periodStartDay = wholeDaysUpTo(limits.MAX_PERIOD_START_DAY, 'periodDay');

export const payday: Field<number> = v.pipe(
  v.string(),
  v.transform((text) => text.replace('말일', String(limits.MAX_PAYDAY))),
  wholeDaysUpTo(limits.MAX_PAYDAY, 'payday'),
);

/** A field that does not apply, so that its text neither counts nor blocks saving. */
export function ignored<Value>(value: Value): Field<Value> {
  return v.pipe(
    v.string(),
    v.transform(() => value),
  );
}

/** A field that may be left blank, which then reads as `blank`. */
export function orBlank<Value, Blank>(field: Field<Value>, blank: Blank): Field<Value | Blank> {
  return v.lazy((text) => (isBlank(String(text)) ? ignored(blank) : field));
}

export const time: Field<string> = v.pipe(v.string(), v.check(isTimeOfDay, message('time')));

export const latestDay = (today: Day): Day => anniversary(today, limits.MAX_YEARS_AHEAD);

function dateBetween(
  earliest: string,
  early: ErrorName,
  latest: Day,
  late: ErrorName,
): Field<string> {
  return v.pipe(
    v.string(),
    v.nonEmpty(message('dateMissing')),
    v.minValue(earliest, message(early)),
    v.check(isCalendarDate, message('dateUnreadable')),
    v.maxValue(dateOf(latest), message(late)),
  );
}

export function startDate(today: Day): Field<string> {
  return dateBetween(
    `${limits.EARLIEST_YEAR}-01-01`,
    'dateTooEarly',
    latestDay(today),
    'dateTooLate',
  );
}

export function effectiveDate(start: string, today: Day): Field<string> {
  return dateBetween(start, 'dateBeforeStart', latestDay(today), 'dateTooLate');
}

export function dateInService(start: string, today: Day): Field<string> {
  return dateBetween(start, 'dateBeforeStart', today, 'dateInFuture');
}

/** The field's value, or null while its text is not valid. */
export function read<Input, Value>(
  schema: v.GenericSchema<Input, Value>,
  input: Input,
): Value | null {
  const result = v.safeParse(schema, input, { abortEarly: true });
  return result.success ? result.output : null;
}

/** A form's schema, chosen by its own text: which fields apply depends on the answers. */
export function dependingOn<Text, Value>(
  choose: (text: Text) => v.GenericSchema<unknown, Value>,
): v.GenericSchema<Text, Value> {
  return v.lazy((text) => choose(text as Text)) as v.GenericSchema<Text, Value>;
}
