import { addListener } from 'expo-keep-awake';

type BatteryNavigator = Navigator & { getBattery?: () => Promise<EventTarget> };

/** expo-battery's own listener throws on the web. */
export function onPowerChange(listener: () => void): () => void {
  const battery = (navigator as BatteryNavigator).getBattery?.().catch(() => undefined);
  void battery?.then((found) => found?.addEventListener('chargingchange', listener));
  return () =>
    void battery?.then((found) => found?.removeEventListener('chargingchange', listener));
}

/** A browser may release the lock by itself, to save power. The listener goes with the lock. */
export function onLockLost(tag: string, listener: () => void): void {
  addListener(tag, listener);
}
