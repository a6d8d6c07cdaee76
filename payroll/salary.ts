export type SalaryUnit = 'month' | 'year';

export interface Salary {
  amount: number;
  per: SalaryUnit;
}

export const MAN = 10_000;
const UNLIKELY_MONTHLY = 20_000_000;
const PART_TIME_UNDER = 2_000_000;

export function monthlyOf({ amount, per }: Salary): number {
  return per === 'year' ? Math.floor(amount / 12) : amount;
}

export function restated(salary: Salary, per: SalaryUnit): Salary {
  return { amount: monthlyOf(salary) * (per === 'year' ? 12 : 1), per };
}

/** What an unlikely salary probably means: a year's, or a count of 만. */
export function likelyMeant(typed: Salary): Salary | null {
  const amount = monthlyOf(typed) < MAN ? typed.amount * MAN : typed.amount;
  const per = amount >= UNLIKELY_MONTHLY ? 'year' : typed.per;
  return amount === typed.amount && per === typed.per ? null : { amount, per };
}

export const mayBeUnderFifteenHours = (monthly: number): boolean => monthly < PART_TIME_UNDER;
