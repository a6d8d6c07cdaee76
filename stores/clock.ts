import { AppState } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { type Day, dayAt, midnight } from '@/units/days';

/** The current instant, cut to the second that the counters show. */
export function currentInstant(): number {
  return Math.floor(Date.now() / 1000) * 1000;
}

export interface Minute {
  start: number;
  today: Day;
  dayStart: number;
}

function minuteAt(now: number): Minute {
  const today = dayAt(now);
  return { start: now - (now % 60_000), today, dayStart: midnight(today) };
}

/** The one clock. It ticks on the second, and not at all in the background. */
export const useClock = create(currentInstant);

/** Its minute hand, for all that need not be woken every second. */
export const useMinuteHand = create(() => minuteAt(currentInstant()));

// An iPad or Mac window that is visible but not focused is "inactive", and still counts.
export const useInFront = create<boolean>(() => AppState.currentState !== 'background');

function moveMinuteHand(now: number): void {
  const minute = minuteAt(now);
  if (!shallow(minute, useMinuteHand.getState())) useMinuteHand.setState(minute, true);
}

export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick(): void {
    timer = setTimeout(tick, 1000 - (Date.now() % 1000));
    const now = currentInstant();
    if (now - (now % 60_000) !== useMinuteHand.getState().start) moveMinuteHand(now);
    useClock.setState(now, true);
  }

  function follow(state: string): void {
    const inFront = state !== 'background';
    clearTimeout(timer);
    useInFront.setState(inFront, true);
    if (!inFront) return;
    // The time zone may have changed meanwhile.
    moveMinuteHand(currentInstant());
    tick();
  }

  follow(AppState.currentState);
  const subscription = AppState.addEventListener('change', follow);
  return () => {
    subscription.remove();
    clearTimeout(timer);
  };
}
