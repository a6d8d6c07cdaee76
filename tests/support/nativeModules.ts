// Stand-ins for native modules alone. Each library's own JavaScript runs on top of them.
import { randomUUID } from 'node:crypto';

import { NativeModules, View } from 'react-native';

import { listen, phone } from './phone';

const BATTERY_STATES = ['UNKNOWN', 'UNPLUGGED', 'CHARGING', 'FULL', 'NOT_CHARGING'];

function changeLock(change) {
  if (phone.keepAwakeFails) throw new Error('no activity');
  change();
}

async function permission() {
  if (phone.permission === 'rejects') throw new Error('not allowed');
  return { granted: phone.permission === 'granted' };
}

const EXPO_MODULES = {
  ExpoBattery: {
    async getBatteryStateAsync() {
      if (phone.battery === 'rejects') throw new Error('no battery');
      return BATTERY_STATES.indexOf(phone.battery);
    },
    addListener: (_, listener) => listen(phone.batteryListeners, listener),
  },
  ExpoCrypto: { randomUUID },
  ExpoDocumentPicker: {
    getDocumentAsync: async () => ({ assets: phone.pickedFile && [{ uri: phone.pickedFile }] }),
  },
  ExpoKeepAwake: {
    activate: async (tag) => changeLock(() => phone.awakeTags.add(tag)),
    deactivate: async (tag) => changeLock(() => phone.awakeTags.delete(tag)),
  },
  ExpoLocalization: { getLocales: () => [{ languageCode: phone.language }] },
  ExpoNavigationBar: { setStyle() {}, setHidden: (hidden) => (phone.navigationBarHidden = hidden) },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async () => phone.calls.push('channel'),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      phone.calls.push('ask');
      return permission();
    },
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (id, content, trigger) =>
      phone.notifications.set(id, { text: content.body, at: trigger.timestamp }),
    cancelScheduledNotificationAsync: async (id) => phone.notifications.delete(id),
  },
  ExpoScreenOrientation: {
    getOrientationAsync: async () => phone.orientation,
    getOrientationLockAsync: async () => 0,
    addListener: (_, listener) => listen(phone.orientationListeners, listener),
  },
  ExpoSharing: { shareAsync: async (uri) => phone.shared.push(uri) },
  PayWidget: {
    writeSnapshot: async (json) => (phone.snapshot = JSON.parse(json)),
    clearSnapshot: async () => (phone.snapshot = null),
    countWidgets: async () => 1,
  },
  // The app is its own build, not a guest in Expo Go.
  ExpoGo: null,
};

// Any other module, the file system among them, is the stand-in that Expo publishes.
const core = jest.requireMock('expo-modules-core');
for (const lookup of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const published = core[lookup];
  core[lookup] = (name) => (name in EXPO_MODULES ? EXPO_MODULES[name] : published(name));
}

function writeEach(items, change, done) {
  for (const item of items) {
    if (phone.writesLeft-- <= 0) return done([{ message: 'disk full' }]);
    change(item);
  }
  done(null);
}

const dialogPicker = (action) => ({
  open: async () => ({ action, timestamp: phone.pickedDate.getTime(), utcOffset: 0 }),
  dismiss: async () => true,
});

const REACT_NATIVE_MODULES = {
  RNCAsyncStorage: {
    multiGet: (keys, done) =>
      phone.readsFail
        ? done([{ message: 'unreadable' }])
        : done(
            null,
            keys.map((key) => [key, phone.storage.get(key) ?? null]),
          ),
    multiSet: (pairs, done) => writeEach(pairs, (pair) => phone.storage.set(...pair), done),
    multiRemove: (keys, done) => writeEach(keys, (key) => phone.storage.delete(key), done),
    getAllKeys: (done) => done(null, [...phone.storage.keys()]),
  },
  RNCDatePicker: dialogPicker('dateSetAction'),
  RNCMaterialDatePicker: dialogPicker('dateSetAction'),
  RNCTimePicker: dialogPicker('timeSetAction'),
  RNCMaterialTimePicker: dialogPicker('timeSetAction'),
  RNCNetInfo: {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({ isConnected: true }),
  },
  RNViewShot: { captureRef: async () => 'cG5n' },
};
for (const [name, value] of Object.entries(REACT_NATIVE_MODULES)) {
  Object.defineProperty(NativeModules, name, { value });
}

// A capture asks for the native view's tag, and Jest's views have none.
Object.assign(View.prototype, { _nativeTag: 1 });
