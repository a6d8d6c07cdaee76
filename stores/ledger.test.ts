import { DEFAULTS } from '@/models/stored';
import version1 from '@/tests/fixtures/storedVersion1.json';
import { phone } from '@/tests/support/phone';
import { at, SALARIED, savedData, storedPairs } from '@/tests/support/samples';

import {
  newEntry,
  onboard,
  saveAdvanced,
  saveEmployment,
  saveEntry,
  savePreferences,
} from './edits';
import { logCheck, eraseAll, load, save } from './ledger';
import { useSaved } from './saved';
import { refreshWidgetsAndAlerts } from './widgetsAndAlerts';

const monthly = (monthlyAmount) => ({ monthlyAmount, hourlyWage: null, weeklyHours: null });
const NO_CONSENT = { collection: false, overseasTransfer: false };
const state = () => useSaved.getState();
const stored = () => Object.entries(version1).map(([key, value]) => [key, JSON.stringify(value)]);
const setAside = () =>
  [...phone.storage].filter(([key]) => key.startsWith('sst.setAside.')).map(([, value]) => value);

async function restart(pairs = [...phone.storage]) {
  Object.assign(phone, { storage: new Map(pairs), writesLeft: Infinity });
  useSaved.setState({ status: 'loading' }, true);
  await load();
}

test('format version 1 opens whole', async () => {
  await restart(stored());
  expect(state().data).toEqual(
    Object.fromEntries(Object.entries(version1).map(([key, { data }]) => [key.slice(4), data])),
  );
});

test('a profile and entries alone, without added fields, are enough', async () => {
  const { profile, salaryEntries } = savedData({
    ...SALARIED,
    profile: { hideAmounts: undefined },
  });
  await restart(storedPairs({ profile, salaryEntries }));
  expect(state()).toMatchObject({
    status: 'ready',
    data: { ...DEFAULTS, profile: { hideAmounts: false } },
  });
});

describe.each(['{"version":1,"data":', '{"version":1,"data":{"id":7}}', 'null', ''])(
  'damage such as %j',
  (damage) => {
    const damaged = (key) => restart([...stored(), [`sst.${key}`, damage]]);

    test.each(['profile', 'salaryEntries'])(
      'to %s leads to onboarding, which keeps a copy of everything',
      async (key) => {
        await damaged(key);
        const before = [...phone.storage.values()];
        expect(state().status).toBe('unreadable');
        await onboard(monthly(1), '2026-01-01', NO_CONSENT);
        expect(setAside().sort()).toEqual(before.sort());
        await restart();
        expect(state().data).toMatchObject({
          advancedSettings: DEFAULTS.advancedSettings,
          profile: { theme: 'auto' },
        });
      },
    );

    test.each(Object.keys(DEFAULTS))('to %s resets only that', async (key) => {
      await restart(stored());
      const whole = state().data;
      await damaged(key);
      expect(state()).toMatchObject({ advancedReset: key === 'advancedSettings' });
      expect(state().data).toEqual({ ...whole, [key]: DEFAULTS[key] });
    });

    test('to the advanced settings is copied aside when they are saved again', async () => {
      await damaged('advancedSettings');
      await saveAdvanced({ ...DEFAULTS.advancedSettings, annualBonus: 5 });
      expect([setAside(), state().advancedReset]).toEqual([[damage], false]);
    });
  },
);

test('a lost milestone list repeats no celebration', async () => {
  await restart([...stored(), ['sst.milestones', '[']]);
  await logCheck('opening');
  expect(state().data.milestones.map(({ celebrated }) => celebrated)).toEqual([true, true]);
});

test.each(Object.keys(version1))('a newer format in %s is left untouched', async (key) => {
  const pairs = [...new Map([...stored(), [key, '{"version":2,"data":"new"}']])];
  await restart(pairs);
  await logCheck('opening');
  expect([state().status, [...phone.storage]]).toEqual(['newer', pairs]);
});

test('while reads fail nothing is overwritten, and a retry finds the data', async () => {
  phone.readsFail = true;
  await restart(stored());
  expect(state().status).toBe('unreadable');
  await onboard(monthly(1), '2026-01-01', NO_CONSENT);
  expect([state().saveFailed, [...phone.storage]]).toEqual([true, stored()]);
  phone.readsFail = false;
  await restart();
  expect(state().data.salaryEntries).toHaveLength(2);
});

