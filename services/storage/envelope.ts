import * as v from 'valibot';

import { FORMAT_VERSION } from '@/models/stored';

export interface Envelope {
  version: number;
  data?: unknown;
}

const envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.optional(v.unknown(), '') }),
);

export function seal(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Text that is no envelope comes back as its own data, which no key accepts. */
export function unseal(text: string | null): Envelope {
  const read = v.safeParse(envelope, text);
  return read.success ? read.output : { version: FORMAT_VERSION, data: text ?? undefined };
}
