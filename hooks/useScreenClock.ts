import { createContext, use, useLayoutEffect } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { type Minute, useClock, useMinuteHand } from '@/stores/clock';

interface Hands {
  second: StoreApi<number>;
  minute: StoreApi<Minute>;
}

export const RUNNING_CLOCK: Hands = { second: useClock, minute: useMinuteHand };

export function stoppedClock(): Hands {
  return { second: createStore(useClock.getState), minute: createStore(useMinuteHand.getState) };
}

/** The app's clock, or a stopped one on a screen that is covered. */
export const ScreenClock = createContext(RUNNING_CLOCK);

/** Renders its caller only when what it selects changes. */
export function useEachSecond<Selected>(select: (now: number) => Selected): Selected {
  return useStore(use(ScreenClock).second, select);
}

export function useEachMinute<Selected>(select: (minute: Minute) => Selected): Selected {
  return useStore(use(ScreenClock).minute, select);
}

/** For a part that writes to the page itself: a React commit would cost more than the drawing. */
export function useDrawEachSecond(draw: (now: number) => void): void {
  const { second } = use(ScreenClock);
  useLayoutEffect(() => {
    draw(second.getState());
    return second.subscribe(draw);
  });
}
