import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { type Moment, useClock } from '@/stores/clock';

/** The app's clock, or a stopped one on a screen that is covered. */
export const ScreenClock = createContext<StoreApi<Moment>>(useClock);

/** Renders its caller only when what it selects changes. */
export function useScreenClock<Selected>(select: (moment: Moment) => Selected): Selected {
  return useStore(use(ScreenClock), select);
}
