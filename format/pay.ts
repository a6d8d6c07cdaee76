import * as v from 'valibot';

import { t } from '@/locales/i18n';
import type { Pay, PayType } from '@/models/stored';

import { formatHours, formatNumber, formatWon, type WonFormat } from './amounts';
import * as fields from './fields';

/** Pay as it stands in a form. The other type's text is kept, so switching loses nothing. */
export interface PayText {
  payType: PayType;
  monthlyAmount: string;
  hourlyWage: string;
  weeklyHours: string;
}

export const payFields: v.GenericSchema<PayText, Pay> = v.pipe(
  v.variant('payType', [
    v.object({
      payType: v.literal('monthly'),
      monthlyAmount: fields.wage,
      hourlyWage: v.string(),
      weeklyHours: v.string(),
    }),
    v.object({
      payType: v.literal('hourly'),
      monthlyAmount: v.string(),
      hourlyWage: fields.wage,
      weeklyHours: fields.weeklyHours,
    }),
  ]),
  v.transform((pay): Pay =>
    pay.payType === 'monthly'
      ? { monthlyAmount: pay.monthlyAmount, hourlyWage: null, weeklyHours: null }
      : { monthlyAmount: null, hourlyWage: pay.hourlyWage, weeklyHours: pay.weeklyHours },
  ),
);

export function payText(payType: PayType, pay?: Pay): PayText {
  return {
    payType,
    monthlyAmount: pay?.monthlyAmount ? formatNumber(pay.monthlyAmount) : '',
    hourlyWage: pay?.hourlyWage ? formatNumber(pay.hourlyWage) : '',
    weeklyHours: pay?.weeklyHours ? String(pay.weeklyHours) : '',
  };
}

export function formatPay(pay: Pay, won: WonFormat): string {
  return pay.monthlyAmount === null
    ? t('hourly.summary', { wage: won(pay.hourlyWage), hours: formatHours(pay.weeklyHours) })
    : won(pay.monthlyAmount);
}

/** The sum that turns an hourly wage into a month. */
export function formatConversion(
  pay: { hourlyWage: number; weeklyHours: number },
  holidayHours: number,
  won: WonFormat = formatWon,
): string {
  return t(holidayHours > 0 ? 'hourly.withHoliday' : 'hourly.withoutHoliday', {
    hours: formatHours(pay.weeklyHours),
    holiday: formatHours(holidayHours),
    wage: won(pay.hourlyWage),
  });
}
