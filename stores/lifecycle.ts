import { analytics } from '@/services/analytics';
import { followSystemLanguage } from '@/services/language';
import { watchOtherWindows } from '@/services/storage/otherWindows';

import { startClock, useClock, useInFront } from './clock';
import { logCheck, followClock, load } from './ledger';
import { refreshWidgetsAndAlerts, reportOpening } from './widgetsAndAlerts';

// The widgets' snapshot waits until the first numbers are on screen.
const WIDGET_DELAY_MS = 1_000;

let widgetTimer: ReturnType<typeof setTimeout> | undefined;

function open(): void {
  followSystemLanguage();
  void logCheck('opening');
  void reportOpening();
  clearTimeout(widgetTimer);
  widgetTimer = setTimeout(refreshWidgetsAndAlerts, WIDGET_DELAY_MS);
}

function leave(): void {
  void logCheck('leaving');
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
    () => clearTimeout(widgetTimer),
  ];
  void loadAndOpen();
  return () => stops.forEach((stop) => stop());
}
