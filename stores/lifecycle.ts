import { analytics } from '@/services/analytics';
import { followSystemLanguage } from '@/services/language';
import { watchOtherWindows } from '@/services/storage/otherWindows';

import { startClock, useClock, useInFront } from './clock';
import { check, followClock, load } from './ledger';
import { refreshOutside, reportOpening } from './outside';

// The widgets' snapshot waits until the first numbers are on screen.
const OUTSIDE_DELAY_MS = 1_000;

let outsideTimer: ReturnType<typeof setTimeout> | undefined;

function open(): void {
  followSystemLanguage();
  void check('opening');
  void reportOpening();
  clearTimeout(outsideTimer);
  outsideTimer = setTimeout(refreshOutside, OUTSIDE_DELAY_MS);
}

function leave(): void {
  void check('leaving');
  void analytics.flush();
}

export async function loadAndOpen(): Promise<void> {
  await load();
  open();
}

/** Starts everything that runs by itself, and returns the function that stops it. */
export function startApp(): () => void {
  followSystemLanguage();
  const stops = [
    startClock(),
    useClock.subscribe(({ now }) => followClock(now)),
    useInFront.subscribe((inFront) => (inFront ? open() : leave())),
    watchOtherWindows(load),
    () => clearTimeout(outsideTimer),
  ];
  void loadAndOpen();
  return () => stops.forEach((stop) => stop());
}
