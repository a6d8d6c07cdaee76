import { create } from 'zustand';

import type { SavedData } from '@/models/stored';
import type { Growth } from '@/payroll/lastCheck';
import type { Plan } from '@/payroll/plan';

export interface Ready {
  status: 'ready';
  data: SavedData;
  plan: Plan;
  /** Since the last check, as of this opening. */
  growth: Growth[];
  advancedReset: boolean;
  saveFailed: boolean;
}

export type Saved = Ready | { status: 'loading' | 'empty' | 'unreadable' | 'newer' };

/** The user's data in memory. Only `ledger.ts` changes it. */
export const useSaved = create<Saved>(() => ({ status: 'loading' }));

/** For the screens behind onboarding, which unmount when the data goes. */
export function useReady<Selected>(select: (ready: Ready) => Selected): Selected {
  return useSaved((saved) => (saved.status === 'ready' ? select(saved) : (undefined as never)));
}
