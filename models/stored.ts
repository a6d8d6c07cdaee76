import * as v from 'valibot';

import * as limits from '@/constants/limits';
import { isCalendarDate } from '@/units/days';
import { isTimeOfDay } from '@/units/times';

import { breakFits, overrunningDay } from './shift';

export const FORMAT_VERSION = 2;

export const THEME_CHOICES = ['auto', 'passbook', 'deskclock', 'flip'] as const;
export const PAY_TYPES = ['monthly', 'hourly'] as const;
export const PENSION_TYPES = ['severance', 'DB', 'DC'] as const;
export const ABSENCE_KINDS = ['parental', 'maternity', 'reducedHours', 'other'] as const;
export const DESK_FACES = ['counters', 'today', 'clock'] as const;
export const DIM_CHOICES = ['off', 'on', 'night'] as const;
const LOSSES = ['firstEntry', 'entries', 'absences', 'advanced', 'schedule'] as const;

type Numeric = v.GenericSchema<number>;
const between = (min: number, max: number): Numeric =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const whole = (min: number, max: number): Numeric => v.pipe(between(min, max), v.integer());

const id = v.pipe(v.string(), v.nonEmpty());
const date = v.pipe(v.string(), v.check(isCalendarDate), v.minValue(`${limits.EARLIEST_YEAR}`));
const time = v.pipe(v.string(), v.check(isTimeOfDay));
export const instant = v.pipe(
  v.string(),
  v.check((text) => /^[12]\d{3}-/.test(text) && !Number.isNaN(Date.parse(text))),
);
const won = whole(0, limits.MAX_AMOUNT);
const wage = whole(1, limits.MAX_AMOUNT);
const unset = v.nullish(v.null(), null);
const flag = v.nullish(v.boolean(), false);
/** Null until the user has been asked. */
const answer = v.nullish(v.boolean(), null);

const shift = v.pipe(
  v.object({
    start: time,
    end: time,
    breakStart: v.nullish(time, null),
    breakEnd: v.nullish(time, null),
  }),
  v.check(breakFits),
);

const workweek = v.object({
  holidaysOff: v.boolean(),
  /** From Monday. */
  days: v.pipe(
    v.array(v.nullable(shift)),
    v.length(7),
    v.check((days) => overrunningDay(days) < 0),
  ),
});

/** What belongs to the person and not to the job, so a new job keeps it. */
export const preferences = v.object({
  theme: v.optional(v.picklist(THEME_CHOICES), 'auto'),
  notifyMilestones: flag,
  hideAmounts: flag,
  deskFace: v.nullish(v.picklist(DESK_FACES), 'counters'),
  deskDim: v.nullish(v.picklist(DIM_CHOICES), 'off'),
  deskKeepOn: flag,
  storageRiskDismissed: flag,
});

export const jobSettings = v.object({
  periodStartDay: v.optional(whole(1, limits.MAX_PERIOD_START_DAY), 1),
  payday: v.nullish(whole(1, limits.MAX_PAYDAY), null),
  workweek: v.nullish(workweek, null),
});

export const notices = v.object({
  workweekOfferDismissed: flag,
  minimumWageDismissedYear: v.nullish(v.number(), null),
  /** What could not be read, until the user has seen the notice. */
  losses: v.nullish(v.array(v.picklist(LOSSES)), []),
});

export const stamp = v.object({ id, createdAt: instant });

export const profile = v.object({
  ...stamp.entries,
  payType: v.picklist(PAY_TYPES),
  startDate: date,
  ...jobSettings.entries,
  ...preferences.entries,
  ...notices.entries,
});

export const monthlyPay = v.object({
  monthlyAmount: wage,
  hourlyWage: unset,
  weeklyHours: unset,
  fixedOvertime: v.nullish(won, null),
  underFifteenHours: flag,
});

const hourlyPay = v.object({
  monthlyAmount: unset,
  hourlyWage: wage,
  weeklyHours: between(limits.MIN_WEEKLY_HOURS, limits.MAX_WEEKLY_HOURS),
  daysPerWeek: v.nullish(whole(1, 7), null),
  nightHours: v.nullish(between(0, limits.MAX_WEEKLY_HOURS), 0),
  premiumsApply: answer,
  holidayPayIncluded: flag,
});

const dated = { ...stamp.entries, effectiveDate: date };
export const salaryEntry = v.pipe(
  v.union([
    v.object({ ...monthlyPay.entries, ...dated }),
    v.object({ ...hourlyPay.entries, ...dated }),
  ]),
  v.check((pay) =>
    pay.hourlyWage === null
      ? (pay.fixedOvertime ?? 0) < pay.monthlyAmount
      : pay.nightHours <= pay.weeklyHours,
  ),
);

