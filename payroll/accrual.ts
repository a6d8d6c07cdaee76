import { DAYS_PER_YEAR, WAGE_DAYS_PER_YEAR } from '@/constants/law';
import type { Day } from '@/units/days';
import { denoise } from '@/units/rounding';

import { type AverageWage, averageWageOn } from './averageWage';
import { type Contributions, contributionsOn } from './contributions';
import { type Line, lineThrough } from './line';
import { countedBetween, type Plan, spanOn } from './plan';
import { dailyOrdinaryWage } from './wage';

/** The severance built up through one day, whether or not it is owed yet. */
export type Accrual = {
  amount: Line;
  serviceDays: Line;
  daily: number;
} & (
  | {
      basis: 'averageWage';
      wage: AverageWage;
      /** Present when the ordinary wage is the higher one. */
      ordinary: { dailyWage: number; amount: Line } | null;
    }
  | { basis: 'contributions'; contributions: Contributions }
);

const perServiceDay = (dailyWage: number): number =>
  (dailyWage * WAGE_DAYS_PER_YEAR) / DAYS_PER_YEAR;

export function accrualOn(plan: Plan, day: Day): Accrual {
  const { entry, perDay } = spanOn(plan, day);
  const counted = countedBetween(plan, plan.serviceStart, day).days;
  const serviceDays = lineThrough(day, counted, counted + perDay.days);

  if (plan.advanced.pensionType === 'DC') {
    const contributions = contributionsOn(plan, day);
    const { total, daily } = contributions;
    const amount = { ...serviceDays, from: total, to: total + daily * perDay.days };
    return { basis: 'contributions', amount, serviceDays, daily, contributions };
  }

  const severanceOn = (dailyWage: number): Line => ({
    ...serviceDays,
    from: perServiceDay(dailyWage) * serviceDays.from,
    to: perServiceDay(dailyWage) * serviceDays.to,
  });
  const wage = averageWageOn(plan, day);
  const dailyWage = dailyOrdinaryWage(entry, plan.advanced);
  return {
    basis: 'averageWage',
    amount: severanceOn(wage.daily),
    serviceDays,
    daily: perServiceDay(wage.daily),
    wage,
    ordinary:
      denoise(dailyWage) > denoise(wage.daily)
        ? { dailyWage, amount: severanceOn(dailyWage) }
        : null,
  };
}
