import * as fc from 'fast-check';

import cases from '@/tests/fixtures/workedCases.json';
import { life, SEEDED } from '@/tests/support/arbitraries';
import { at, planOf } from '@/tests/support/samples';
import { dateOf, dayAt, dayOf, midnight } from '@/units/days';

import { figuresOn } from './figures';
import { nextGoal } from './goals';
import { nextPayday } from './holidays';
import { leavingOn } from './leaving';
import { valueAt } from './line';
import { spanOn } from './plan';
import { retirementTax, taxAt } from './tax';
import { phaseAt, phasesOn } from './workday';

afterEach(() => setZone('Asia/Seoul'));

function flatFigures(plan, now) {
  const { day, period, pay, severance } = figuresOn(plan, dayAt(now));
  const { accrual } = severance;
  return {
    monthPay: valueAt(pay, now),
    periodTotal: period.total,
    monthlyAmount: spanOn(plan, day).monthly,
    state: severance.state,
    daysLeft: severance.daysLeft,
    progressPercent: severance.percent,
    ...(severance.state === 'accruing' && {
      severance: valueAt(accrual.amount, now),
      windowDays: accrual.wage?.keptDays,
      ordinaryBasis: accrual.ordinary ? valueAt(accrual.ordinary.amount, now) : undefined,
      goal: nextGoal(accrual, now).goal,
      daysToGoal: nextGoal(accrual, now).days,
      taxTotal: taxAt(accrual, now).total,
    }),
  };
}

test.each(cases.figures)('worked case: $name', (sample) => {
  setZone(sample.zone ?? 'Asia/Seoul');
  const [plan, now] = [planOf(sample), at(sample.now)];
  const leaving = sample.lastWorkingDay && leavingOn(plan, dayOf(sample.lastWorkingDay));
  const figures = {
    ...flatFigures(plan, now),
    todayPay: valueAt(phaseAt(phasesOn(plan, sample.workweek, dayAt(now)), now).pay, now),
    daysToPayday: sample.payday && nextPayday(sample.payday, dayAt(now)) - dayAt(now),
    leavingOwed: leaving?.owed,
    leavingAfterTax: leaving?.afterTax,
  };
  const misses = Object.entries(sample.expect).filter(
    ([name, expected]) =>
      figures[name] !== expected && !(Math.abs(figures[name] - expected) <= 0.01),
  );
  expect(misses.map(([name, expected]) => [name, figures[name], expected])).toEqual([]);
  expect(figures.ordinaryBasis === undefined).toBe(sample.expect.ordinaryBasis === undefined);
  if (sample.published) {
    const { field, figure, within } = sample.published;
    expect(Math.abs(figures[field] - figure)).toBeLessThanOrEqual(within);
  }
});

test.each(cases.tax)('tax on $payout after $serviceYears years', (sample) => {
  expect(retirementTax(sample.payout, sample.serviceYears)).toMatchObject({
    incomeTax: sample.incomeTax,
    localTax: sample.localTax,
  });
});

// Santiago skips midnight itself, and Lord Howe moves by half an hour.
describe.each(['Asia/Seoul', 'America/New_York', 'America/Santiago', 'Australia/Lord_Howe'])(
  'in %s',
  (zone) => {
    beforeEach(() => setZone(zone));
    const holds = (check) => fc.assert(fc.property(life, check), SEEDED);

    test('every day begins at its own midnight', () => {
      for (let day = dayOf('2026-01-01'); day < dayOf('2028-01-01'); day++) {
        expect([dayAt(midnight(day)), dayAt(midnight(day) - 1)]).toEqual([day, day - 1]);
      }
    });

    test('pay starts at zero, never falls within a period and reaches its total', () =>
      holds((sample) => {
        const plan = planOf(sample);
        const { period } = figuresOn(plan, dayAt(sample.now));
        let reached = 0;
        for (let day = period.first; day <= period.last; day++) {
          const { pay } = figuresOn(plan, day);
          expect([pay.from, pay.to >= pay.from]).toEqual([reached, true]);
          reached = pay.to;
        }
        expect(reached).toBe(period.total);
      }));

    test('severance never falls within a day', () =>
      holds((sample) => {
        const { accrual } = figuresOn(planOf(sample), dayAt(sample.now)).severance;
        if (accrual) expect(accrual.amount.to).toBeGreaterThanOrEqual(accrual.amount.from);
      }));

    test('an entry that repeats the same pay changes nothing', () =>
      holds((sample) => {
        const from = dateOf(dayAt(sample.now) - 17);
        const index = sample.entries.findLastIndex((entry) => entry.from <= from);
        fc.pre(index >= 0 && sample.entries[index].from !== from);
        const entries = sample.entries.toSpliced(index + 1, 0, { ...sample.entries[index], from });
        const expected = Object.entries(flatFigures(planOf(sample), sample.now)).map(
          ([name, value]) => [name, typeof value === 'number' ? expect.closeTo(value, 2) : value],
        );
        expect(flatFigures(planOf({ ...sample, entries }), sample.now)).toEqual(
          Object.fromEntries(expected),
        );
      }));

    test('no valid input gives NaN, infinity or a negative', () =>
      holds((sample) => {
        const numbers = Object.values(flatFigures(planOf(sample), sample.now)).filter(
          (value) => typeof value === 'number',
        );
        expect(numbers.filter((value) => !(Number.isFinite(value) && value >= 0))).toEqual([]);
      }));
  },
);
