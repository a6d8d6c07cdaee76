import { analytics } from '@/services/analytics';
import { followSystemLanguage } from '@/services/language';
import { sharing } from '@/services/sharing';
import { watchOtherWindows } from '@/services/storage/otherWindows';
import { widgets } from '@/services/widget';

import { watchSystemAccess } from './accessibility';
import { startClock, useClock, useInFront } from './clock';
import { watchRotation } from './deskMode';
import { followClock, followOtherWindows, load, logCheck } from './ledger';
import { followNotificationPermission } from './preferences';
import { refreshWidgetsAndAlerts } from './widgetsAndAlerts';

// The widgets' snapshot waits until the first numbers are on screen.
const WIDGET_DELAY_MS = 1_000;

let widgetTimer: ReturnType<typeof setTimeout> | undefined;

async function reportOpening(): Promise<void> {
  analytics.track('app_opened');
  if (await widgets.isInUse().catch(() => false)) analytics.track('widget_used');
}

function afterOpening(): void {
  void reportOpening();
  void followNotificationPermission();
  clearTimeout(widgetTimer);
  widgetTimer = setTimeout(refreshWidgetsAndAlerts, WIDGET_DELAY_MS);
}

function comeBack(): void {
  followSystemLanguage();
  void logCheck('opening');
  afterOpening();
}

function leave(): void {
  void logCheck('leaving');
  void analytics.flush();
}

export async function loadAndOpen(): Promise<void> {
  await load();
  afterOpening();
}

/** Starts everything that runs by itself, and returns the function that stops it. */
export function startApp(): () => void {
  followSystemLanguage();
  const stops = [
    startClock(),
    watchRotation(),
    watchSystemAccess(),
    useClock.subscribe(followClock),
    useInFront.subscribe((inFront) => (inFront ? comeBack() : leave())),
    watchOtherWindows(followOtherWindows),
    () => clearTimeout(widgetTimer),
  ];
  void loadAndOpen();
  // Only at launch: on a mere return, the receiving app may not have read its file yet.
  sharing.clear().catch(() => {});
  return () => stops.forEach((stop) => stop());
}
