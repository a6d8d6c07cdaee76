import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, ScrollView } from 'react-native';

import { byId, launch, openFromDrawer, pick, press, pressBack, wait } from '@/tests/support/drive';
import { phone } from '@/tests/support/phone';
import { SALARIED } from '@/tests/support/samples';

test('Back asks about unsaved changes, in a dialog that takes the first tap', async () => {
  await launch(SALARIED);
  await press('Change pay');
  fireEvent(byId('monthly-amount'), 'change', { nativeEvent: { text: '330만' } });
  await pressBack();
  expect(
    screen.UNSAFE_getByType(Modal).findByType(ScrollView).props.keyboardShouldPersistTaps,
  ).toBe('handled');
  await press('Discard');
  expect(byId('monthly-amount')).toBeNull();
  expect(byId('period-total')).toHaveTextContent('₩3,000,000');
});

test('Home stands still under a form, and catches up on the return', async () => {
  await launch(SALARIED);
  await press('Change pay');
  await wait(9_000);
  expect(byId('month-pay')).toHaveTextContent('₩532,258.06');
  await press('Cancel');
  expect(byId('month-pay')).toHaveTextContent('₩532,268.14');
});

test('only a quick second tap on the spot of one that changed the screen is taken away', async () => {
  const taken = (pageX, timestamp) =>
    byId('repeat-guard').props.onStartShouldSetResponderCapture({
      nativeEvent: { pageX, pageY: 0, timestamp },
    });
  await launch(SALARIED);
  taken(0, 1_000);
  await press('Hide amounts');
  expect(taken(0, 1_100)).toBe(false);
  await press('Change pay');
  expect([taken(5, 1_350), taken(5, 1_400)]).toEqual([true, false]);
  await press('Cancel');
  expect(taken(100, 1_410)).toBe(false);
});

test('steps and errors are announced', async () => {
  await launch();
  await press('Next');
  await press('Next');
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.slice(-2)).toEqual([
    ['Step 2 of 4. When did you start?'],
    ['Choose a date.'],
  ]);
});

test('work hours come from the platform’s time picker', async () => {
  await launch(SALARIED);
  await openFromDrawer('Settings');
  await press(/Work hours and payday/);
  await pick('End', new Date(2027, 0, 6, 17, 30));
  await press('Save');
  expect(phone.storage.get('sst.profile')).toContain('"start":"09:00","end":"17:30"');
});

test('the leaving screen draws its chart and steps by a day', async () => {
  await launch(SALARIED);
  await press('Leaving date');
  await press('A day earlier');
  expect(byId('leaving-curve')).not.toBeNull();
  expect(byId('leaving-owed')).toHaveTextContent('₩5,869,565');
});
