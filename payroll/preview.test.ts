import { at, planOf, SALARIED } from '@/tests/support/samples';
import { dayOf } from '@/units/days';

import { previewChange } from './preview';

test('a raise today previews as nothing today and in full three months on', () => {
  const raised = { entries: [...SALARIED.entries, { from: '2027-01-06', monthly: 3_300_000 }] };
  const now = at('2027-01-06T12:00:00');
  expect(previewChange(planOf(SALARIED), planOf(raised), dayOf('2027-01-06'), now)).toEqual({
    unchangedBecause: 'lags',
    today: { day: dayOf('2027-01-06'), before: 5_873_585, after: 5_873_585, difference: 0 },
    reflected: {
      day: dayOf('2027-04-06'),
      before: 6_739_726,
      after: 7_413_698,
      difference: 673_972,
    },
  });
});

function previewOfRaise(advanced, [old, raised]) {
  const entries = [{ from: '2020-05-11', monthly: old }];
  const changed = planOf({
    entries: [...entries, { from: '2027-01-06', monthly: raised }],
    advanced,
  });
  return previewChange(
    planOf({ entries, advanced }),
    changed,
    dayOf('2027-01-06'),
    at('2027-01-06'),
  );
}

test('for DC, a raise is fully reflected after a year', () =>
  expect(previewOfRaise({ pensionType: 'DC' }, [3_000_000, 3_366_000])).toMatchObject({
    // 125 days of a 365-day service year, and 240 of a 366-day one.
    reflected: { day: dayOf('2028-01-06'), difference: 365_342 },
    unchangedBecause: 'lagsDc',
  }));

test('today is not called unchanged when leave pay moves it', () => {
  const { today, unchangedBecause } = previewOfRaise(
    { unusedLeaveDays: 7.5 },
    [4_200_000, 4_800_000],
  );
  expect([today.difference > 0, unchangedBecause]).toEqual([true, null]);
});
