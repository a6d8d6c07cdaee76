import { DEFAULTS } from '@/models/stored';
import { buildPlan } from '@/payroll/plan';

/** A local time, as the worked cases write it. */
export const at = (local) => new Date(local.length === 10 ? `${local}T00:00:00` : local).getTime();

export function entry({ from, monthly = null, wage = null, hours = null }) {
  return {
    id: `entry-${from}`,
    effectiveDate: from,
    monthlyAmount: monthly,
    hourlyWage: wage,
    weeklyHours: hours,
    createdAt: '2027-01-06T03:00:00.000Z',
  };
}

export function savedData({ entries, periodStartDay = 1, advanced = {}, profile = {} }) {
  return {
    ...DEFAULTS,
    profile: {
      id: 'profile',
      payType: entries.at(-1).monthly ? 'monthly' : 'hourly',
      startDate: entries[0].from,
      periodStartDay,
      theme: 'auto',
      notifyMilestones: false,
      createdAt: '2027-01-06T03:00:00.000Z',
      hideAmounts: false,
      ...profile,
    },
    salaryEntries: entries.map(entry),
    advancedSettings: { ...DEFAULTS.advancedSettings, ...advanced },
  };
}

export const planOf = (sample) => buildPlan(savedData(sample));

/** Raises every 29 days up to late 2026, with hourly stretches: 500 of them span 40 years. */
export function longHistory(count) {
  return Array.from({ length: count }, (_, index) => {
    const from = new Date(Date.UTC(2026, 11, 1 - (count - 1 - index) * 29));
    const pay =
      index % 7 === 3
        ? { wage: 9_000 + index * 10, hours: index % 2 ? 14 : 30 }
        : { monthly: 2_000_000 + index * 5_000 };
    return { from: from.toISOString().slice(0, 10), ...pay };
  });
}

/** The storage keys and values that hold some saved data. */
export function storedPairs(data) {
  return Object.entries(data).map(([key, value]) => [
    `sst.${key}`,
    JSON.stringify({ version: 1, data: value }),
  ]);
}
