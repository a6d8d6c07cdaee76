import { at, planOf, SALARIED } from '@/tests/support/samples';

import { checkLogAt, growthSince } from './lastCheck';

function between(from, to, { sample = SALARIED, shown = null } = {}) {
  const plan = planOf(sample);
  return growthSince(plan, checkLogAt(plan, at(from), shown), at(to));
}

test('both amounts grow', () =>
  expect(between('2027-01-06', '2027-01-07')).toMatchObject({
    pay: expect.closeTo(96_774.19, 1),
    severance: expect.closeTo(8_040.5, 1),
  }));

test('a rollover and an unlock replace their jumps', () =>
  expect(between('2025-12-30', '2026-01-07')).toMatchObject({
    rolledOver: true,
    unlocked: true,
    severance: 0,
  }));

test('a clock set back tells nothing', () =>
  expect(between('2027-02-07', '2027-01-30')).toBeNull());

test('a hire who starts on the 1st sees the first period grow', () => {
  const sample = { entries: [{ from: '2027-01-01', monthly: 3_100_000 }] };
  expect(between('2026-12-30', '2027-01-03', { sample })).toMatchObject({
    rolledOver: false,
    pay: 200_000,
  });
});

test('only a return within a minute adds to what was showing', () => {
  const shown = between('2027-01-06', '2027-01-06T18:00:00');
  expect(between('2027-01-06T18:00:00', '2027-01-06T18:00:02', { shown }).pay).toBeCloseTo(
    72_582.88,
    1,
  );
  expect(between('2027-01-06T18:00:00', '2027-01-06T18:01:01', { shown }).pay).toBeCloseTo(
    68.32,
    1,
  );
});

test('a fall is noted with the day to explain it from', () =>
  expect(between('2027-05-28', '2027-06-02')).toMatchObject({
    severance: 0,
    fellSince: '2027-05-28',
  }));
