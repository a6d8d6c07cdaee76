/** Stand-ins for what a phone provides. They record calls, and can be told to fail. */
const fresh = () => ({
  storage: new Map(),
  /** The number of writes that still succeed. */
  writesLeft: Infinity,
  readsFail: false,
  language: 'en',
  battery: 'UNPLUGGED',
  batteryListeners: new Set(),
  orientationListeners: new Set(),
  appStateListeners: new Set(),
  awakeTags: new Set(),
  keepAwakeFails: false,
  permission: 'granted',
  calls: [],
  notifications: new Map(),
  snapshot: null,
  files: new Map(),
  shared: [],
});

export const phone = fresh();
export const resetPhone = () => Object.assign(phone, fresh());

export function listen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function write(change) {
  if (phone.writesLeft-- <= 0) throw new Error('disk full');
  change();
}

export const asyncStorage = {
  async getItem(key) {
    if (phone.readsFail) throw new Error('unreadable');
    return phone.storage.get(key) ?? null;
  },
  setItem: async (key, value) => write(() => phone.storage.set(key, value)),
  removeItem: async (key) => write(() => phone.storage.delete(key)),
  multiRemove: async (keys) => keys.forEach((key) => write(() => phone.storage.delete(key))),
  getAllKeys: async () => [...phone.storage.keys()],
};

export const battery = (BatteryState) => ({
  BatteryState,
  async getBatteryStateAsync() {
    if (phone.battery === 'rejects') throw new Error('no battery');
    return BatteryState[phone.battery];
  },
  addBatteryStateListener: (listener) => listen(phone.batteryListeners, listener),
});

function changeLock(change) {
  if (phone.keepAwakeFails) throw new Error('no activity');
  change();
}

export const keepAwake = {
  activateKeepAwakeAsync: async (tag) => changeLock(() => phone.awakeTags.add(tag)),
  deactivateKeepAwake: async (tag) => changeLock(() => phone.awakeTags.delete(tag)),
};

export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: async () => phone.calls.push('channel'),
  async requestPermissionsAsync() {
    phone.calls.push('ask');
    if (phone.permission === 'rejects') throw new Error('not allowed');
    return { granted: phone.permission === 'granted' };
  },
  scheduleNotificationAsync: async ({ identifier, content, trigger }) =>
    phone.notifications.set(identifier, { text: content.body, at: trigger.date.getTime() }),
  cancelScheduledNotificationAsync: async (id) => phone.notifications.delete(id),
};

export const payWidget = {
  writeSnapshot: async (json) => (phone.snapshot = JSON.parse(json)),
  clearSnapshot: async () => (phone.snapshot = null),
  countWidgets: async () => 1,
};

export const fileSystem = {
  Paths: { cache: 'file:///cache' },
  File: function File(folder, name) {
    const uri = `${folder}/${name}`;
    return {
      uri,
      exists: phone.files.has(uri),
      write: (content) => phone.files.set(uri, content),
      delete: () => phone.files.delete(uri),
    };
  },
};
