import * as fc from 'fast-check';

import { life, SEEDED } from '@/tests/support/arbitraries';
import { hourly, planOf } from '@/tests/support/samples';
import { dateOf, dayAt, dayOf } from '@/units/days';
import { cut } from '@/units/rounding';

import { firstPaidDay, judgePayout, leavingOn } from './leaving';
import { advisor } from './leavingAdvice';
import { curveOver } from './leavingCurve';
import { severanceOn } from './severance';

const [TODAY, LATEST] = [dayOf('2027-01-07'), dayOf('2037-01-07')];
const SINCE_2022 = [{ from: '2022-03-02', monthly: 3_500_000 }];
const adviceFor = (entries, date) =>
  advisor(
    planOf({ entries }),
    TODAY,
    LATEST,
  )(dayOf(date)).map((advice) => ({ ...advice, day: dateOf(advice.day) }));

test('with no later record and no short last stretch, it equals the counter at the next 00:00', () =>
  fc.assert(
    fc.property(life, (sample) => {
      const [plan, lastDay] = [planOf(sample), dayAt(sample.now)];
      const { state, accrual } = severanceOn(plan, lastDay + 1);
      fc.pre(state === 'accruing' && lastDay - dayOf(sample.entries.at(-1).from) >= 28);
      expect(leavingOn(plan, lastDay).owed).toBe(cut(accrual.amount.from));
    }),
    SEEDED,
  ));

test('whatever is dated after the last working day is ignored', () => {
  const advanced = {
    pensionType: 'DC',
    dcJoinDate: '2026-06-01',
    interimSettlementDate: '2026-06-01',
    dcBalance: 1,
    dcBalanceDate: '2026-06-01',
  };
  const later = planOf({
    entries: [...SINCE_2022, { from: '2026-06-01', wage: 1, hours: 1 }],
    advanced,
  });
  expect(leavingOn(later, dayOf('2026-05-31'))).toEqual(
    leavingOn(planOf({ entries: SINCE_2022 }), dayOf('2026-05-31')),
  );
});

test('the first paid day is the first of any history on which something is owed', () =>
  fc.assert(
    fc.property(life, (sample) => {
      const plan = planOf({ entries: sample.entries });
      const end = plan.startDay + 1_500;
      let day = plan.startDay;
      while (day <= end && leavingOn(plan, day).accrual === null) day++;
      fc.pre(sample.entries.every(({ monthly = 9, wage = 9 }) => Math.min(monthly, wage) > 3));
      expect(firstPaidDay(plan, plan.startDay, end)).toBe(day > end ? null : day);
    }),
    { ...SEEDED, numRuns: 40 },
  ));

test('pay from the payslips replaces pay and allowance, and leaves the bonus', () => {
  const plan = planOf({
    entries: SINCE_2022,
    advanced: { monthlyFixedAllowance: 500_000, annualBonus: 4_000_000 },
  });
  expect(leavingOn(plan, dayOf('2027-05-31'), 12_000_000).owed).toBe(
    Math.floor(((13_000_000 / 92) * 30 * 1_917) / 365),
  );
});

test('a payout is held against both bases', () => {
  const leaving = leavingOn(planOf({ entries: SINCE_2022 }), dayOf('2027-05-31'));
  expect(
    [17_000_000, 17_982_570, 21_200_000].map((stated) => judgePayout(leaving, stated)),
  ).toEqual(['lower', 'belowOrdinary', 'enough']);
});

describe('the advice', () => {
  test('counts the days to qualifying, ahead of the annual leave', () =>
    expect(adviceFor([{ from: '2026-03-02', monthly: 3e6 }], '2027-02-26')).toMatchObject([
      { kind: 'qualify', days: 3, amount: 3_000_000 },
      { kind: 'annualLeave', day: '2027-03-02', days: 15 },
    ]));

  test('names a better day nearby, and that it rests on the average wage', () =>
    expect(adviceFor(SINCE_2022, '2027-05-31')).toMatchObject([
      { kind: 'betterDay', day: '2027-05-28', averageWageOnly: true },
    ]));

  test('says nothing where later is simply more', () =>
    expect(adviceFor(SINCE_2022, '2027-10-01')).toEqual([]));

  test('gives 17 days of leave at five years', () =>
    expect(adviceFor(SINCE_2022, '2027-03-01')).toContainEqual(
      expect.objectContaining({ kind: 'annualLeave', days: 17 }),
    ));

  test('warns of a pay cut that is about to enter the window', () =>
    expect(
      adviceFor([...SINCE_2022, { from: '2027-10-01', monthly: 2e6 }], '2027-09-01')[0],
    ).toMatchObject({ kind: 'fall', day: '2027-12-31' }));

  test('has none for hours that never qualify', () =>
    expect(adviceFor(hourly(['2026-03-02', 10]).entries, '2027-02-26')).toEqual([]));
});

test('the curve marks the unlock, the anniversary and a raise fully reflected', () => {
  const plan = planOf({
    entries: [
      { from: '2026-03-02', monthly: 3e6 },
      { from: '2027-07-01', monthly: 4e6 },
    ],
  });
  expect(
    curveOver(plan, { from: TODAY, to: TODAY + 366 }, TODAY).marks.map(
      ({ kind, day }) => `${kind} ${dateOf(day)}`,
    ),
  ).toEqual(['unlock 2027-03-01', 'anniversary 2027-03-02', 'raise 2027-09-30']);
});
