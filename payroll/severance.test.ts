import * as fc from 'fast-check';

import { life, SEEDED } from '@/tests/support/arbitraries';
import { at, hourly, planOf, SALARIED, savedData } from '@/tests/support/samples';
import { dateOf, dayOf } from '@/units/days';

import { goalAbove } from './goals';
import { withoutEntry, withStartDate } from './history';
import { checkLogAt, growthSince } from './lastCheck';
import { previewChange } from './preview';
import { expectedUnlock, midnightStep, severanceOn, unlockDay } from './severance';

const on = (sample, date) => severanceOn(planOf(sample), dayOf(date));

describe('the unlock', () => {
  test('is the first accruing day of any history', () =>
    fc.assert(
      fc.property(life, (sample) => {
        const plan = planOf(sample);
        let day = plan.startDay;
        const end = day + 3_500;
        while (day < end && severanceOn(plan, day).state !== 'accruing') day++;
        expect(unlockDay(plan)).toBe(day === end ? null : day);
      }),
      { ...SEEDED, numRuns: 40 },
    ));

  test('follows a scheduled pause, and is absent when the pause never ends', () => {
    const paused = hourly(['2026-06-01', 20], ['2027-02-01', 10], ['2027-03-01', 20]);
    expect(dateOf(expectedUnlock(planOf(paused)).day)).toBe('2027-06-29');
    expect(expectedUnlock(planOf(hourly(['2026-06-01', 20], ['2027-02-01', 10])))).toBeNull();
  });
});

test('under 15 hours the counted days are kept, with their amount once they make a year', () => {
  const short = on(hourly(['2026-10-01', 20], ['2027-01-01', 14]), '2027-01-06');
  expect(short).toEqual({ state: 'ineligible', countedDays: 92, accrual: null });
  const { amount } = on(hourly(['2025-01-06', 20], ['2027-01-06', 14]), '2027-01-06').accrual;
  expect(amount.from).toBeCloseTo(((1_042_857.142857 * 3) / 92) * 30 * 2, 2);
  expect(amount.to).toBe(amount.from);
});

test('the remainder after a settlement is owed only once total service makes a year', () => {
  const advanced = { interimSettlementDate: '2026-12-07' };
  expect(on({ ...SALARIED, advanced }, '2027-01-06').accrual.amount.from).toBeCloseTo(241_215.0, 1);
  const recent = { entries: [{ from: '2026-06-01', monthly: 3_000_000 }], advanced };
  expect(on(recent, '2027-01-06').accrual).toBeNull();
});

test('a DC balance dated before the settlement is ignored', () => {
  const advanced = {
    pensionType: 'DC',
    dcBalance: 9_000_000,
    dcBalanceDate: '2025-06-01',
    interimSettlementDate: '2026-01-06',
  };
  expect(on({ ...SALARIED, advanced }, '2027-01-06').accrual.contributions).toMatchObject({
    balanceIgnored: true,
    total: 3_000_000,
  });
});

test('on level pay the window steps severance down five times a year', () => {
  const plan = planOf(SALARIED);
  const steps = Array.from({ length: 365 }, (_, day) =>
    midnightStep(plan, dayOf('2027-01-01') + day),
  );
  expect(steps.filter((step) => step?.direction === 'down')).toHaveLength(5);
  expect(steps.filter((step) => step?.cause === 'lowerPay')).toHaveLength(0);
});

test.each([
  [0, 1e6],
  [2_999_999.999999994, 5e6],
  [30e6, 50e6],
  [50e6, 100e6],
  [149e6, 150e6],
])('the goal above %d is %d', (amount, goal) => expect(goalAbove(amount)).toBe(goal));

test('a raise today previews as nothing today and in full three months on', () => {
  const raised = { entries: [...SALARIED.entries, { from: '2027-01-06', monthly: 3_300_000 }] };
  const now = at('2027-01-06T12:00:00');
  expect(previewChange(planOf(SALARIED), planOf(raised), dayOf('2027-01-06'), now)).toEqual({
    today: { day: dayOf('2027-01-06'), before: 5_873_585, after: 5_873_585, difference: 0 },
    reflected: {
      day: dayOf('2027-04-06'),
      before: 6_739_726,
      after: 7_413_698,
      difference: 673_972,
    },
  });
});

describe('the history', () => {
  const data = savedData({
    ...hourly(['2024-01-01', 20], ['2025-01-01', 14], ['2026-01-01', 30]),
    advanced: { interimSettlementDate: '2025-03-01', dcBalance: 5, dcBalanceDate: '2026-03-01' },
  });
  const terms = ({ salaryEntries }) =>
    salaryEntries.map(({ effectiveDate, weeklyHours }) => `${effectiveDate} ${weeklyHours}`);

  test('starts with the entry in force when the start date moves later', () => {
    const moved = withStartDate(data, '2025-06-01');
    expect(terms(moved)).toEqual(['2025-06-01 14', '2026-01-01 30']);
    expect(moved.advancedSettings).toMatchObject({ interimSettlementDate: null, dcBalance: 5 });
  });

  test('stretches its first entry when the start date moves earlier', () =>
    expect(terms(withStartDate(data, '2020-01-01'))).toEqual([
      '2020-01-01 20',
      '2025-01-01 14',
      '2026-01-01 30',
    ]));

  test('keeps its first entry', () =>
    expect(withoutEntry(data.salaryEntries, 'entry-2024-01-01')).toHaveLength(3));
});

describe('since the last check', () => {
  const between = (from, to) => {
    const plan = planOf(SALARIED);
    return growthSince(plan, checkLogAt(plan, at(from)), at(to));
  };

  test('both amounts grow', () =>
    expect(between('2027-01-06', '2027-01-07')).toEqual([
      { kind: 'pay', amount: expect.closeTo(96_774.19, 1) },
      { kind: 'severance', amount: expect.closeTo(8_040.5, 1) },
    ]));

  test('growth under one won is left out', () =>
    expect(between('2027-01-06', '2027-01-06T00:00:02').map(({ kind }) => kind)).toEqual(['pay']));

  test('a rollover and an unlock replace their jumps', () =>
    expect(between('2025-12-30', '2026-01-07')).toMatchObject([
      { kind: 'rollover', finished: { total: 3_000_000 } },
      { kind: 'unlocked' },
    ]));

  test('a clock set back tells nothing', () =>
    expect(between('2027-02-07', '2027-01-30')).toEqual([]));
});
