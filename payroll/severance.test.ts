import * as fc from 'fast-check';

import { life, SEEDED } from '@/tests/support/arbitraries';
import { hourly, planOf, SALARIED } from '@/tests/support/samples';
import { dateOf, dayOf } from '@/units/days';

import { expectedUnlock, severanceOn, unlockDay } from './severance';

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
  expect(short).toEqual({ state: 'ineligible', countedDays: 92, fourWeeks: null, accrual: null });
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
