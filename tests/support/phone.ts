/** The state of the stand-in phone. Tests read what it was asked, and tell it to fail. */
const fresh = () => ({
  storage: new Map(),
  /** The number of writes that still succeed. */
  writesLeft: Infinity,
  readsFail: false,
  language: 'en',
  battery: 'UNPLUGGED',
  batteryListeners: new Set(),
  orientation: 'portrait',
  orientationListeners: new Set(),
  appStateListeners: new Set(),
  backListeners: new Set(),
  awakeTags: new Set(),
  keepAwakeFails: false,
  navigationBarHidden: false,
  permission: 'granted',
  calls: [],
  notifications: new Map(),
  snapshot: null,
  shared: [],
  /** What the user chooses in the next picker: a file's address, and a date. */
  pickedFile: null,
  pickedDate: null,
});

export const phone = fresh();
export const resetPhone = () => Object.assign(phone, fresh());

export function listen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
