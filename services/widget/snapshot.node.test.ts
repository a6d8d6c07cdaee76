import * as fc from 'fast-check';

import { i18n } from '@/locales/i18n';
import { figuresOn } from '@/payroll/figures';
import { valueAt } from '@/payroll/line';
import { counterAt } from '@/payroll/severance';
import { life, SEEDED } from '@/tests/support/arbitraries';
import { at, planOf, SALARIED, savedData } from '@/tests/support/samples';
import { dayAt } from '@/units/days';

import { buildSnapshot } from './snapshot';

const snapshotOf = (sample, now = at('2027-01-06T12:00:00')) =>
  JSON.parse(JSON.stringify(buildSnapshot(savedData(sample).profile, planOf(sample), now)));

afterEach(() => {
  setZone('Asia/Seoul');
  return i18n.changeLanguage('en');
});

test.each(['Asia/Seoul', 'America/New_York'])('in %s it equals the app for 400 days', (zone) => {
  setZone(zone);
  const offsets = fc.array(fc.nat(400 * 86_400 - 3_600), { minLength: 30, maxLength: 30 });
  fc.assert(
    fc.property(life, offsets, (sample, seconds) => {
      const { segments } = snapshotOf(sample, sample.now);
      const plan = planOf(sample);
      for (const instant of seconds.map((offset) => sample.now + offset * 1000)) {
        const day = segments.find(({ start, end }) => start <= instant && instant < end);
        const elapsed = (instant - day.start) / (day.end - day.start);
        const { pay, severance } = figuresOn(plan, dayAt(instant));
        expect(day.payFrom + (day.payTo - day.payFrom) * elapsed).toBeCloseTo(
          valueAt(pay, instant),
          2,
        );
        expect(day.severanceFrom + (day.severanceTo - day.severanceFrom) * elapsed).toBeCloseTo(
          counterAt(severance, instant),
          2,
        );
        expect(day.severanceText === null).toBe(severance.state === 'accruing');
      }
    }),
    { ...SEEDED, numRuns: 30 },
  );
});

test('it counts down through the start and the unlock, in the language of the app', async () => {
  await i18n.changeLanguage('ko');
  const { segments, state, daysLeft, labels } = snapshotOf({
    entries: [{ from: '2027-01-16', monthly: 3e6 }],
  });
  expect([state, daysLeft, labels.wonAfter]).toEqual(['prehire', 10, '원']);
  expect([0, 10, 374, 375].map((day) => segments[day].severanceText)).toEqual([
    'D-10',
    '365일',
    '1일',
    null,
  ]);
});

test('hidden amounts are not in the file at all', () => {
  const snapshot = snapshotOf({ ...SALARIED, profile: { hideAmounts: true } });
  const numbers = new Set();
  JSON.stringify(snapshot, (key, value) => {
    if (typeof value === 'number' && !['start', 'end', 'version'].includes(key)) numbers.add(value);
    return value;
  });
  expect([...numbers]).toEqual([0]);
  expect(snapshot.segments[0]).toMatchObject({ payText: '•••••', severanceText: '•••••' });
});
