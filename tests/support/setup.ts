import 'react-native-gesture-handler/jestSetup';

import { AppState } from 'react-native';

import { useSaved } from '@/stores/saved';

import * as mockPhone from './phone';
import { NOON } from './samples';

jest.mock('@react-native-async-storage/async-storage', () => mockPhone.asyncStorage);
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) =>
    name === 'PayWidget'
      ? mockPhone.payWidget
      : jest.requireActual('expo').requireOptionalNativeModule(name),
}));
jest.mock('expo-battery', () => mockPhone.battery(jest.requireActual('expo-battery').BatteryState));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => mockPhone.fileSystem);
jest.mock('expo-keep-awake', () => mockPhone.keepAwake);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: mockPhone.phone.language }],
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: () => null }));
jest.mock('expo-notifications', () => mockPhone.notifications);
jest.mock('expo-screen-orientation', () => ({
  getOrientationAsync: async () => 'portrait',
  addOrientationChangeListener: (listener) =>
    mockPhone.listen(mockPhone.phone.orientationListeners, listener),
}));
jest.mock('expo-sharing', () => ({ shareAsync: async (uri) => mockPhone.phone.shared.push(uri) }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'png' }));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOON) });
  mockPhone.resetPhone();
  useSaved.setState({ status: 'loading' }, true);
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) =>
    mockPhone.listen(mockPhone.phone.appStateListeners, listener);
});
