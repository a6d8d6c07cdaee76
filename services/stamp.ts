import { randomUUID } from 'expo-crypto';

import type { Stamp } from '@/models/stored';

export function newStamp(): Stamp {
  return { id: randomUUID(), createdAt: new Date().toISOString() };
}