export const absence = v.pipe(
  v.object({
    ...stamp.entries,
    kind: v.picklist(ABSENCE_KINDS),
    firstDate: date,
    lastDate: v.nullish(date, null),
    monthlyPay: v.nullish(won, 0),
  }),
  v.check(({ firstDate, lastDate }) => firstDate <= (lastDate ?? firstDate)),
);

export const advancedSettings = v.object({
  annualBonus: v.nullish(won, 0),
  bonusIsRegular: answer,
  monthlyFixedAllowance: v.nullish(won, 0),
  monthlyOvertime: v.nullish(won, 0),
  unusedLeaveDays: v.nullish(between(0, limits.MAX_LEAVE_DAYS), 0),
  pensionType: v.nullish(v.picklist(PENSION_TYPES), 'severance'),
  dcBalance: v.nullish(won, null),
  dcBalanceDate: v.nullish(date, null),
  dcJoinDate: v.nullish(date, null),
  interimSettlementDate: v.nullish(date, null),
  showTaxEstimate: flag,
});

export const milestone = v.object({
  id,
  kind: v.picklist(['anniversary', 'amount']),
  threshold: v.nullish(wage, null),
  reachedAt: instant,
  celebrated: v.boolean(),
  /** Passed by an edit or before onboarding, so never shown. */
  silent: flag,
});

const figure = between(0, Number.MAX_SAFE_INTEGER);

/** What changed between two checks. */
const growth = v.object({
  pay: figure,
  severance: figure,
  rolledOver: v.boolean(),
  unlocked: v.boolean(),
  /** The date of the earlier check, where severance is lower than it was then. */
  fellSince: v.nullable(date),
});

export const checkLog = v.object({
  lastOpenedAt: instant,
  lastMonthPay: figure,
  lastSeverance: v.nullable(figure, 0),
  /** On screen at that check, for a quick return to add to. */
  growth: v.nullish(growth, null),
});

export const consent = v.object({
  collection: v.boolean(),
  overseasTransfer: v.boolean(),
  decidedAt: instant,
  anonymousId: v.nullable(v.string()),
  /** Which notice was answered: a changed notice needs new consent. */
  noticeVersion: v.nullish(v.string(), null),
});

export type Profile = v.InferOutput<typeof profile>;
export type Preferences = v.InferOutput<typeof preferences>;
export type Workweek = v.InferOutput<typeof workweek>;
export type Stamp = v.InferOutput<typeof stamp>;
export type MonthlyPay = v.InferOutput<typeof monthlyPay>;
export type HourlyPay = v.InferOutput<typeof hourlyPay>;
export type Pay = MonthlyPay | HourlyPay;
export type SalaryEntry = v.InferOutput<typeof salaryEntry>;
export type Absence = v.InferOutput<typeof absence>;
export type AdvancedSettings = v.InferOutput<typeof advancedSettings>;
export type Milestone = v.InferOutput<typeof milestone>;
export type Growth = v.InferOutput<typeof growth>;
export type CheckLog = v.InferOutput<typeof checkLog>;
export type Consent = v.InferOutput<typeof consent>;
export type ConsentBoxes = Pick<Consent, 'collection' | 'overseasTransfer'>;
export type ThemeChoice = Profile['theme'];
export type PayType = Profile['payType'];
export type Loss = (typeof LOSSES)[number];

/** One field for each storage key. */
export interface SavedData {
  profile: Profile;
  salaryEntries: SalaryEntry[];
  advancedSettings: AdvancedSettings;
  absences: Absence[];
  milestones: Milestone[];
  checkLog: CheckLog | null;
  consent: Consent | null;
}

/** What stands in for each key that may be absent. */
export const DEFAULTS: Omit<SavedData, 'profile' | 'salaryEntries'> = {
  advancedSettings: v.parse(advancedSettings, {}),
  absences: [],
  milestones: [],
  checkLog: null,
  consent: null,
};

export type StoredKey = keyof SavedData;
export const STORED_KEYS = ['profile', 'salaryEntries', ...Object.keys(DEFAULTS)] as StoredKey[];

export const payTypeOf = (pay: Pay): PayType => (pay.hourlyWage === null ? 'monthly' : 'hourly');

/** The profile of a job that begins with this entry. */
export function firstProfile(entry: SalaryEntry, own: Stamp & Partial<Preferences>): Profile {
  return v.parse(profile, { ...own, payType: payTypeOf(entry), startDate: entry.effectiveDate });
}

export const isSalaryEntry = (value: unknown): value is SalaryEntry => v.is(salaryEntry, value);
