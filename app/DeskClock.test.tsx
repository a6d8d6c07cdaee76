import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import {
  byId,
  launch,
  openFromDrawer,
  press,
  pressBack,
  setAppState,
  setWindow,
  wait,
} from '@/tests/support/drive';
import { phone } from '@/tests/support/phone';
import { SALARIED } from '@/tests/support/samples';

const LANDSCAPE = [844, 390];
const awake = () => phone.awakeTags.size > 0;

async function setBattery(state) {
  phone.battery = state;
  act(() => phone.batteryListeners.forEach((listener) => listener()));
  await wait();
}

async function resize(width, height, orientation, eventAfter = 0) {
  phone.orientation = orientation;
  setWindow(width, height);
  await wait(eventAfter);
  phone.orientationListeners.forEach((listener) => listener({ orientationInfo: { orientation } }));
  await wait(500);
}

test.each([
  ['CHARGING', true, /Plugged in/],
  ['FULL', true, /Plugged in/],
  ['NOT_CHARGING', true, /Plugged in/],
  ['UNPLUGGED', false, /On battery/],
  ['UNKNOWN', false, /Power unknown/],
  ['rejects', false, /Power unknown/],
])('with the battery %s, awake is %s', async (battery, expected, words) => {
  phone.battery = battery;
  await launch(SALARIED, LANDSCAPE);
  expect(awake()).toBe(expected);
  expect(byId('desk-awake')).toHaveTextContent(words);
});

test('it follows the plug and the background, and lets go on leaving', async () => {
  await launch(SALARIED, LANDSCAPE);
  await setBattery('CHARGING');
  expect(awake()).toBe(true);
  await setAppState('background');
  expect(awake()).toBe(false);
  await setAppState('active');
  expect(awake()).toBe(true);

  // Android sends no event for what happens in the background.
  await setAppState('background');
  phone.battery = 'UNPLUGGED';
  await setAppState('active');
  expect(awake()).toBe(false);

  await press('Keep on', 'switch');
  expect(awake()).toBe(true);
  await press('Leave the desk clock');
  expect([awake(), phone.batteryListeners.size]).toEqual([false, 0]);
});

test('a refusal is shown, and the counters go on', async () => {
  Object.assign(phone, { battery: 'CHARGING', keepAwakeFails: true });
  await launch(SALARIED, LANDSCAPE);
  await wait(1_000);
  expect(byId('desk-awake')).toHaveTextContent(/Not allowed/);
  expect(byId('desk-month-pay')).toHaveTextContent('₩532,259.18');
});

test('Back leaves it until the next rotation', async () => {
  await launch(SALARIED, LANDSCAPE);
  await pressBack();
  expect(byId('desk-clock')).toBeNull();
  await resize(390, 844, 'portrait');
  await resize(844, 390, 'landscape');
  expect(byId('desk-clock')).not.toBeNull();
});

test('on a tablet only a real, lasting rotation from Home opens it', async () => {
  await launch(SALARIED, [820, 1180]);
  await resize(820, 700, 'portrait');
  expect(byId('desk-clock')).toBeNull();
  await resize(820, 1180, 'portrait');

  setWindow(1180, 820);
  await wait(100);
  await resize(820, 1180, 'portrait');
  expect(byId('desk-clock')).toBeNull();

  await resize(1180, 820, 'landscape');
  expect(byId('desk-clock')).not.toBeNull();
});

test('it never opens over a form', async () => {
  await launch(SALARIED);
  await openFromDrawer('Salary History');
  await press('Add a pay change');
  await resize(844, 390, 'landscape');
  expect([byId('desk-clock'), byId('monthly-amount')?.props.value]).toEqual([null, '3,000,000']);
});

test.each([false, true])('with a screen reader %s, the controls stay', async (reading) => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(reading);
  await launch(SALARIED, LANDSCAPE);
  await wait(7_000);
  const controls = expect(screen.getByTestId('desk-controls'));
  (reading ? controls : controls.not).toBeVisible();
});

test.each([360, 900])(
  'a tablet whose orientation event comes %d ms late still opens it',
  async (late) => {
    await launch(SALARIED, [820, 1180]);
    await resize(1180, 820, 'landscape', late);
    expect(byId('desk-clock')).not.toBeNull();
  },
);

test('Android’s navigation bar hides for it, and comes back', async () => {
  await launch(SALARIED);
  await press('Desk clock');
  expect(phone.navigationBarHidden).toBe(Platform.OS === 'android');
  await press('Leave the desk clock');
  expect(phone.navigationBarHidden).toBe(false);
});

test('a refused lock is asked for again within a minute', async () => {
  Object.assign(phone, { battery: 'CHARGING', keepAwakeFails: true });
  await launch(SALARIED, LANDSCAPE);
  phone.keepAwakeFails = false;
  await wait(60_000);
  await wait();
  expect(awake()).toBe(true);
});

test.each([
  ['UNKNOWN', true],
  ['UNPLUGGED', false],
])('with the battery %s, Keep on is remembered: %s', async (battery, remembered) => {
  phone.battery = battery;
  await launch(SALARIED, LANDSCAPE);
  await press('Keep on', 'switch');
  screen.unmount();
  await launch(null, LANDSCAPE);
  expect(awake()).toBe(remembered);
});
