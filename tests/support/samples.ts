import * as v from 'valibot';

import {
  type Absence,
  type AdvancedSettings,
  DEFAULTS,
  firstProfile,
  FORMAT_VERSION,
  type HourlyPay,
  type MonthlyPay,
  type Profile,
  type SalaryEntry,
  salaryEntry,
  type SavedData,
  type Workweek,
} from '@/models/stored';
import { buildPlan, type Plan } from '@/payroll/plan';
import { dateOf, dayOf } from '@/units/days';

/** Pay as the worked cases write it. */
type Terms = { from: string; monthly?: number; wage?: number; hours?: number } & Partial<
  HourlyPay | MonthlyPay
>;

export interface Sample {
  entries: Terms[];
  periodStartDay?: number;
  advanced?: Partial<AdvancedSettings>;
  absences?: Omit<Absence, 'id' | 'createdAt'>[];
  workweek?: Workweek | null;
  payday?: number | null;
  profile?: Partial<Profile>;
}

/** Noon in Seoul on 6 January 2027, where most tests pin the clock. */
export const NOON = '2027-01-06T03:00:00.000Z';

export const SALARIED: Sample = { entries: [{ from: '2025-01-06', monthly: 3_000_000 }] };

const NINE_TO_SIX = { start: '09:00', end: '18:00', breakStart: '12:00', breakEnd: '13:00' };
export const OFFICE: Workweek = {
  holidaysOff: true,
  days: [...Array(5).fill(NINE_TO_SIX), null, null],
};

export function away(
  firstDate: string,
  lastDate: string | null,
  monthlyPay: number = 0,
): NonNullable<Sample['absences']>[number] {
  return { kind: 'parental', firstDate, lastDate, monthlyPay };
}

/** 10,000 won an hour, with the weekly hours from each date. */
export function hourly(...steps: [from: string, hours: number][]): Sample {
  return { entries: steps.map(([from, hours]) => ({ from, wage: 10_000, hours })) };
}

/** A local date, or a local date and time. */
export function at(local: string): number {
  return new Date(local.length === 10 ? `${local}T00:00:00` : local).getTime();
}

function entry({ from, monthly, wage, hours, ...rest }: Terms, index: number): SalaryEntry {
  return v.parse(salaryEntry, {
    ...rest,
    id: `entry-${index}`,
    effectiveDate: from,
    createdAt: NOON,
    monthlyAmount: monthly,
    hourlyWage: wage,
    weeklyHours: hours,
  });
}

export function savedData(sample: Sample): SavedData {
  const { periodStartDay = 1, advanced, absences = [], workweek = null, payday = null } = sample;
  const salaryEntries = sample.entries.map(entry);
  const profile = firstProfile(salaryEntries[0]!, { id: 'profile', createdAt: NOON });
  return {
    ...DEFAULTS,
    profile: { ...profile, periodStartDay, workweek, payday, ...sample.profile },
    salaryEntries,
    advancedSettings: { ...DEFAULTS.advancedSettings, ...advanced },
    absences: absences.map((each, index) => ({ ...each, id: `absence-${index}`, createdAt: NOON })),
  };
}

export const planOf = (sample: Sample): Plan => buildPlan(savedData(sample));

/** A change every 29 days up to late 2026, with hourly stretches: 500 of them span 40 years. */
export function longHistory(count: number, daysApart: number = 29): Terms[] {
  return Array.from({ length: count }, (_, index) => {
    const from = new Date(Date.UTC(2026, 11, 1 - (count - 1 - index) * daysApart));
    const pay =
      index % 7 === 3
        ? { wage: 9_000 + index * 10, hours: index % 2 ? 14 : 30 }
        : { monthly: 2_000_000 + index * 5_000 };
    return { from: from.toISOString().slice(0, 10), ...pay };
  });
}

/** Ten days off in every 140, up to late 2026. */
export function manyAbsences(count: number): Sample['absences'] {
  return Array.from({ length: count }, (_, index) => {
    const first = dayOf('2026-11-10') - (count - 1 - index) * 140;
    return away(dateOf(first), dateOf(first + 9));
  });
}

/** The storage keys and values that hold some saved data. */
export function storedPairs(
  data: Partial<SavedData>,
  version: number = FORMAT_VERSION,
): [string, string][] {
  return Object.entries(data).map(([key, value]) => [
    `sst.${key}`,
    JSON.stringify({ version, data: value }),
  ]);
}

export function pairsOf(fixture: object): [string, string][] {
  return Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);
}
