import { addBatteryStateListener } from 'expo-battery';

export function onPowerChange(listener: () => void): () => void {
  const subscription = addBatteryStateListener(listener);
  return () => subscription.remove();
}

/** Phones never take the lock back from the app in front. */
export function onLockLost(_tag: string, _listener: () => void): void {}
