import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import * as wording from '@/format/severance';
import { byId, launch, openFromDrawer, press, setAppState } from '@/tests/support/drive';
import { phone } from '@/tests/support/phone';
import { SALARIED } from '@/tests/support/samples';

function offer(text) {
  const file = new File(Paths.cache, 'picked.json');
  file.write(text);
  phone.pickedFile = file.uri;
}

test('a backup goes out by the share sheet, stays until the next launch, and comes in by the picker', async () => {
  await launch(SALARIED);
  await openFromDrawer('Settings');
  await press(/Save a backup/);
  const shared = new File(phone.shared[0]);
  const text = await shared.text();
  await setAppState('background');
  await setAppState('active');
  expect(shared.exists).toBe(true);

  screen.unmount();
  phone.storage = new Map();
  await launch();
  expect(shared.exists).toBe(false);
  await press('Restore from a backup');
  expect(screen.queryByText(/Restore this backup/)).toBeNull();
  offer(text);
  await press('Restore from a backup');
  expect(screen.getByText(/Started Jan 6, 2025/)).toBeVisible();
  await press('Restore');
  expect(byId('severance-amount')).toHaveTextContent('₩5,873,585.46');
});

test('a file over 5 MB is refused unread', async () => {
  await launch();
  offer(' '.repeat(5_000_001));
  await press('Restore from a backup');
  expect(screen.getByText(/over 5 MB/)).toBeVisible();
  expect(phone.storage.size).toBe(0);
});

test('a render error offers a retry, a backup and deleting', async () => {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(wording, 'severanceHeadline').mockImplementation(() => {
      throw new Error('cannot draw');
    }),
  ];
  await launch(SALARIED);
  await press('Save a backup');
  expect(await new File(phone.shared[0]).text()).toContain('"monthlyAmount":3000000');
  await press('Try again');
  await press('Delete all data');
  await press('Delete');
  spies.forEach((spy) => spy.mockRestore());
  expect([byId('onboarding') !== null, phone.storage.size]).toEqual([true, 0]);
});
