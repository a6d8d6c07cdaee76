import { at, hourly, planOf } from '@/tests/support/samples';

import { afterEdit, afterWaiting, crossings } from './milestones';

const newId = () => 'id';
const paid = (monthly, from = '2025-01-06') => planOf({ entries: [{ from, monthly }] });
const partTime = (...steps) => planOf(hourly(...steps));
const summary = (records) =>
  records.map(({ threshold, silent }) => `${threshold ?? 'year'} ${silent ? 'silent' : 'earned'}`);
const wait = (plan, records, since, now) =>
  afterWaiting(
    plan,
    records,
    { onboarded: at('2026-06-01'), since: at(since), now: at(now) },
    newId,
  );
const edited = (plan, records, instant, startMoved = false) =>
  afterEdit(plan, records, { at: instant, startMoved }, newId);
const NOON = '2027-01-06T12:00:00';

test('a crossing is found to the second', () => {
  const records = edited(paid(510_761), [], at(NOON));
  expect(summary(wait(paid(510_761), records, NOON, '2027-01-06T12:00:33'))).toEqual([
    'year silent',
  ]);
  expect(wait(paid(510_761), records, NOON, '2027-01-06T12:00:40')[1]).toMatchObject({
    threshold: 1_000_000,
    celebrated: false,
    reachedAt: '2027-01-06T03:00:34.000Z',
  });
});

test('the anniversary and 1M arrive together at midnight', () =>
  expect(crossings(paid(3e6, '2026-03-01'), [], at(NOON), at('2027-12-31'))).toEqual([
    { kind: 'anniversary', threshold: null, at: at('2027-03-01') },
    { kind: 'amount', threshold: 1_000_000, at: at('2027-03-01') },
  ]));

test('a crossing that a later step took back still counts', () => {
  const plan = planOf({
    entries: [
      { from: '2025-01-06', monthly: 510_761 },
      { from: '2027-01-08', monthly: 100_000 },
    ],
  });
  expect(summary(wait(plan, [], NOON, '2027-05-01'))).toEqual(['year silent', '1000000 earned']);
});

test('an edit crosses silently, and arms a silent record again when it goes back', () => {
  const raised = edited(paid(6e6), [], at(NOON));
  expect(summary(raised)).toEqual(['year silent', '1000000 silent', '10000000 silent']);
  expect(summary(edited(paid(3e6), raised, at(NOON)))).toHaveLength(2);
});

test('one that was earned is never armed again', () => {
  const earned = wait(paid(510_761), [], NOON, '2027-01-07');
  expect(edited(paid(1_000), earned, at('2027-01-07'))).toEqual(earned);
});

test('coming back from under 15 hours does not celebrate the same year again', () => {
  const plan = partTime(['2025-01-06', 20], ['2027-01-06', 14], ['2027-02-01', 20]);
  const records = edited(plan, [], at(NOON));
  expect(summary(wait(plan, records, NOON, '2027-03-01'))).toEqual([
    'year silent',
    '1000000 silent',
  ]);
});

test('a year that ends as a pause begins is celebrated on the return, however often the app opens', () => {
  const plan = partTime(['2026-01-06', 20], ['2027-01-06', 14], ['2027-02-01', 20]);
  const duringThePause = wait(plan, [], NOON, '2027-01-20');
  expect(duringThePause).toEqual([]);
  expect(wait(plan, duringThePause, '2027-01-20', '2027-02-02')).toMatchObject([
    { kind: 'anniversary', celebrated: false, reachedAt: '2027-01-31T15:00:00.000Z' },
  ]);
});

test('a clock wrongly set ahead does not use up the real anniversary', () => {
  const plan = paid(3e6, '2026-03-01');
  const tooEarly = wait(plan, [], NOON, '2028-01-06').map((record) => ({
    ...record,
    celebrated: true,
  }));
  const corrected = wait(plan, tooEarly, '2028-01-06', NOON);
  expect(corrected).toEqual([]);
  expect(summary(wait(plan, corrected, NOON, '2027-03-02'))).toEqual([
    'year earned',
    '1000000 earned',
  ]);
});

test('a clock set years back celebrates nothing from before onboarding', () =>
  expect(summary(wait(paid(3e6), [], '2020-01-01', NOON))).toEqual([
    'year silent',
    '1000000 silent',
  ]));

test('a corrected start date puts a shown anniversary ahead again', () => {
  const shown = wait(paid(3e6, '2026-01-07'), [], NOON, '2027-01-08');
  expect(shown).toHaveLength(2);
  expect(edited(paid(3e6, '2026-07-01'), shown, at('2027-01-08'), true)).toEqual([]);
});
