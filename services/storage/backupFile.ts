import * as v from 'valibot';

import { MAX_ABSENCES, MAX_ENTRIES } from '@/constants/limits';
import { FORMAT_VERSION, instant, type SavedData, type Stamp } from '@/models/stored';
import { dateOf, dayAt } from '@/units/days';

import { isRecord, openDocument } from './document';

export interface TextFile {
  name: string;
  text: string;
}

export interface Backup {
  data: SavedData;
  madeAt: number | null;
}

export type BackupFault = 'cutShort' | 'foreign' | 'newer' | 'noPay' | 'tooMany';

const APP = 'chagok';

const header = v.object({
  app: v.literal(APP),
  version: v.number(),
  createdAt: v.fallback(v.nullable(instant), null),
  data: v.optional(v.unknown()),
});

function fileOf(kind: string, content: object, now: number): TextFile {
  const createdAt = new Date(now).toISOString();
  return {
    name: `${APP}-${kind}-v${FORMAT_VERSION}-${dateOf(dayAt(now))}.json`,
    text: JSON.stringify({ app: APP, version: FORMAT_VERSION, createdAt, ...content }),
  };
}

/** Consent and the check log belong to the device. */
export function backupFile({ consent, checkLog, ...data }: SavedData, now: number): TextFile {
  return fileOf('backup', { data }, now);
}

export function setAsideFile(copies: Record<string, string | null>, now: number): TextFile {
  return fileOf('set-aside', { copies }, now);
}

export function readBackup(text: string, newStamp: () => Stamp): Backup | BackupFault {
  // Trimming also takes off an editor's byte-order mark.
  const trimmed = text.trim();
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), trimmed);
  if (!json.success) return /^(\{|$)/.test(trimmed) ? 'cutShort' : 'foreign';
  const file = v.safeParse(header, json.output);
  if (!file.success) return 'foreign';

  const { version, createdAt, data: found } = file.output;
  if (version > FORMAT_VERSION) return 'newer';
  const data = isRecord(found) && openDocument(found, newStamp)?.data;
  if (!data) return 'noPay';
  if (data.salaryEntries.length > MAX_ENTRIES || data.absences.length > MAX_ABSENCES) {
    return 'tooMany';
  }
  return { data, madeAt: createdAt === null ? null : Date.parse(createdAt) };
}
