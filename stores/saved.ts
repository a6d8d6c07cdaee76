import { create } from 'zustand';

import type { SavedData } from '@/models/stored';
import type { Plan } from '@/payroll/plan';
import type { Loaded } from '@/services/storage';

export interface Ledger {
  data: SavedData;
  plan: Plan;
}

export interface Ready extends Ledger {
  status: 'ready';
  saveFailed: boolean;
}

export type Saved = Ready | Exclude<Loaded, { status: 'ready' }> | { status: 'loading' };

/** The user's data in memory. Only `ledger.ts` changes it. */
export const useSaved = create<Saved>(() => ({ status: 'loading' }));

export function ready(): Ready | null {
  const saved = useSaved.getState();
  return saved.status === 'ready' ? saved : null;
}

/** For the screens behind onboarding, which unmount when the data goes. */
export function useReady<Selected>(select: (ready: Ready) => Selected): Selected {
  return useSaved((saved) => (saved.status === 'ready' ? select(saved) : (undefined as never)));
}
