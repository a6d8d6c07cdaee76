/** Employee Retirement Benefit Security Act, article 4; Labor Standards Act, article 18(3). */
export const QUALIFYING_WEEKLY_HOURS = 15;
export const AVERAGING_DAYS = 28;

/** Labor Standards Act, articles 50 and 55. */
export const FULL_WEEK_HOURS = 40;
export const FULL_DAY_HOURS = 8;
export const FULL_WEEK_DAYS = FULL_WEEK_HOURS / FULL_DAY_HOURS;
export const PAID_HOURS_PER_MONTH = 209;

/** Labor Standards Act, article 56, at workplaces of five or more. */
export const PREMIUM_RATE = 0.5;
export const NIGHT_HOURS = { from: 22, until: 6 } as const;

/** Labor Standards Act, article 2(1). */
export const WINDOW_MONTHS = 3;

/** Labor Standards Act, article 60: a day more for every two years after the first. */
export const ANNUAL_LEAVE = { first: 15, most: 25, yearsPerDay: 2 } as const;

/** Employee Retirement Benefit Security Act, articles 9 and 10; Labor Standards Act, article 37. */
export const PAYOUT = {
  withinDays: 14,
  lateInterestPercent: 20,
  claimYears: 3,
  irpAbove: 3_000_000,
  irpUnderAge: 55,
} as const;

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
