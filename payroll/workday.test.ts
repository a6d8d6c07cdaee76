import * as fc from 'fast-check';

import { life, SEEDED } from '@/tests/support/arbitraries';
import { at, away, OFFICE, planOf, SALARIED, savedData } from '@/tests/support/samples';
import { dateOf, dayAt, dayOf, midnight } from '@/units/days';

import { nextPayday } from './holidays';
import { valueAt } from './line';
import { payByTimetable } from './timetable';
import { phaseAt, phasesOn } from './workday';

const shift = (start, end) => ({ start, end, breakStart: null, breakEnd: null });
const everyDay = (each) => ({ holidaysOff: false, days: Array(7).fill(each) });
const WITH_PREMIUMS = {
  entries: [{ from: '2026-01-05', wage: 10_000, hours: 40, premiumsApply: true }],
};

function standing(sample, workweek, local) {
  const phase = phaseAt(phasesOn(planOf(sample), workweek, dayAt(at(local))), at(local));
  return [phase.state, Math.round(valueAt(phase.pay, at(local)))];
}

test('the shifts of a month add up to the salary', () => {
  const days = Array.from({ length: 28 }, (_, offset) => dateOf(dayOf('2027-02-01') + offset));
  const total = days.reduce(
    (sum, date) => sum + standing(SALARIED, OFFICE, `${date}T23:00:00`)[1],
    0,
  );
  expect(total).toBeCloseTo(3_000_000, -2);
});

test.each([
  ['two hours past the eighth', '2027-01-11', 110_000],
  ['a whole shift past the week’s fortieth hour', '2027-01-16', 150_000],
  ['a public holiday, on which the fortieth hour does not apply', '2027-02-06', 160_000],
])('premiums cover %s', (_, date, pay) =>
  expect(standing(WITH_PREMIUMS, everyDay(shift('08:00', '18:00')), `${date}T20:00:00`)).toEqual([
    'done',
    pay,
  ]),
);

test('last night’s shift is today’s pay until tonight’s begins', () => {
  const nights = everyDay(shift('22:00', '06:00'));
  expect(standing(WITH_PREMIUMS, nights, '2027-01-12T21:59:59')).toEqual(['done', 120_000]);
  expect(standing(WITH_PREMIUMS, nights, '2027-01-12T23:00:00')).toEqual(['working', 15_000]);
});

test('there is no shift before the start date or in an unpaid absence', () => {
  expect(standing(SALARIED, OFFICE, '2025-01-03T15:00:00')).toEqual(['off', 0]);
  const absent = (pay) =>
    standing(
      { ...SALARIED, absences: [away('2027-01-01', null, pay)] },
      OFFICE,
      '2027-01-07T20:00:00',
    );
  expect([absent(0), absent(2_000_000)]).toEqual([
    ['off', 0],
    ['done', 100_000],
  ]);
});

test.each(['Asia/Seoul', 'America/New_York'])(
  'in %s, phases cover any day without a gap',
  (zone) => {
    setZone(zone);
    const time = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:30`);
    fc.assert(
      fc.property(life, time, time, (sample, start, end) => {
        const day = dayAt(sample.now);
        const lines = phasesOn(planOf(sample), everyDay(shift(start, end)), day).map(
          ({ pay }) => pay,
        );
        expect(lines[0].start <= midnight(day) && lines.at(-1).end >= midnight(day + 1)).toBe(true);
        expect(lines.slice(1).map((line) => line.start)).toEqual(
          lines.slice(0, -1).map((line) => line.end),
        );
        expect(lines.filter(({ from, to }) => !(from >= 0 && to >= from && to < Infinity))).toEqual(
          [],
        );
      }),
      SEEDED,
    );
    setZone('Asia/Seoul');
  },
);

test('a payday on the 1st can fall in the month before', () =>
  expect(dateOf(nextPayday(1, dayOf('2027-02-02')))).toBe('2027-02-26'));

test('a timetable offers its hours only where they differ from the pay', () => {
  const [pay] = savedData(WITH_PREMIUMS).salaryEntries;
  expect(payByTimetable(pay, OFFICE)).toBeNull();
  expect(payByTimetable(pay, everyDay(shift('20:00', '23:30')))).toMatchObject({
    weeklyHours: 24.5,
    daysPerWeek: 7,
    nightHours: 10.5,
  });
});
