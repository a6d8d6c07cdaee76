import AsyncStorage from '@react-native-async-storage/async-storage';

import { FORMAT_VERSION, type SavedData, STORED_KEYS } from '@/models/stored';
import { newStamp } from '@/services/stamp';

import { type Document, isRecord, openDocument } from './document';
import { seal, unseal } from './envelope';

export type Loaded =
  | { status: 'ready'; data: SavedData }
  /** `rest` is what opens without the profile. */
  | { status: 'unreadable'; rest: SavedData | null }
  | { status: 'empty' | 'newer' };

export const PREFIX = 'sst.';
const SET_ASIDE = `${PREFIX}setAside.`;

const KEYS = [...STORED_KEYS, 'journal'] as const;
type Key = (typeof KEYS)[number];

/** The text of each key as this window last read or wrote it. */
let known = new Map<Key, string | null>();
/** What is wholly in storage, compared by reference to skip unchanged keys. */
let written: Partial<SavedData> = {};
/** Keys that may hold something which the app did not take in. */
let unread = new Set<Key>();

async function readAll(): Promise<typeof known> {
  const texts = await Promise.all(KEYS.map((key) => AsyncStorage.getItem(PREFIX + key)));
  return new Map(KEYS.map((key, index) => [key, texts[index] ?? null]));
}

async function write(key: Key, text: string | null): Promise<void> {
  await (text === null
    ? AsyncStorage.removeItem(PREFIX + key)
    : AsyncStorage.setItem(PREFIX + key, text));
  known.set(key, text);
}

export async function load(): Promise<Loaded> {
  const texts = await readAll().catch(() => null);
  known = texts ?? new Map();
  written = {};
  unread = new Set(KEYS);
  if (!texts) return { status: 'unreadable', rest: null };

  const envelopes = new Map([...texts].map(([key, text]) => [key, unseal(text)]));
  const versions = [...envelopes.values()].map(({ version }) => version);
  if (Math.max(...versions) > FORMAT_VERSION) return { status: 'newer' };

  const journal = envelopes.get('journal')!.data;
  const found: Document = {
    ...Object.fromEntries(STORED_KEYS.map((key) => [key, envelopes.get(key)!.data])),
    ...(isRecord(journal) && journal),
  };
  if (found.profile === undefined) return { status: 'empty' };
  const opened = openDocument(found, newStamp);
  if (!opened || !isRecord(found.profile)) {
    return { status: 'unreadable', rest: opened?.data ?? null };
  }

  // Otherwise the next save writes every key: it migrates, mends, or finishes the journal.
  const upToDate =
    journal === undefined &&
    opened.damaged.length === 0 &&
    Math.min(...versions) === FORMAT_VERSION;
  if (upToDate) written = { ...opened.data };
  unread = new Set(isRecord(journal) ? opened.damaged : [...opened.damaged, 'journal']);
  return { status: 'ready', data: opened.data };
}

/** Whether storage holds something else than this window last saw there. */
export async function changedElsewhere(): Promise<boolean> {
  return [...(await readAll())].some(([key, text]) => text !== (known.get(key) ?? null));
}

async function setAsideUnread(): Promise<void> {
  for (const key of unread) {
    const text = known.get(key) ?? null;
    if (text !== null) await AsyncStorage.setItem(`${SET_ASIDE}${key}.${newStamp().id}`, text);
    unread.delete(key);
  }
}

/** Writes the keys that changed. Several go into the journal first, so that all or none count. */
export async function save(data: SavedData): Promise<void> {
  const changed = STORED_KEYS.filter((key) => data[key] !== written[key]);
  if (changed.length === 0) return;
  await setAsideUnread();

  // Until the end none counts as written, so a later journal holds all that this one does.
  for (const key of changed) delete written[key];
  const change = Object.fromEntries(changed.map((key) => [key, data[key]]));
  if (changed.length > 1) await write('journal', seal(change));
  for (const key of changed) await write(key, seal(data[key]));
  if (known.get('journal') !== null) await write('journal', null);
  Object.assign(written, change);
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function setAsideCopies(): Promise<Record<string, string | null>> {
  return Object.fromEntries(await AsyncStorage.multiGet(await keysUnder(SET_ASIDE)));
}

export async function erase(): Promise<void> {
  written = {};
  // The profile goes first: without it, or a journal that holds it, the rest are only leftovers.
  for (const key of new Set(['profile', 'journal', ...KEYS] as const)) await write(key, null);
  // `clear` would also wipe other apps that share a web origin.
  const copies = await keysUnder(PREFIX);
  if (copies.length > 0) await AsyncStorage.multiRemove(copies);
}
