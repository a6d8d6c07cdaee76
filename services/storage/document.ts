import * as v from 'valibot';

import * as stored from '@/models/stored';
import { inDateOrder, withoutOverlaps } from '@/payroll/history';

/** The data of each key as it was found, in storage or in a backup. */
export type Document = Partial<Record<stored.StoredKey, unknown>>;

export interface OpenedDocument {
  data: stored.SavedData;
  /** The keys of which something was left out or replaced. */
  damaged: stored.StoredKey[];
}

type Fields = Record<string, unknown>;

export const isRecord = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Each field stands by itself: a bad one takes its fallback. */
function readFields<Value extends object>(
  schema: { entries: Record<keyof Value, v.GenericSchema> },
  found: unknown,
  fallback: Value,
): { value: Value; bad: string[] } {
  const bad: string[] = [];
  const fields = Object.entries<v.GenericSchema>(schema.entries).map(([name, field]) => {
    const read = isRecord(found) ? v.safeParse(field, found[name]) : null;
    if (!read?.success) bad.push(name);
    return [name, read?.success ? read.output : fallback[name as keyof Value]];
  });
  return { value: Object.fromEntries(fields), bad };
}

/** Each record stands by itself: a bad or repeated id is replaced, and a bad record left out. */
function readList<Item>(
  schema: v.GenericSchema<unknown, Item>,
  found: unknown = [],
  newStamp: () => stored.Stamp,
): { items: Item[]; leftOut: number[]; mended: boolean } {
  const list = { items: [] as Item[], leftOut: [] as number[], mended: false };
  const ids = new Set<unknown>();
  for (const [index, record] of (Array.isArray(found) ? found : [null]).entries()) {
    let read = v.safeParse(schema, record, { abortEarly: true });
    if (isRecord(record) && (!read.success || ids.has(record.id))) {
      const own = { ...record, id: ids.has(record.id) ? null : record.id };
      read = v.safeParse(schema, { ...own, ...readFields(stored.stamp, own, newStamp()).value });
      list.mended = true;
    }
    if (read.success) list.items.push(read.output);
    else list.leftOut.push(index);
    ids.add(record?.id);
  }
  return list;
}

/**
 * Migrates and validates a whole document, so that damage costs only what is damaged. Null where
 * no pay can be read. Version 2 only adds fields, so their defaults are the migration.
 */
export function openDocument(found: Document, newStamp: () => stored.Stamp): OpenedDocument | null {
  const entries = readList(stored.salaryEntry, found.salaryEntries, newStamp);
  const salaryEntries = inDateOrder(entries.items);
  const [earliest] = salaryEntries;
  if (!earliest) return null;
  const entriesLost = entries.leftOut.length + entries.items.length - salaryEntries.length;

  const profile = readFields(
    stored.profile,
    found.profile,
    stored.firstProfile(earliest, newStamp()),
  );
  const lostFirst = entries.leftOut[0] === 0 && profile.value.startDate < earliest.effectiveDate;
  // Version 1 could be killed between the two dates' writes. The entry's is the true one.
  const startDate = lostFirst ? profile.value.startDate : earliest.effectiveDate;
  // A copy reaches back, so that correcting it leaves the later pay and its date alone.
  if (lostFirst) salaryEntries.unshift({ ...earliest, ...newStamp(), effectiveDate: startDate });

  const listed = readList(stored.absence, found.absences ?? [], newStamp);
  const absences = withoutOverlaps(listed.items.filter(({ firstDate }) => firstDate >= startDate));
  const advanced = readFields(
    stored.advancedSettings,
    found.advancedSettings ?? {},
    stored.DEFAULTS.advancedSettings,
  );
  const milestones = readList(stored.milestone, found.milestones, newStamp);
  const checkLog = v.safeParse(v.nullish(stored.checkLog, null), found.checkLog);
  const consent = v.safeParse(v.nullish(stored.consent, null), found.consent);

  const lost: Record<stored.Loss, boolean> = {
    firstEntry: lostFirst,
    entries: entriesLost > Number(lostFirst),
    absences: listed.leftOut.length > 0 || absences.length < listed.items.length,
    advanced: advanced.bad.some((name) => name !== 'showTaxEstimate'),
    schedule: profile.bad.some((name) => name in stored.jobSettings.entries),
  };
  const damaged: Record<stored.StoredKey, boolean> = {
    profile: profile.bad.length > 0,
    salaryEntries: entriesLost > 0 || entries.mended,
    advancedSettings: advanced.bad.length > 0,
    absences: lost.absences || listed.mended,
    milestones: milestones.leftOut.length > 0 || milestones.mended,
    checkLog: !checkLog.success,
    consent: !consent.success,
  };
  const losses = [...new Set([...profile.value.losses, ...namesWhere(lost)])];
  return {
    damaged: namesWhere(damaged),
    data: {
      profile: { ...profile.value, startDate, losses },
      salaryEntries,
      advancedSettings: advanced.value,
      absences,
      milestones: milestones.items,
      checkLog: checkLog.success ? checkLog.output : null,
      consent: consent.success ? consent.output : null,
    },
  };
}

function namesWhere<Name extends string>(flags: Record<Name, boolean>): Name[] {
  return (Object.keys(flags) as Name[]).filter((name) => flags[name]);
}
