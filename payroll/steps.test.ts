import { away, planOf, SALARIED } from '@/tests/support/samples';
import { dayOf } from '@/units/days';

import { stepBetween } from './steps';

function fallsIn2027(sample) {
  const days = Array.from({ length: 365 }, (_, offset) => dayOf('2027-01-01') + offset);
  const plan = planOf(sample);
  return days
    .map((day) => stepBetween(plan, day - 1, day))
    .filter((step) => step?.direction === 'down')
    .map(({ cause }) => cause);
}

test('on level pay the window steps severance down five times a year', () =>
  expect(fallsIn2027(SALARIED)).toEqual(Array(5).fill('window')));

test('a fall over several days names both lengths of the window', () =>
  expect(stepBetween(planOf(SALARIED), dayOf('2027-05-28'), dayOf('2027-06-02'))).toEqual({
    cause: 'window',
    direction: 'down',
    daysBefore: 89,
    days: 92,
  }));

test('a pay cut entering the window is named as that', () => {
  const plan = planOf({
    entries: [...SALARIED.entries, { from: '2027-01-01', monthly: 2_000_000 }],
  });
  expect(stepBetween(plan, dayOf('2027-01-05'), dayOf('2027-01-06'))).toMatchObject({
    cause: 'lowerPay',
  });
});

test('on level pay, an absence is never blamed on pay or on the window', () =>
  expect(
    new Set(fallsIn2027({ ...SALARIED, absences: [away('2027-01-01', '2027-10-15')] })),
  ).toEqual(new Set(['absence'])));
