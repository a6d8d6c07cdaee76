import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

import { Root } from '@/app/Root';

import { phone } from './phone';
import { savedData, storedPairs } from './samples';

export const wait = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export function setWindow(width, height, fontScale = 1) {
  const size = { width, height, scale: 3, fontScale };
  act(() => Dimensions.set({ window: size, screen: size }));
}

export async function launch(sample, size = [390, 844]) {
  if (sample) phone.storage = new Map(storedPairs(savedData(sample)));
  setWindow(...size);
  render(<Root />);
  await wait();
  await wait();
}

export async function setAppState(state) {
  act(() => phone.appStateListeners.forEach((listener) => listener(state)));
  await wait();
}

export async function press(name, role = 'button') {
  await act(async () => void fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
  await wait();
}

export async function openFromDrawer(name) {
  await press('Open menu');
  // The drawer unhides itself from the UI thread, which Jest does not run.
  fireEvent.press(screen.getByText(name, { includeHiddenElements: true }));
  await wait();
}

/** Ticking digits are hidden from screen readers, so they are looked up among hidden elements. */
export const byId = (id) => screen.queryByTestId(id, { includeHiddenElements: true });

export async function pressBack() {
  act(() => void [...phone.backListeners].findLast((listener) => listener()));
  await wait();
}

/** Answers the platform's picker behind a field: Android's dialog, or iOS's wheels. */
export async function pick(field, date) {
  phone.pickedDate = date;
  await press(field);
  if (Platform.OS === 'android') return;
  const wheels = screen.UNSAFE_root.find(({ type }) => type === 'RNDateTimePicker');
  fireEvent(wheels, 'change', { nativeEvent: { timestamp: date.getTime() } });
  await press(/^(Done|완료)$/);
}
