import type { Absence, SalaryEntry, SavedData } from '@/models/stored';
import { dayOf } from '@/units/days';

import { overlap, type Range } from './ranges';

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

/** The entry in force on a date; before the start date, the first. */
export function entryOn(entries: SalaryEntry[], date: string): SalaryEntry {
  return entries.findLast((entry) => entry.effectiveDate <= date) ?? entries[0]!;
}

type Dates = Pick<Absence, 'firstDate' | 'lastDate'>;

export function absenceRange({ firstDate, lastDate }: Dates): Range {
  return { from: dayOf(firstDate), to: lastDate === null ? Infinity : dayOf(lastDate) + 1 };
}

export function overlapping(absences: Absence[], dates: Dates): Absence | undefined {
  const range = absenceRange(dates);
  return absences.find((other) => overlap(absenceRange(other), range) > 0);
}

/** In date order. Of two that overlap, the earlier stays. */
export function withoutOverlaps(absences: Absence[]): Absence[] {
  let freeFrom = -Infinity;
  return [...absences]
    .sort((a, b) => dayOf(a.firstDate) - dayOf(b.firstDate))
    .filter((absence) => {
      const { from, to } = absenceRange(absence);
      if (from < freeFrom) return false;
      freeFrom = to;
      return true;
    });
}

/** Adds an absence, in place of any with its id. One that would overlap another changes nothing. */
export function withAbsence(absences: Absence[], absence: Absence): Absence[] {
  const others = absences.filter(({ id }) => id !== absence.id);
  return overlapping(others, absence) ? absences : withoutOverlaps([...others, absence]);
}

/** The entry in force on the date becomes the first, and what lies before the date goes. */
export function withStartDate(data: SavedData, startDate: string): SavedData {
  const { profile, salaryEntries, absences, advancedSettings: advanced } = data;
  const isBefore = (date: string | null): boolean => date !== null && date < startDate;
  const first = entryOn(salaryEntries, startDate);
  const cleared = {
    ...(isBefore(advanced.interimSettlementDate) && { interimSettlementDate: null }),
    ...(isBefore(advanced.dcBalanceDate) && { dcBalance: null, dcBalanceDate: null }),
    ...(isBefore(advanced.dcJoinDate) && { dcJoinDate: null }),
  };
  // What does not change keeps its identity, which spares it a write.
  return {
    ...data,
    ...(profile.startDate !== startDate && { profile: { ...profile, startDate } }),
    ...(salaryEntries[0]!.effectiveDate !== startDate && {
      salaryEntries: [
        { ...first, effectiveDate: startDate },
        ...salaryEntries.slice(salaryEntries.indexOf(first) + 1),
      ],
    }),
    ...(isBefore(absences[0]?.firstDate ?? null) && {
      absences: absences
        .filter(({ lastDate }) => !isBefore(lastDate))
        .map((each) => (isBefore(each.firstDate) ? { ...each, firstDate: startDate } : each)),
    }),
    ...(Object.keys(cleared).length > 0 && { advancedSettings: { ...advanced, ...cleared } }),
  };
}
