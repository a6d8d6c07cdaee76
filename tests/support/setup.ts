import 'react-native-gesture-handler/jestSetup';
import './nativeModules';

import { Paths } from 'expo-file-system';
import { AppState, BackHandler } from 'react-native';

import { toast } from '@/stores/prompts';
import { useSaved } from '@/stores/saved';

import { listen, phone, resetPhone } from './phone';
import { NOON } from './samples';

// Its native part is a view that measures the screen, so this is the library's own stand-in.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOON) });
  resetPhone();
  Paths.cache.list().forEach((file) => file.delete());
  useSaved.setState({ status: 'loading' }, true);
  toast(null);
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => listen(phone.appStateListeners, listener);
  BackHandler.addEventListener = (_, listener) => listen(phone.backListeners, listener);
});
