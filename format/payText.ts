import * as v from 'valibot';

import {
  type HourlyPay,
  type MonthlyPay,
  type Pay,
  type PayType,
  payTypeOf,
} from '@/models/stored';
import { premiumsMatter } from '@/payroll/hourly';
import { mayBeUnderFifteenHours, monthlyOf, type Salary, type SalaryUnit } from '@/payroll/salary';

import { formatNumber } from './amounts';
import * as fields from './fields';
import { readHours, readWon } from './typed';

/** Pay as it stands in a form. The other type's text is kept, so switching loses nothing. */
export interface PayText {
  payType: PayType;
  salary: string;
  salaryPer: SalaryUnit;
  fixedOvertime: string;
  underFifteenHours: boolean;
  hourlyWage: string;
  weeklyHours: string;
  /** Four weeks' hours, whose mean fills in `weeklyHours`. */
  weeks: string[];
  daysPerWeek: string;
  nightHours: string;
  premiumsApply: boolean | null;
  holidayPayIncluded: boolean;
}

export const amountText = (amount?: number | null): string =>
  typeof amount === 'number' ? formatNumber(amount) : '';

/** Every digit is kept, so that a field left alone reads back as the stored value. */
export const countText = (count?: number | null): string => (count ? String(count) : '');

export function payText(pay?: Pay): PayText {
  const terms: Partial<Omit<MonthlyPay, keyof Pay> & Omit<HourlyPay, keyof Pay>> = pay ?? {};
  return {
    payType: pay ? payTypeOf(pay) : 'monthly',
    salary: amountText(pay?.monthlyAmount),
    salaryPer: 'month',
    fixedOvertime: amountText(terms.fixedOvertime),
    underFifteenHours: terms.underFifteenHours ?? false,
    hourlyWage: amountText(pay?.hourlyWage),
    weeklyHours: countText(pay?.weeklyHours),
    weeks: ['', '', '', ''],
    daysPerWeek: countText(terms.daysPerWeek),
    nightHours: countText(terms.nightHours),
    premiumsApply: terms.premiumsApply ?? null,
    holidayPayIncluded: terms.holidayPayIncluded ?? false,
  };
}

export function typedSalary({
  salary,
  salaryPer: per,
}: Pick<PayText, 'salary' | 'salaryPer'>): Salary | null {
  const amount = fields.read(fields.won(per), salary);
  return amount === null ? null : { amount, per };
}

/** No pay, or no hours: what people try when they mean an absence. */
export function isZeroPay({ payType, salary, hourlyWage, weeklyHours }: PayText): boolean {
  return payType === 'monthly'
    ? readWon(salary) === 0
    : readWon(hourlyWage) === 0 || readHours(weeklyHours) === 0;
}

export function fixedOvertimeWithin(monthly: number): fields.Field<number> {
  return v.pipe(fields.amount('month'), v.ltValue(monthly, fields.message('fixedOvertime')));
}

function monthlyFields(text: PayText): v.GenericSchema<unknown, MonthlyPay> {
  const per = text.salaryPer;
  const salary = fields.asPay(
    v.pipe(
      fields.won(per),
      v.transform((amount) => monthlyOf({ amount, per })),
    ),
  );
  const overtime = fixedOvertimeWithin(fields.read(salary, text.salary) ?? Infinity);
  return v.pipe(
    v.object({ salary, fixedOvertime: fields.orBlank(overtime, null) }),
    v.transform(({ salary: monthlyAmount, fixedOvertime }) => ({
      monthlyAmount,
      hourlyWage: null,
      weeklyHours: null,
      fixedOvertime,
      underFifteenHours: text.underFifteenHours && mayBeUnderFifteenHours(monthlyAmount),
    })),
  );
}

export function asksAboutPremiums(text: PayText): boolean {
  return premiumsMatter({
    weeklyHours: fields.read(fields.weeklyHours, text.weeklyHours) ?? 0,
    daysPerWeek: fields.read(fields.orBlank(fields.daysPerWeek, null), text.daysPerWeek),
    nightHours: fields.read(fields.orBlank(fields.oneWeek, 0), text.nightHours) ?? 0,
  });
}

function hourlyFields(text: PayText): v.GenericSchema<unknown, HourlyPay> {
  const hours = fields.read(fields.weeklyHours, text.weeklyHours);
  const enoughDays = v.pipe(
    fields.daysPerWeek,
    v.check((days) => days * 24 >= (hours ?? 0), fields.message('tooFewDays')),
  );
  return v.pipe(
    v.object({
      hourlyWage: fields.asPay(fields.won('hour')),
      weeklyHours: fields.weeklyHours,
      weeks: v.array(text.weeks.every(fields.isBlank) ? v.string() : fields.oneWeek),
      daysPerWeek: fields.orBlank(enoughDays, null),
      nightHours: fields.orBlank(fields.hoursBetween(0, hours ?? Infinity, 'nightHours'), 0),
      premiumsApply: asksAboutPremiums(text)
        ? v.boolean(fields.message('premiums'))
        : v.nullable(v.boolean()),
      holidayPayIncluded: v.boolean(),
    }),
    v.transform(({ weeks, ...pay }) => ({ monthlyAmount: null, ...pay })),
  );
}

export const payFields = fields.dependingOn<PayText, Pay>((text) =>
  text.payType === 'monthly' ? monthlyFields(text) : hourlyFields(text),
);

/** Null until all four weeks are there. */
export function meanOfWeeks(weeks: string[]): number | null {
  const sum = weeks.reduce((sofar, week) => sofar + (fields.read(fields.oneWeek, week) ?? NaN), 0);
  return Number.isNaN(sum) ? null : Number((sum / weeks.length).toFixed(4));
}
