import { DAYS_PER_YEAR, WAGE_DAYS_PER_YEAR } from '@/constants/law';
import type { Day } from '@/units/days';
import { denoise } from '@/units/rounding';

import { type AverageWage, averageWageOn } from './averageWage';
import { type Contributions, contributionsOn, dcStart } from './contributions';
import { type Line, lineThrough } from './line';
import { countedBetween, type Plan, spanOn } from './plan';
import { type Operand, over, times, valueOf } from './sum';
import { dailyOrdinaryWage, lacksOrdinaryAnswer } from './wage';

export interface OrdinaryBasis {
  dailyWage: Operand;
  amount: Line;
  /** An answer is missing, which could only lower it. */
  upTo: boolean;
  /** The entry that it is worked out on. */
  entryId: string;
}

/** The severance built up through one day, whether or not it is owed yet. */
export interface Accrual {
  amount: Line;
  serviceDays: Line;
  daily: number;
  /** Null for a DC pension that covers the whole service. */
  wage: AverageWage | null;
  /** Counted days before a DC pension was joined, which are paid on the average wage. */
  daysBeforeDc: number;
  contributions: Contributions | null;
  /** Present when the ordinary wage is the higher one. */
  ordinary: OrdinaryBasis | null;
}

interface Options {
  /** The job ended at this day's 00:00, so the day adds nothing. */
  ended?: boolean;
  payslips?: number | null;
}

export function severanceFor(dailyWage: Operand, serviceDays: Operand): Operand {
  return over(times(dailyWage, WAGE_DAYS_PER_YEAR, serviceDays), DAYS_PER_YEAR);
}

export function accrualOn(plan: Plan, day: Day, { ended, payslips = null }: Options = {}): Accrual {
  const { entry, counts } = spanOn(plan, day);
  const counted = countedBetween(plan, plan.serviceStart, day).days;
  const addedToday = counts && !ended ? 1 : 0;
  const serviceDays = lineThrough(day, counted, counted + addedToday);
  const rising = (from: number, daily: number): { amount: Line; daily: number } => ({
    amount: { ...serviceDays, from, to: from + daily * addedToday },
    daily,
  });

  const joined = dcStart(plan);
  if (joined !== null && joined <= day) {
    const contributions = contributionsOn(plan, joined, day);
    const daysBeforeDc = countedBetween(plan, plan.serviceStart, joined).days;
    const wage = daysBeforeDc > 0 ? averageWageOn(plan, day, payslips) : null;
    const earlier = valueOf(severanceFor(wage?.daily ?? 0, daysBeforeDc));
    const total = rising(earlier + contributions.total, contributions.daily);
    return { ...total, serviceDays, wage, daysBeforeDc, contributions, ordinary: null };
  }

  const paidAt = (dailyWage: Operand): { amount: Line; daily: number } =>
    rising(valueOf(severanceFor(dailyWage, counted)), valueOf(severanceFor(dailyWage, 1)));
  const wage = averageWageOn(plan, day, payslips);
  const dailyWage = dailyOrdinaryWage(entry, plan.advanced);
  const upTo = lacksOrdinaryAnswer(entry, plan.advanced);
  return {
    ...paidAt(wage.daily),
    serviceDays,
    wage,
    daysBeforeDc: 0,
    contributions: null,
    ordinary:
      denoise(valueOf(dailyWage) - valueOf(wage.daily)) > 0
        ? { dailyWage, amount: paidAt(dailyWage).amount, upTo, entryId: entry.id }
        : null,
  };
}
