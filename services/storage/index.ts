import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { DEFAULTS, type SavedData, type StoredKey } from '@/models/stored';
import { inDateOrder } from '@/payroll/history';

import { type Opened, seal, unseal } from './envelope';

export type Loaded =
  | { status: 'ready'; data: SavedData; advancedReset: boolean }
  | { status: 'empty' | 'unreadable' | 'newer' };

const PREFIX = 'sst.';

// The profile is written last and removed first: without it the other keys are only leftovers.
const WRITE_ORDER = [
  'advancedSettings',
  'salaryEntries',
  'milestones',
  'checkLog',
  'consent',
  'profile',
] as const;
const REMOVAL_ORDER = [...WRITE_ORDER].reverse();

/** What storage is known to hold, compared by reference to skip unchanged keys. */
let written: Partial<SavedData> = {};
/** Keys that may hold something which the app did not take in. */
let unread = new Set<StoredKey>();

function read<Key extends StoredKey>(key: Key): Promise<Opened<SavedData[Key]>> {
  return AsyncStorage.getItem(PREFIX + key).then(
    (text) => unseal(key, text),
    () => ({ status: 'damaged' }),
  );
}

export async function load(): Promise<Loaded> {
  const opened = Object.fromEntries(
    await Promise.all(WRITE_ORDER.map(async (key) => [key, await read(key)])),
  ) as { [Key in StoredKey]: Opened<SavedData[Key]> };
  written = {};
  unread = new Set(WRITE_ORDER);

  if (WRITE_ORDER.some((key) => opened[key].status === 'newer')) return { status: 'newer' };
  if (opened.profile.status === 'absent') return { status: 'empty' };
  if (!opened.profile.value || !opened.salaryEntries.value) return { status: 'unreadable' };

  const salaryEntries = inDateOrder(opened.salaryEntries.value);
  const data: SavedData = {
    // A kill between two writes can leave the two dates apart.
    profile: { ...opened.profile.value, startDate: salaryEntries[0]!.effectiveDate },
    salaryEntries,
    advancedSettings: opened.advancedSettings.value ?? DEFAULTS.advancedSettings,
    milestones: opened.milestones.value ?? DEFAULTS.milestones,
    checkLog: opened.checkLog.value ?? DEFAULTS.checkLog,
    consent: opened.consent.value ?? DEFAULTS.consent,
  };
  written = data;
  unread = new Set(WRITE_ORDER.filter((key) => opened[key].status === 'damaged'));
  return { status: 'ready', data, advancedReset: unread.has('advancedSettings') };
}

async function setAside(key: StoredKey): Promise<void> {
  const text = await AsyncStorage.getItem(PREFIX + key);
  if (unseal(key, text).status === 'newer') throw new Error(`${key} is in a newer format`);
  if (text !== null) {
    await AsyncStorage.setItem(`${PREFIX}setAside.${key}.${randomUUID()}`, text);
    await AsyncStorage.removeItem(PREFIX + key);
  }
  unread.delete(key);
}

/** Writes the keys that changed. It stops at the first failure, and a later call goes on. */
export async function save(data: SavedData): Promise<void> {
  const changed = (key: StoredKey): boolean => data[key] !== written[key];
  for (const key of REMOVAL_ORDER.filter(changed)) {
    if (unread.has(key)) await setAside(key);
  }
  for (const key of WRITE_ORDER.filter(changed)) {
    await AsyncStorage.setItem(PREFIX + key, seal(data[key]));
    written = { ...written, [key]: data[key] };
  }
}

export async function erase(): Promise<void> {
  written = {};
  await AsyncStorage.removeItem(`${PREFIX}profile`);
  // `clear` would also wipe other apps that share a web origin.
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
  unread.clear();
}
