import { SALARIED, savedData } from '@/tests/support/samples';
import { dayOf } from '@/units/days';

import { isLikelyCorrection, withEntryChange } from './entryChange';
import { likelyMeant } from './salary';

const entries = savedData(SALARIED).salaryEntries;
const [opened] = entries;

test('a new entry equal to the pay in force adds nothing', () =>
  expect(
    withEntryChange(entries, { ...opened, id: 'new', effectiveDate: '2027-01-06' }, null),
  ).toBe(entries));

test('a form saves only what it changed, unless the two changes do not fit together', () => {
  const elsewhere = [{ ...opened, fixedOvertime: 800_000 }];
  const saved = (monthlyAmount) => withEntryChange(elsewhere, { ...opened, monthlyAmount }, opened);
  expect(saved(3_300_000)).toMatchObject([{ monthlyAmount: 3_300_000, fixedOvertime: 800_000 }]);
  expect(saved(700_000)).toMatchObject([{ monthlyAmount: 700_000, fixedOvertime: null }]);
});

test('the only entry is corrected by default on the day it was made', () =>
  expect(
    ['2027-01-06', '2027-01-07'].map((date) => isLikelyCorrection(entries, dayOf(date))),
  ).toEqual([true, false]));

test.each([
  [42_000_000, 'month', { amount: 42_000_000, per: 'year' }],
  [300, 'month', { amount: 3_000_000, per: 'month' }],
  [4_200, 'month', { amount: 42_000_000, per: 'year' }],
  [4_200, 'year', { amount: 42_000_000, per: 'year' }],
  [10_000, 'month', null],
  [19_999_999, 'month', null],
  [300_000_000, 'year', null],
])('%d a %s probably means %j', (amount, per, meant) =>
  expect(likelyMeant({ amount, per })).toEqual(meant),
);
