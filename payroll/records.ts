import type { Absence, SalaryEntry } from '@/models/stored';
import { type Day, dayOf } from '@/units/days';

import { absenceRange } from './history';
import type { Range } from './ranges';

export type HistoryRecord = SalaryEntry | Absence;

export interface ListedRecord {
  record: HistoryRecord;
  day: Day;
  timing: 'past' | 'current' | 'scheduled';
  /** The entry that holds the start date. */
  first: boolean;
}

export function firstDayOf(record: HistoryRecord): Day {
  return dayOf('kind' in record ? record.firstDate : record.effectiveDate);
}

/** Entries and absences together, newest first. */
export function listRecords(
  entries: SalaryEntry[],
  absences: Absence[],
  today: Day,
): ListedRecord[] {
  const listed = (record: HistoryRecord, { from, to }: Range): ListedRecord => ({
    record,
    day: from,
    timing: from > today ? 'scheduled' : to > today ? 'current' : 'past',
    first: record === entries[0],
  });
  const starts = entries.map(firstDayOf);
  return [
    ...entries.map((entry, index) =>
      listed(entry, { from: starts[index]!, to: starts[index + 1] ?? Infinity }),
    ),
    ...absences.map((absence) => listed(absence, absenceRange(absence))),
  ]
    .reverse()
    .sort((a, b) => b.day - a.day);
}
