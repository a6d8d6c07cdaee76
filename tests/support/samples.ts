import {
  type AdvancedSettings,
  DEFAULTS,
  type Profile,
  type SalaryEntry,
  type SavedData,
} from '@/models/stored';
import { buildPlan, type Plan } from '@/payroll/plan';

/** Pay as the worked cases write it. */
interface Terms {
  from: string;
  monthly?: number;
  wage?: number;
  hours?: number;
}

export interface Sample {
  entries: Terms[];
  periodStartDay?: number;
  advanced?: Partial<AdvancedSettings>;
  profile?: Partial<Profile>;
}

/** Noon in Seoul on 6 January 2027, where most tests pin the clock. */
export const NOON = '2027-01-06T03:00:00.000Z';

export const SALARIED: Sample = { entries: [{ from: '2025-01-06', monthly: 3_000_000 }] };

/** 10,000 won an hour, with the weekly hours from each date. */
export function hourly(...steps: [from: string, hours: number][]): Sample {
  return { entries: steps.map(([from, hours]) => ({ from, wage: 10_000, hours })) };
}

/** A local date, or a local date and time. */
export function at(local: string): number {
  return new Date(local.length === 10 ? `${local}T00:00:00` : local).getTime();
}

function entry({ from, monthly, wage, hours }: Terms): SalaryEntry {
  return {
    id: `entry-${from}`,
    effectiveDate: from,
    createdAt: NOON,
    monthlyAmount: monthly ?? null,
    hourlyWage: wage ?? null,
    weeklyHours: hours ?? null,
  } as SalaryEntry;
}

export function savedData({ entries, periodStartDay = 1, advanced, profile }: Sample): SavedData {
  return {
    ...DEFAULTS,
    profile: {
      id: 'profile',
      payType: entries.at(-1)!.monthly ? 'monthly' : 'hourly',
      startDate: entries[0]!.from,
      periodStartDay,
      theme: 'auto',
      notifyMilestones: false,
      createdAt: NOON,
      hideAmounts: false,
      ...profile,
    },
    salaryEntries: entries.map(entry),
    advancedSettings: { ...DEFAULTS.advancedSettings, ...advanced },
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

/** The storage keys and values that hold some saved data. */
export function storedPairs(data: Partial<SavedData>): [string, string][] {
  return Object.entries(data).map(([key, value]) => [
    `sst.${key}`,
    JSON.stringify({ version: 1, data: value }),
  ]);
}
