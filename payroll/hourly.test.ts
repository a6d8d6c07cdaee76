import * as fc from 'fast-check';

import { life, SEEDED, wageAndHours } from '@/tests/support/arbitraries';
import { planOf, savedData } from '@/tests/support/samples';
import { dateOf, dayAt, dayOf } from '@/units/days';

import { monthByPart } from './hourly';
import { minimumWageDay, missedMinimumWage, overtakenByMinimum } from './minimumWage';
import { gainAtFifteenHours } from './nearFifteen';
import { spanOn } from './plan';
import { severanceOn } from './severance';
import { monthlyAmount } from './wage';

const TODAY = dayOf('2027-01-07');
const entriesOf = (...entries) => savedData({ entries }).salaryEntries;
const pay = (terms) => entriesOf({ from: '2026-12-01', ...terms })[0];

test('a wage and hours alone give the plain monthly amount', () =>
  fc.assert(
    fc.property(wageAndHours, ({ wage, hours }) => {
      const paidHours = hours + (hours >= 15 ? Math.min((hours / 40) * 8, 8) : 0);
      expect(monthlyAmount(pay({ wage, hours }))).toBeCloseTo((wage * paidHours * 365) / 7 / 12, 4);
    }),
    SEEDED,
  ));

test('the parts of a month add up to it', () =>
  fc.assert(
    fc.property(life, (sample) => {
      for (const entry of savedData(sample).salaryEntries.filter(({ hourlyWage }) => hourlyWage)) {
        expect(monthByPart(entry).reduce((sum, { amount }) => sum + amount, 0)).toBeCloseTo(
          monthlyAmount(entry),
          4,
        );
      }
    }),
    SEEDED,
  ));

test('under 15 hours there is always the banner', () =>
  fc.assert(
    fc.property(life, (sample) => {
      const [plan, day] = [planOf(sample), dayAt(sample.now)];
      const { weeklyHours, underFifteenHours } = spanOn(plan, day).entry;
      fc.pre(underFifteenHours || (weeklyHours ?? 40) < 15);
      const { state, underHours } = severanceOn(plan, day);
      expect(state === 'ineligible' || underHours).toBe(true);
    }),
    SEEDED,
  ));

test('12 and 20 hours in turn count throughout, and a light week says that it does', () => {
  const entries = Array.from({ length: 80 }, (_, week) => ({
    from: dateOf(TODAY - (78 - week) * 7),
    wage: 11_000,
    hours: week % 2 ? 12 : 20,
  }));
  const plan = planOf({ entries });
  expect(severanceOn(plan, TODAY)).toMatchObject({ state: 'accruing', countedDays: 78 * 7 });
  expect(severanceOn(plan, TODAY - 1)).toMatchObject({ state: 'ineligible', fourWeeks: 'counts' });
});

test('from 12 hours up to 15 it tells what reaching 15 would add', () => {
  const gainAt = (hours, more) => gainAtFifteenHours(pay({ wage: 10_700, hours, ...more }), TODAY);
  expect(gainAt(14)).toEqual({
    monthly: expect.closeTo(185_976.19, 1),
    severance: expect.closeTo(818_699.53, 1),
  });
  expect([gainAt(11.9), gainAt(15), gainAt(14, { daysPerWeek: 1 })]).toEqual([null, null, null]);
});

describe('the minimum wage', () => {
  test('applies to the wage without its holiday allowance', () => {
    const missed = (wage) =>
      missedMinimumWage(pay({ wage, hours: 20, holidayPayIncluded: true }), TODAY);
    expect([missed(12_839).raised.hourlyWage, missed(12_840)]).toEqual([12_840, null]);
  });

  test('of a new year overtakes an older wage, but not one entered for that year', () => {
    const since = (from) => overtakenByMinimum(entriesOf({ from, wage: 10_320, hours: 20 }), TODAY);
    expect(since('2026-12-01')).toMatchObject({ minimum: 10_700, newYear: dayOf('2027-01-01') });
    expect(since('2027-01-02')).toBeNull();
  });

  test('is that of its own time for old pay, and today’s for pay in force', () => {
    const entries = entriesOf(
      { from: '2024-03-01', monthly: 1 },
      { from: '2025-03-01', monthly: 2 },
    );
    const days = ['2024-03-01', '2025-03-01', '2028-01-01'].map((date) =>
      dateOf(minimumWageDay(entries, dayOf(date), TODAY)),
    );
    expect(days).toEqual(['2024-03-01', '2027-01-07', '2028-01-01']);
  });
});
