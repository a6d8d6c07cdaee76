import { BatteryState, getBatteryStateAsync } from 'expo-battery';

export type Power = 'pluggedIn' | 'unplugged' | 'unknown';

export async function readPower(): Promise<Power> {
  const state = await getBatteryStateAsync().catch(() => BatteryState.UNKNOWN);
  if (state === BatteryState.UNKNOWN) return 'unknown';
  // The rest are charging, full, and held at a charge limit.
  return state === BatteryState.UNPLUGGED ? 'unplugged' : 'pluggedIn';
}
