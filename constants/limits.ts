import { FULL_DAY_HOURS } from './law';

export const MAX_AMOUNT = 1_000_000_000;
export const MIN_WEEKLY_HOURS = 1;
export const MAX_WEEKLY_HOURS = 80;
export const MAX_LEAVE_DAYS = 365;
export const MAX_LEAVE_HOURS = MAX_LEAVE_DAYS * FULL_DAY_HOURS;
export const MAX_PERIOD_START_DAY = 28;
export const EARLIEST_YEAR = 1950;
export const MAX_YEARS_AHEAD = 10;
export const MAX_ENTRIES = 1_000;
export const MAX_ABSENCES = 100;
export const MAX_PAYDAY = 31;
export const MAX_BACKUP_MB = 5;
