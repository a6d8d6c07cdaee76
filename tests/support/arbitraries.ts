import * as fc from 'fast-check';

import { dateOf, dayOf, midnight } from '@/units/days';

import { away } from './samples';

export const SEEDED = { seed: 20270106, numRuns: 150 };

const amount = fc.oneof(
  fc.integer({ min: 1, max: 1_000_000_000 }),
  fc.integer({ min: 500_000, max: 9_000_000 }),
);

export const wageAndHours = fc.record({
  wage: fc.integer({ min: 1, max: 100_000 }),
  hours: fc
    .oneof(fc.integer({ min: 10, max: 800 }), fc.integer({ min: 100, max: 200 }))
    .map((tenths) => tenths / 10),
});

const length = fc.oneof(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 1, max: 30 }));

const pay = fc.oneof(
  fc.record({ monthly: amount }),
  wageAndHours,
  fc.tuple(amount, fc.nat(90), fc.nat(9)).map(([monthly, percent, rare]) => ({
    monthly,
    fixedOvertime: Math.floor((monthly * percent) / 100),
    underFifteenHours: rare === 5,
  })),
  wageAndHours.chain(({ wage, hours }) =>
    fc.record({
      wage: fc.constant(wage),
      hours: fc.constant(hours),
      daysPerWeek: fc.option(fc.integer({ min: 1, max: 7 })),
      nightHours: fc.nat(Math.floor(hours)),
      premiumsApply: fc.option(fc.boolean()),
      holidayPayIncluded: fc.boolean(),
    }),
  ),
);

/** A valid history with its settings, and an instant from before the start to years after it. */
export const life = fc
  .record({
    start: fc.integer({ min: dayOf('2015-01-01'), max: dayOf('2028-12-31') }),
    steps: fc.array(fc.tuple(length, pay), {
      minLength: 1,
      maxLength: 6,
    }),
    periodStartDay: fc.integer({ min: 1, max: 28 }),
    daysIn: fc.integer({ min: -40, max: 2_500 }),
    second: fc.integer({ min: 0, max: 86_399 }),
    settledAfter: fc.option(fc.nat(900), { freq: 2 }),
    balanceAfter: fc.option(fc.nat(900), { freq: 2 }),
    joinedAfter: fc.option(fc.nat(900), { freq: 2 }),
    breaks: fc.array(fc.tuple(fc.nat(700), length, fc.constantFrom(0, 1_500_000)), {
      maxLength: 3,
    }),
    advanced: fc.record({
      bonusIsRegular: fc.option(fc.boolean()),
      annualBonus: fc.nat(20_000_000),
      monthlyFixedAllowance: fc.nat(500_000),
      monthlyOvertime: fc.nat(500_000),
      unusedLeaveDays: fc.nat(30),
      pensionType: fc.constantFrom('severance', 'DB', 'DC'),
    }),
  })
  .map(
    ({
      start,
      steps,
      periodStartDay,
      daysIn,
      second,
      settledAfter,
      balanceAfter,
      joinedAfter,
      breaks,
      advanced,
    }) => {
      let next = start;
      const entries = steps.map(([length, terms]) => {
        next += length;
        return { from: dateOf(next - length), ...terms };
      });
      let free = start;
      const absences = breaks.map(([gap, days, monthlyPay]) => {
        free += gap + days;
        return away(dateOf(free - days), dateOf(free - 1), monthlyPay);
      });
      const inService = (days) => (days === null || days > daysIn ? null : dateOf(start + days));
      const dcBalanceDate = inService(balanceAfter);
      return {
        entries,
        absences,
        periodStartDay,
        now: midnight(start + daysIn) + second * 1000,
        advanced: {
          ...advanced,
          interimSettlementDate: inService(settledAfter),
          dcJoinDate: inService(joinedAfter),
          dcBalanceDate,
          dcBalance: dcBalanceDate && 7_000_000,
        },
      };
    },
  );
