import { AppState } from 'react-native';
import { create } from 'zustand';

import { type Day, dayAt, midnight } from '@/units/days';

/** The current instant, cut to the second that the counters show. */
export function currentInstant(): number {
  return Math.floor(Date.now() / 1000) * 1000;
}

export interface Moment {
  now: number;
  today: Day;
  dayStart: number;
}

function currentMoment(): Moment {
  const now = currentInstant();
  const today = dayAt(now);
  return { now, today, dayStart: midnight(today) };
}

/** The one clock. It ticks on the second, and not at all in the background. */
export const useClock = create(currentMoment);

// An iPad or Mac window that is visible but not focused is "inactive", and still counts.
export const useInFront = create<boolean>(() => AppState.currentState !== 'background');

export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick(): void {
    timer = setTimeout(tick, 1000 - (Date.now() % 1000));
    useClock.setState(currentMoment(), true);
  }

  function follow(state: string): void {
    const inFront = state !== 'background';
    clearTimeout(timer);
    useInFront.setState(inFront, true);
    if (inFront) tick();
  }

  follow(AppState.currentState);
  const subscription = AppState.addEventListener('change', follow);
  return () => {
    subscription.remove();
    clearTimeout(timer);
  };
}
