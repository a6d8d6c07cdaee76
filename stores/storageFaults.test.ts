import { DEFAULTS, STORED_KEYS } from '@/models/stored';
import { payOf } from '@/payroll/entryChange';
import version1 from '@/tests/fixtures/storedVersion1.json';
import celebrated1 from '@/tests/fixtures/storedVersion1Celebrated.json';
import version2 from '@/tests/fixtures/storedVersion2.json';
import { entryOf, NO_CONSENT, restart, setAside, state } from '@/tests/support/ledger';
import { phone } from '@/tests/support/phone';
import { away, pairsOf, SALARIED, savedData, storedPairs } from '@/tests/support/samples';

import { saveAdvanced, saveEmployment, saveEntry } from './edits';
import { restore, startJob } from './jobs';
import { eraseAll, followOtherWindows, replaceAll, save } from './ledger';

const stored = () => pairsOf(version1);
const onboard = () => startJob(payOf(entryOf('2026-01-01', 7)), '2026-01-01', NO_CONSENT);

test.each([
  ['1', version1],
  ['1, as its own screens wrote it,', celebrated1],
  ['2', version2],
])('format version %s opens whole, and again after it is written back', async (_, fixture) => {
  const { checkLog, ...kept } = Object.fromEntries(
    Object.entries(fixture).map(([key, { data }]) => [key.slice(4), data]),
  );
  await restart(pairsOf(fixture));
  expect(state().data).toMatchObject(kept);
  await restart();
  expect(state().data).toMatchObject(kept);
  expect([...phone.storage].map(([key, text]) => [key, JSON.parse(text).version]).sort()).toEqual(
    STORED_KEYS.map((key) => [`sst.${key}`, 2]).sort(),
  );
});

test('version 1 gives the figures that its own build showed', async () => {
  await restart(pairsOf(celebrated1));
  expect(state().data.checkLog).toMatchObject({
    lastMonthPay: expect.closeTo(1_490_322.58, 1),
    lastSeverance: expect.closeTo(4_396_694.95, 1),
  });
});

test('a profile and entries alone, without added fields, are enough', async () => {
  await restart(stored().filter(([key]) => /profile|salaryEntries/.test(key)));
  expect(state().data).toMatchObject({
    advancedSettings: DEFAULTS.advancedSettings,
    absences: [],
    profile: { losses: [], workweek: null },
  });
});

describe.each(['{"version":1,"data":', '{"version":1,"data":7}', '{"version":1}', 'null'])(
  'damage such as %j',
  (damage) => {
    const damaged = (key) => restart([...stored(), [`sst.${key}`, damage]]);

    test.each(['profile', 'salaryEntries'])(
      'to %s leads to onboarding, which keeps a copy of everything',
      async (key) => {
        await damaged(key);
        const before = [...phone.storage.values()];
        expect(state().status).toBe('unreadable');
        await onboard();
        expect(setAside().sort()).toEqual(before.sort());
        await restart();
        expect(state().data).toMatchObject({
          advancedSettings: DEFAULTS.advancedSettings,
          profile: { theme: 'auto' },
        });
      },
    );

    test('to the profile still lets the history be opened', async () => {
      await damaged('profile');
      await replaceAll(state().rest);
      await restart();
      expect(state().data.salaryEntries).toMatchObject(version1['sst.salaryEntries'].data);
    });

    test.each([
      ['advancedSettings', ['advanced']],
      ['absences', ['absences']],
      ['milestones', []],
      ['checkLog', []],
      ['consent', []],
      ['journal', []],
    ])('to %s costs only that, and is copied aside', async (key, losses) => {
      await restart(stored());
      const { [key]: _, checkLog, profile, ...rest } = state().data;
      await damaged(key);
      await restart();
      expect(state().data).toMatchObject({ ...rest, profile: { ...profile, losses } });
      expect(setAside()).toEqual([damage]);
      expect(state().data.milestones.filter(({ celebrated }) => !celebrated)).toEqual([]);
    });
  },
);

test.each([...STORED_KEYS, 'journal'])('a newer format in %s is left untouched', async (key) => {
  const pairs = [...new Map([...stored(), [`sst.${key}`, '{"version":3,"data":"new"}']])];
  await restart(pairs);
  expect([state().status, [...phone.storage]]).toEqual(['newer', pairs]);
});

