export const MAX_AMOUNT = 1_000_000_000;
export const MIN_WEEKLY_HOURS = 1;
export const MAX_WEEKLY_HOURS = 80;
export const MAX_LEAVE_DAYS = 365;
export const MAX_PERIOD_START_DAY = 28;
export const EARLIEST_YEAR = 1950;
export const MAX_YEARS_AHEAD = 10;
export const MAX_ENTRIES = 1_000;
