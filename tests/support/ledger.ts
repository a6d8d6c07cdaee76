import { load } from '@/stores/ledger';
import { useSaved } from '@/stores/saved';

import { phone } from './phone';
import { savedData } from './samples';

export const NO_CONSENT = { collection: false, overseasTransfer: false };

export const state = () => useSaved.getState();
export const setAside = () =>
  [...phone.storage].filter(([key]) => key.startsWith('sst.setAside.')).map(([, value]) => value);
export const entryOf = (from, monthly) => ({
  ...savedData({ entries: [{ from, monthly }] }).salaryEntries[0],
  id: `new-${monthly}`,
});

/** Opens the app again, on these keys and values. */
export async function restart(pairs = [...phone.storage], writesLeft = Infinity) {
  // A launch has no unsaved changes, and an empty storage is what drops them.
  phone.storage = new Map();
  await load();
  Object.assign(phone, { storage: new Map(pairs), writesLeft });
  useSaved.setState({ status: 'loading' }, true);
  await load();
}
