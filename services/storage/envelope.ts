import * as v from 'valibot';

import { FORMAT_VERSION, type SavedData, STORED_SCHEMAS, type StoredKey } from '@/models/stored';

export type Opened<Value> =
  { status: 'valid'; value: Value } | { status: 'absent' | 'damaged' | 'newer'; value?: undefined };

const versioned = v.pipe(v.string(), v.parseJson(), v.looseObject({ version: v.number() }));

export function seal(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function unseal<Key extends StoredKey>(
  key: Key,
  text: string | null,
): Opened<SavedData[Key]> {
  if (text === null) return { status: 'absent' };
  const envelope = v.safeParse(versioned, text);
  if (!envelope.success) return { status: 'damaged' };
  if (envelope.output.version > FORMAT_VERSION) return { status: 'newer' };
  const parsed = v.safeParse(STORED_SCHEMAS[key], envelope.output.data);
  return parsed.success
    ? { status: 'valid', value: parsed.output as SavedData[Key] }
    : { status: 'damaged' };
}
