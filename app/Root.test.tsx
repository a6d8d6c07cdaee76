import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform, StatusBar, StyleSheet } from 'react-native';

import { analytics } from '@/services/analytics';
import { useClock } from '@/stores/clock';
import {
  byId,
  launch,
  openFromDrawer,
  pick,
  press,
  setAppState,
  wait,
} from '@/tests/support/drive';
import { phone } from '@/tests/support/phone';
import { at, SALARIED } from '@/tests/support/samples';

test('a Korean part-timer gets from an empty app to both counters and a widget snapshot', async () => {
  phone.language = 'ko';
  await launch();
  await press(/시급/, 'radio');
  await press('다음');
  await pick('입사일', new Date(2025, 0, 6, 0, 30));
  await press('다음');
  fireEvent(byId('hourly-wage'), 'change', { nativeEvent: { text: '1만 원' } });
  fireEvent(byId('weekly-hours'), 'change', { nativeEvent: { text: '20' } });
  await press('다음');
  await press('시작하기');

  expect(byId('month-pay')).toHaveTextContent('185,023.04원');
  expect(byId('severance-amount')).toHaveTextContent('2,041,770.18원');
  expect(phone.snapshot).toMatchObject({
    state: 'accruing',
    severance: expect.closeTo(2_041_770.18, 1),
  });
});

test('digits tick every second, and their spoken label every ten', async () => {
  await launch(SALARIED);
  await wait(9_000);
  expect(byId('month-pay')).toHaveTextContent('₩532,268.14');
  expect(screen.getByLabelText('Earned this month, ₩532,258')).toBeVisible();
  await wait(1_000);
  expect(screen.getByLabelText('Earned this month, ₩532,269')).toBeVisible();
});

test('nothing ticks in the background, and the return tells what grew', async () => {
  await launch(SALARIED);
  await setAppState('background');
  const stoppedAt = useClock.getState();
  await wait(3_600_000);
  expect(useClock.getState()).toBe(stoppedAt);
  await setAppState('active');
  expect(byId('since-last-check')).toHaveTextContent(/pay \+₩4,032 · severance \+₩335/);
});

test.each(['2027-02-01', '2027-01-06T09:00:00'])(
  'what grew is no longer told once the clock reads %s',
  async (later) => {
    await launch(SALARIED);
    await setAppState('background');
    await wait(60_000);
    await setAppState('active');
    await wait(5_000);
    expect(byId('since-last-check')).not.toBeNull();
    jest.setSystemTime(at(later));
    await wait(1_000);
    expect(byId('since-last-check')).toBeNull();
  },
);

test('opening reports widget use, and builds the snapshot only after the first numbers', async () => {
  const track = jest.spyOn(analytics, 'track');
  await launch(SALARIED);
  expect([byId('month-pay') !== null, phone.snapshot]).toEqual([true, null]);
  await wait(1_000);
  expect(phone.snapshot.monthlyTotal).toBe(3_000_000);
  expect(track.mock.calls).toEqual(expect.arrayContaining([['app_opened'], ['widget_used']]));
});

test('at the largest text size the counters keep the size that fits', async () => {
  const digits = () => {
    const { style, allowFontScaling } = byId('month-pay').props;
    return [StyleSheet.flatten(style).fontSize, allowFontScaling];
  };
  await launch(SALARIED, [320, 568]);
  const [size] = digits();
  screen.unmount();
  await launch(SALARIED, [320, 568, 3.57]);
  expect(digits()).toEqual([size, false]);
});

test('at twice the text size a label stands above its field, free to wrap', async () => {
  await launch(SALARIED, [390, 844, 2]);
  await openFromDrawer('Salary History');
  await press('Add a pay change');
  const label = screen.getByText('Monthly salary, before tax', { includeHiddenElements: true });
  expect(label.props.numberOfLines).toBeUndefined();
  expect(screen.getByLabelText('Monthly salary, before tax')).toHaveDisplayValue('3,000,000');
});

test.each(['granted', 'denied', 'rejects'])(
  'notification permission that is %s',
  async (permission) => {
    phone.permission = permission;
    await launch(SALARIED);
    await openFromDrawer('Settings');
    expect(phone.calls).toEqual([]);
    await press(/Milestone notifications/, 'switch');

    const granted = permission === 'granted';
    expect(phone.calls).toEqual(Platform.OS === 'android' ? ['channel', 'ask'] : ['ask']);
    expect(screen.getByRole('switch', { name: /Milestone/, checked: granted })).toBeVisible();
    expect(screen.queryByText(/Notifications are not allowed/) === null).toBe(granted);
    expect(phone.notifications.size).toBe(granted ? 1 : 0);
  },
);

test.each(['passbook', 'flip'])(
  'in %s a milestone is celebrated without notifications, and shared as a file',
  async (theme) => {
    await launch({ entries: [{ from: '2025-01-06', monthly: 510_761 }], profile: { theme } });
    await wait(33_000);
    expect(byId('celebration')).toBeNull();
    await wait(1_000);
    expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle).toBe(
      theme === 'flip' ? 'light-content' : 'dark-content',
    );
    await press('Make card');
    expect(phone.shared.map((uri) => new File(uri).exists)).toEqual([true]);
  },
);

test('a failed write shows an error, keeps the value, and can be tried again', async () => {
  await launch(SALARIED);
  phone.writesLeft = 0;
  await press('Hide amounts');
  expect(byId('month-pay')).toHaveTextContent('•••••');
  expect(screen.getByText(/Could not save/)).toBeVisible();
  expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
  phone.writesLeft = Infinity;
  await press('Try again');
  expect(screen.queryByText(/Could not save|Not saved/)).toBeNull();
  expect(phone.storage.get('sst.profile')).toContain('"hideAmounts":true');
});

test('the notification switch goes off once its permission is taken back', async () => {
  await launch({ ...SALARIED, profile: { notifyMilestones: true } });
  await openFromDrawer('Settings');
  expect(screen.getByRole('switch', { name: /Milestone/ })).toBeChecked();
  await setAppState('background');
  phone.permission = 'denied';
  await setAppState('active');
  expect(screen.getByRole('switch', { name: /Milestone/ })).not.toBeChecked();
});

test('the glow has the offset without which iOS draws none', async () => {
  await launch({ ...SALARIED, profile: { theme: 'deskclock' } });
  expect(byId('month-pay')).toHaveStyle({ textShadowOffset: { width: 0, height: 0 } });
});
