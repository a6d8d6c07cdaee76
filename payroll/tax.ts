import { type Bands, RETIREMENT_TAX } from '@/constants/law';
import { dayAt } from '@/units/days';
import { cut } from '@/units/rounding';

import type { Accrual } from './accrual';
import { anniversary, wholeYearsBetween } from './calendar';
import { valueAt } from './line';

export interface RetirementTax {
  years: number;
  incomeTax: number;
  localTax: number;
  total: number;
}

function acrossBands(bands: Bands, quantity: number): number {
  let floor = 0;
  let sum = 0;
  for (const [ceiling, rate] of bands) {
    sum += Math.max(Math.min(quantity, ceiling) - floor, 0) * rate;
    floor = ceiling;
  }
  return sum;
}

export function retirementTax(payout: number, years: number): RetirementTax {
  const table = RETIREMENT_TAX;
  const converted = (Math.max(payout - acrossBands(table.serviceDeduction, years), 0) * 12) / years;
  const base = cut(converted - acrossBands(table.convertedPayDeduction, converted));
  const assessed = cut((acrossBands(table.rates, base) * years) / 12, 10);
  const incomeTax = assessed < table.smallestCollected ? 0 : assessed;
  const localTax = cut(incomeTax * table.localShare, 10);
  return { years, incomeTax, localTax, total: incomeTax + localTax };
}

/** The tax on taking the whole accrual now. Any part of a year counts as a year. */
export function taxAt(accrual: Accrual, instant: number): RetirementTax {
  const { start, from: countedDays } = accrual.serviceDays;
  const today = dayAt(start);
  const origin = today - countedDays;
  const wholeYears = wholeYearsBetween(origin, today);
  const onAnniversary = anniversary(origin, wholeYears) === today && instant <= start;
  return retirementTax(
    valueAt(accrual.amount, instant),
    Math.max(wholeYears + (onAnniversary ? 0 : 1), 1),
  );
}
