import type { SalaryEntry, SavedData } from '@/models/stored';
import { dateOf, dayAt } from '@/units/days';

/** In date order, one entry a date: of two, the later in the list stays. */
export function inDateOrder(entries: SalaryEntry[]): SalaryEntry[] {
  const byDate = new Map(entries.map((entry) => [entry.effectiveDate, entry]));
  return [...byDate.values()].sort((a, b) => (a.effectiveDate < b.effectiveDate ? -1 : 1));
}

/** Adds an entry, in place of any with its id or its date. */
export function withEntry(entries: SalaryEntry[], entry: SalaryEntry): SalaryEntry[] {
  return inDateOrder([...entries.filter(({ id }) => id !== entry.id), entry]);
}

/** The first entry holds the start date, so it stays. */
export function withoutEntry(entries: SalaryEntry[], id: string): SalaryEntry[] {
  return entries.filter((entry, index) => index === 0 || entry.id !== id);
}

/** The entry in force at an instant; before the start date, the first. */
export function entryAt(entries: SalaryEntry[], instant: number): SalaryEntry {
  return entryOn(entries, dateOf(dayAt(instant)));
}

function entryOn(entries: SalaryEntry[], date: string): SalaryEntry {
  return entries.findLast((entry) => entry.effectiveDate <= date) ?? entries[0]!;
}

/** The entry in force on the new date becomes the first, and what lies before the date goes. */
export function withStartDate(data: SavedData, startDate: string): SavedData {
  if (startDate === data.profile.startDate) return data;
  const first = entryOn(data.salaryEntries, startDate);
  const later = data.salaryEntries.slice(data.salaryEntries.indexOf(first) + 1);
  const advanced = data.advancedSettings;
  const isBefore = (date: string | null): boolean => date !== null && date < startDate;
  return {
    ...data,
    profile: { ...data.profile, startDate },
    salaryEntries: [{ ...first, effectiveDate: startDate }, ...later],
    advancedSettings: {
      ...advanced,
      ...(isBefore(advanced.interimSettlementDate) && { interimSettlementDate: null }),
      ...(isBefore(advanced.dcBalanceDate) && { dcBalance: null, dcBalanceDate: null }),
    },
  };
}