test('while reads fail nothing is overwritten, and a retry finds the data', async () => {
  phone.readsFail = true;
  await restart(stored());
  expect(state().status).toBe('unreadable');
  await onboard();
  expect([state().saveFailed, [...phone.storage]]).toEqual([true, stored()]);
  phone.readsFail = false;
  await save();
  expect(state().data.salaryEntries).toHaveLength(2);
});

describe('a failure at each write', () => {
  function summary() {
    if (!state().data) return 'none';
    const { profile, salaryEntries, advancedSettings, absences, consent } = state().data;
    const pay = salaryEntries.map((entry) => [entry.effectiveDate, entry.monthlyAmount]);
    return JSON.stringify([
      profile.startDate,
      profile.periodStartDay,
      pay,
      advancedSettings,
      absences.map(({ firstDate }) => firstDate),
      consent?.collection,
    ]);
  }
  const leftovers = () => stored().filter(([key]) => key !== 'sst.profile');
  const backup = savedData({ ...SALARIED, absences: [away('2026-01-01', null)] });

  test.each([
    ['onboarding over leftovers', leftovers, onboard],
    ['a new job', stored, onboard],
    ['a new entry', stored, () => saveEntry(entryOf('2026-12-20', 9e8), null)],
    [
      'a start date moved past a settlement',
      stored,
      () => saveEmployment({ startDate: '2026-12-10', periodStartDay: 5 }),
    ],
    ['a restore', stored, () => restore(backup)],
  ])(
    'of %s keeps the value, and leaves wholly the old or the new state',
    async (_, pairs, change) => {
      const seen = new Set();
      for (let writes = 0; ; writes++) {
        await restart(pairs());
        const old = summary();
        phone.writesLeft = writes;
        await change();
        if (!state().saveFailed) break;
        const next = summary();

        const atFailure = [...phone.storage];
        phone.writesLeft = Infinity;
        expect(await save()).toBe(true);
        await restart();
        expect(summary()).toBe(next);

        // The opening that finishes the journal may be cut short too.
        await restart(atFailure, writes % 4);
        await restart();
        seen.add({ [old]: 'old', [next]: 'new' }[summary()]);
        expect(phone.storage.has('sst.journal')).toBe(false);
      }
      expect([...seen]).toEqual(['old', 'new']);
    },
  );

  test('of the migration loses nothing', async () => {
    await restart(stored());
    const whole = summary();
    for (let writes = 0; writes <= STORED_KEYS.length + 1; writes++) {
      await restart(stored(), writes);
      expect([state().saveFailed, summary()]).toEqual([true, whole]);
      await restart();
      expect(summary()).toBe(whole);
    }
  });

  test('of deleting says so, and leaves all the data or an empty app', async () => {
    for (let writes = 0; writes <= STORED_KEYS.length; writes++) {
      await restart(stored());
      const whole = summary();
      phone.writesLeft = writes;
      expect(await eraseAll()).toBe(false);
      await restart();
      expect(summary()).toBe(writes === 0 ? whole : 'none');
    }
  });
});

describe.each([
  ['told', followOtherWindows],
  ['not told', () => {}],
])('a window with a failed save, %s of another window', (_, hear) => {
  async function failThenRecoverWith(pairs) {
    await restart(storedPairs(savedData(SALARIED)));
    phone.writesLeft = 0;
    await saveAdvanced({ annualBonus: 5 });
    Object.assign(phone, { storage: new Map(pairs), writesLeft: Infinity });
    await hear();
    await save();
  }

  test('does not write back what that deleted', async () => {
    await failThenRecoverWith([]);
    expect([state().status, phone.storage.size]).toEqual(['empty', 0]);
  });

  test('keeps both its own change and the other', async () => {
    await failThenRecoverWith(
      storedPairs(savedData({ ...SALARIED, advanced: { monthlyOvertime: 9 } })),
    );
    await restart();
    expect(state().data.advancedSettings).toMatchObject({ annualBonus: 5, monthlyOvertime: 9 });
  });
});