describe('a failure at each write', () => {
  const summary = () =>
    state()
      .data?.salaryEntries.map((entry) => `${entry.effectiveDate} ${entry.monthlyAmount}`)
      .join() ?? 'none';
  const OLD = '2024-01-06 null,2026-12-06 3000000';
  const leftovers = () => stored().filter(([key]) => key !== 'sst.profile');

  test.each([
    [
      'onboarding over leftovers',
      leftovers,
      () => onboard(monthly(7), '2026-01-01', NO_CONSENT),
      'none',
      '2026-01-01 7',
    ],
    [
      'a new entry',
      stored,
      () => saveEntry(newEntry(monthly(9e8), '2026-12-20')),
      OLD,
      `${OLD},2026-12-20 900000000`,
    ],
    [
      'a moved start date',
      stored,
      () => saveEmployment('2026-12-10', 5),
      OLD,
      '2026-12-10 3000000',
    ],
  ])(
    'of %s keeps the value, and leaves the old or the new state',
    async (_, pairs, change, old, next) => {
      let writes = 0;
      for (; ; writes++) {
        await restart(pairs());
        phone.writesLeft = writes;
        await change();
        if (!state().saveFailed) break;
        expect(summary()).toBe(next);

        const atFailure = [...phone.storage];
        phone.writesLeft = Infinity;
        expect(await save()).toBe(true);
        await restart();
        expect(summary()).toBe(next);

        await restart(atFailure);
        expect([old, next]).toContain(summary());
        expect(state().data?.profile.startDate).toBe(state().data?.salaryEntries[0].effectiveDate);
      }
      expect(writes).toBeGreaterThan(2);
    },
  );

  test('of deleting says so, and leaves all the data or an empty app', async () => {
    for (let writes = 0; writes < 6; writes++) {
      await restart(stored());
      phone.writesLeft = writes;
      expect(await eraseAll()).toBe(false);
      await restart();
      expect(summary()).toBe(writes === 0 ? OLD : 'none');
    }
  });
});

test('deleting clears every key of the app, the widgets, the notifications and the card', async () => {
  await restart([...stored(), ['sst.setAside.profile.1', 'old'], ['neighbour', 'stays']]);
  phone.files.set('file:///cache/chagok-card.png', 'png');
  await refreshWidgetsAndAlerts();
  expect([phone.snapshot.theme, phone.notifications.size]).toEqual(['flip', 1]);
  await eraseAll();
  await logCheck('leaving');
  expect([
    [...phone.storage.keys()],
    phone.snapshot,
    phone.notifications.size,
    phone.files.size,
  ]).toEqual([['neighbour'], null, 0, 0]);
});

test('an edit never reads as earnings', async () => {
  await restart(storedPairs(savedData(SALARIED)));
  await logCheck('opening');
  await saveEntry({ ...state().data.salaryEntries[0], monthlyAmount: 9_000_000 });
  await restart();
  await logCheck('opening');
  expect(state().growth).toEqual([]);
  expect(state().data.milestones.filter(({ celebrated }) => !celebrated)).toEqual([]);
});

test('notifications follow the real crossings, in daytime, and hide amounts', async () => {
  await restart(storedPairs(savedData({ entries: [{ from: '2026-03-01', monthly: 6_000_000 }] })));
  await savePreferences({ notifyMilestones: true });
  await refreshWidgetsAndAlerts();
  expect([...phone.notifications.values()]).toEqual([
    {
      at: at('2027-03-01T09:00:00'),
      text: 'One full year: severance unlocked\nSeverance passed ₩1,000,000',
    },
    // 10M is reached at 621.85 days of service, with a 92-day window.
    { at: at('2027-11-12T20:26:40'), text: 'Severance passed ₩10,000,000' },
  ]);

  await savePreferences({ hideAmounts: true });
  await refreshWidgetsAndAlerts();
  expect([...phone.notifications.values()].map(({ text }) => text).join()).not.toMatch(/\d/);

  await savePreferences({ notifyMilestones: false });
  await refreshWidgetsAndAlerts();
  expect(phone.notifications.size).toBe(0);
});
