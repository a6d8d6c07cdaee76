/** Employee Retirement Benefit Security Act, article 4; Labor Standards Act, article 18(3). */
export const QUALIFYING_WEEKLY_HOURS = 15;

/** Labor Standards Act, articles 50 and 55. */
export const FULL_WEEK_HOURS = 40;
export const FULL_DAY_HOURS = 8;
export const PAID_HOURS_PER_MONTH = 209;

/** Employee Retirement Benefit Security Act, article 8: 30 days' wage for each 365 of service. */
export const WAGE_DAYS_PER_YEAR = 30;
export const DAYS_PER_YEAR = 365;

/** Minimum Wage Act, article 10. The figures from 2025 on are from secondary sources. */
export const MINIMUM_WAGE: Readonly<Record<number, number>> = {
  2024: 9_860,
  2025: 10_030,
  2026: 10_320,
  2027: 10_700,
};

/** Each rate applies to the part of a quantity between the previous ceiling and its own. */
export type Bands = readonly (readonly [ceiling: number, rate: number])[];

/** Income Tax Act, articles 48 (deductions) and 55 (rates). */
export const RETIREMENT_TAX = {
  year: 2026,
  serviceDeduction: [
    [5, 1_000_000],
    [10, 2_000_000],
    [20, 2_500_000],
    [Infinity, 3_000_000],
  ],
  convertedPayDeduction: [
    [8_000_000, 1],
    [70_000_000, 0.6],
    [100_000_000, 0.55],
    [300_000_000, 0.45],
    [Infinity, 0.35],
  ],
  rates: [
    [14_000_000, 0.06],
    [50_000_000, 0.15],
    [88_000_000, 0.24],
    [150_000_000, 0.35],
    [300_000_000, 0.38],
    [500_000_000, 0.4],
    [1_000_000_000, 0.42],
    [Infinity, 0.45],
  ],
  smallestCollected: 1_000,
  localShare: 0.1,
} as const;
