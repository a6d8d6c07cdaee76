import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import {
  MAX_AMOUNT,
  MAX_LEAVE_DAYS,
  MAX_PERIOD_START_DAY,
  MAX_WEEKLY_HOURS,
  MIN_WEEKLY_HOURS,
} from '@/constants/limits';

export const FORMAT_VERSION = 1;

export const isCalendarDate = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

const date = v.pipe(v.string(), v.check(isCalendarDate));
const instant = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
const won = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_AMOUNT));
const wage = v.pipe(won, v.minValue(1));
const unset = v.nullish(v.null(), null);

export const THEME_CHOICES = ['auto', 'passbook', 'deskclock', 'flip'] as const;
export const PAY_TYPES = ['monthly', 'hourly'] as const;
export const PENSION_TYPES = ['severance', 'DB', 'DC'] as const;

const profile = v.object({
  id: v.string(),
  payType: v.picklist(PAY_TYPES),
  startDate: date,
  periodStartDay: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_PERIOD_START_DAY)),
  theme: v.picklist(THEME_CHOICES),
  notifyMilestones: v.boolean(),
  createdAt: instant,
  hideAmounts: v.optional(v.boolean(), false),
});

const entryBase = { id: v.string(), effectiveDate: date, createdAt: instant };
const salaryEntry = v.union([
  v.object({ ...entryBase, monthlyAmount: wage, hourlyWage: unset, weeklyHours: unset }),
  v.object({
    ...entryBase,
    monthlyAmount: unset,
    hourlyWage: wage,
    weeklyHours: v.pipe(v.number(), v.minValue(MIN_WEEKLY_HOURS), v.maxValue(MAX_WEEKLY_HOURS)),
  }),
]);

const advancedSettings = v.object({
  annualBonus: v.nullable(won, 0),
  monthlyFixedAllowance: v.nullable(won, 0),
  monthlyOvertime: v.nullable(won, 0),
  unusedLeaveDays: v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_LEAVE_DAYS)), 0),
  pensionType: v.picklist(PENSION_TYPES),
  dcBalance: v.nullish(won, null),
  dcBalanceDate: v.nullish(date, null),
  interimSettlementDate: v.nullish(date, null),
  showTaxEstimate: v.boolean(),
});

const milestone = v.object({
  id: v.string(),
  kind: v.picklist(['anniversary', 'amount']),
  threshold: v.nullish(v.number(), null),
  reachedAt: instant,
  celebrated: v.boolean(),
  /** Passed by an edit or before onboarding, so never shown. */
  silent: v.optional(v.boolean(), false),
});

const checkLog = v.object({
  lastOpenedAt: instant,
  lastMonthPay: v.number(),
  lastSeverance: v.nullable(v.number(), 0),
});

const consent = v.object({
  collection: v.boolean(),
  overseasTransfer: v.boolean(),
  decidedAt: instant,
  anonymousId: v.nullable(v.string()),
  /** Which notice was answered: a changed notice needs new consent. */
  noticeVersion: v.nullish(v.string(), null),
});

/** One schema per storage key. */
export const STORED_SCHEMAS = {
  profile,
  salaryEntries: v.pipe(v.array(salaryEntry), v.minLength(1)),
  advancedSettings,
  milestones: v.array(milestone),
  checkLog: v.nullable(checkLog),
  consent: v.nullable(consent),
};

export type StoredKey = keyof typeof STORED_SCHEMAS;
export type SavedData = { [Key in StoredKey]: v.InferOutput<(typeof STORED_SCHEMAS)[Key]> };
export type Profile = v.InferOutput<typeof profile>;
export type SalaryEntry = v.InferOutput<typeof salaryEntry>;
export type AdvancedSettings = v.InferOutput<typeof advancedSettings>;
export type Milestone = v.InferOutput<typeof milestone>;
export type CheckLog = v.InferOutput<typeof checkLog>;
export type Consent = v.InferOutput<typeof consent>;
export type ConsentBoxes = Pick<Consent, 'collection' | 'overseasTransfer'>;
export type ThemeChoice = Profile['theme'];
export type PayType = Profile['payType'];

export type Pay =
  | { monthlyAmount: number; hourlyWage: null; weeklyHours: null }
  | { monthlyAmount: null; hourlyWage: number; weeklyHours: number };

/** What stands in for each optional key that is absent or unreadable. */
export const DEFAULTS: Omit<SavedData, 'profile' | 'salaryEntries'> = {
  advancedSettings: {
    annualBonus: 0,
    monthlyFixedAllowance: 0,
    monthlyOvertime: 0,
    unusedLeaveDays: 0,
    pensionType: 'severance',
    dcBalance: null,
    dcBalanceDate: null,
    interimSettlementDate: null,
    showTaxEstimate: false,
  },
  milestones: [],
  checkLog: null,
  consent: null,
};
