import { File, Paths } from 'expo-file-system';

import { payOf } from '@/payroll/entryChange';
import version1 from '@/tests/fixtures/storedVersion1.json';
import { entryOf, NO_CONSENT, restart, state } from '@/tests/support/ledger';
import { phone } from '@/tests/support/phone';
import { at, OFFICE, pairsOf, SALARIED, savedData, storedPairs } from '@/tests/support/samples';

import { saveBackup } from './backups';
import { saveEmployment, saveEntry } from './edits';
import { restore, startJob } from './jobs';
import { eraseAll, logCheck } from './ledger';
import { savePreferences } from './preferences';
import { refreshWidgetsAndAlerts } from './widgetsAndAlerts';

const unshown = () => state().data.milestones.filter(({ celebrated }) => !celebrated);

test('deleting clears every key of the app, the widgets, the notifications and shared files', async () => {
  await restart([...pairsOf(version1), ['sst.setAside.profile.1', 'old'], ['neighbour', 'stays']]);
  new File(Paths.cache, 'chagok-card.png').write('png');
  await saveBackup();
  await refreshWidgetsAndAlerts();
  expect([phone.snapshot.theme, phone.notifications.size, Paths.cache.list().length]).toEqual([
    'flip',
    1,
    2,
  ]);
  await eraseAll();
  await logCheck('leaving');
  expect([
    [...phone.storage.keys()],
    phone.snapshot,
    phone.notifications.size,
    Paths.cache.list(),
  ]).toEqual([['neighbour'], null, 0, []]);
});

test('an edit never reads as earnings', async () => {
  await restart(storedPairs(savedData(SALARIED)));
  const [entry] = state().data.salaryEntries;
  await saveEntry({ ...entry, monthlyAmount: 9_000_000 }, entry);
  await restart();
  expect(state().data.checkLog.growth).toMatchObject({ pay: 0, severance: 0 });
  expect(unshown()).toEqual([]);
});

test('the plan is built again for what it depends on, and for nothing else', async () => {
  await restart(storedPairs(savedData(SALARIED)));
  const { plan } = state();
  await savePreferences({ theme: 'flip' });
  expect(state().plan).toBe(plan);
  await saveEmployment({ periodStartDay: 21 });
  expect(state().plan.periodStartDay).toBe(21);
});

test('saving one of three entries with one id leaves three', async () => {
  const salaryEntries = [2025, 2026, 2027].map((year) => ({
    ...entryOf(`${year}-01-06`, year),
    id: 'same',
  }));
  await restart(storedPairs({ ...savedData(SALARIED), salaryEntries }));
  const [, second] = state().data.salaryEntries;
  await saveEntry({ ...second, monthlyAmount: 5 }, second);
  await restart();
  expect(state().data.salaryEntries.map(({ monthlyAmount }) => monthlyAmount)).toEqual([
    2025, 5, 2027,
  ]);
});

test('a restore reads as no earnings, celebrates nothing old and keeps the consent', async () => {
  await restart(pairsOf(version1));
  const { consent } = state().data;
  const milestones = [
    {
      id: 'm',
      kind: 'anniversary',
      threshold: null,
      reachedAt: '2026-01-05T15:00:00.000Z',
      celebrated: false,
      silent: false,
    },
  ];
  await restore({
    ...savedData({ ...SALARIED, profile: { createdAt: '2025-02-01T00:00:00Z' } }),
    milestones,
  });
  await restart();
  expect(state().data).toMatchObject({ consent, checkLog: { growth: { pay: 0, severance: 0 } } });
  expect(unshown()).toEqual([]);
});

test('a new job keeps the preferences and the consent, and nothing else', async () => {
  await restart(pairsOf(version1));
  await savePreferences({ deskFace: 'clock', workweek: OFFICE, payday: 25 });
  const { consent } = state().data;
  await startJob(payOf(entryOf('2027-01-04', 4e6)), '2027-01-04', NO_CONSENT);
  expect(state().data).toMatchObject({
    profile: {
      theme: 'flip',
      hideAmounts: true,
      notifyMilestones: true,
      deskFace: 'clock',
      periodStartDay: 1,
      workweek: null,
      payday: null,
    },
    salaryEntries: [{ monthlyAmount: 4e6 }],
    advancedSettings: { pensionType: 'severance', annualBonus: 0 },
    milestones: [],
    consent,
  });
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
