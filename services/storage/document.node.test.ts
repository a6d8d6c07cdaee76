import * as fc from 'fast-check';

import { figuresOn } from '@/payroll/figures';
import { buildPlan } from '@/payroll/plan';
import released from '@/tests/fixtures/backupVersion2.json';
import { life, SEEDED } from '@/tests/support/arbitraries';
import { away, NOON, OFFICE, savedData } from '@/tests/support/samples';
import { dayAt } from '@/units/days';

import { backupFile, readBackup } from './backupFile';
import { openDocument } from './document';

let stamps = 0;
const newStamp = () => ({ id: `new-${++stamps}`, createdAt: NOON });
const whole = savedData({
  entries: [2023, 2024, 2025].map((year) => ({ from: `${year}-03-02`, monthly: year * 1000 })),
  absences: [away('2024-01-01', '2024-01-31')],
  advanced: { annualBonus: 5, monthlyOvertime: 6 },
  workweek: OFFICE,
});
const fileText = backupFile(whole, Date.parse(NOON)).text;

function openedWith(damage) {
  const found = structuredClone(whole);
  damage(found);
  return openDocument(found, newStamp).data;
}

test.each([
  ['an unknown theme', ({ profile }) => (profile.theme = 'sepia')],
  ['a bad timestamp', ({ salaryEntries }) => (salaryEntries[1].createdAt = 'x')],
  ['a start date apart from the first entry', ({ profile }) => (profile.startDate = '2020-01-01')],
  [
    'a milestone at the edge of time',
    ({ milestones }) =>
      milestones.push({
        id: 'm',
        kind: 'anniversary',
        reachedAt: '-271821-04-20T00:00:00.000Z',
        celebrated: false,
      }),
  ],
])('%s costs nothing else', (_, damage) => expect(openedWith(damage)).toEqual(whole));

test('a bad entry, absence or field is left out, with a notice', () => {
  const data = openedWith(({ salaryEntries, absences, advancedSettings }) => {
    salaryEntries[1].monthlyAmount = -1;
    absences.push({ ...absences[0], id: 'overlaps', firstDate: '2024-01-31' });
    advancedSettings.annualBonus = 'much';
  });
  expect(data).toMatchObject({
    profile: { losses: ['entries', 'absences', 'advanced'] },
    salaryEntries: [whole.salaryEntries[0], whole.salaryEntries[2]],
    absences: whole.absences,
    advancedSettings: { annualBonus: 0, monthlyOvertime: 6 },
  });
});

test('without its first entry, the start date stays and the next pay reaches back to it', () => {
  const { profile, salaryEntries } = openedWith((found) => (found.salaryEntries[0] = null));
  expect(profile).toMatchObject({ startDate: '2023-03-02', losses: ['firstEntry'] });
  expect(salaryEntries).toMatchObject([
    { effectiveDate: '2023-03-02', monthlyAmount: 2_024_000 },
    ...whole.salaryEntries.slice(1),
  ]);
});

test('any damage gives data that opens clean and yields figures, or nothing', () => {
  const places = (value, path = []) =>
    Object.entries(value ?? {}).flatMap(([key, inner]) => [
      [...path, key],
      ...(typeof inner === 'object' ? places(inner, [...path, key]) : []),
    ]);
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, -1, 0, 1e300, '9999-12-31', '1950-01-01', '2027-02-30'),
  );
  fc.assert(
    fc.property(
      life,
      fc.array(fc.tuple(fc.nat(), junk), { minLength: 1, maxLength: 4 }),
      (sample, blows) => {
        const found = structuredClone(savedData({ ...sample, workweek: OFFICE }));
        for (const [where, value] of blows) {
          const path = places(found).at(where % places(found).length);
          path.slice(0, -1).reduce((parent, key) => parent[key], found)[path.at(-1)] = value;
        }
        const data = openDocument(found, newStamp)?.data;
        fc.pre(data !== undefined);
        expect(openDocument(JSON.parse(JSON.stringify(data)), newStamp).damaged).toEqual([]);
        const { pay, severance } = figuresOn(buildPlan(data), dayAt(sample.now));
        expect(Number.isFinite(pay.to + (severance.accrual?.amount.to ?? 0))).toBe(true);
      },
    ),
    { ...SEEDED, numRuns: 500 },
  );
});

describe('a backup file', () => {
  test('gives back any life', () =>
    fc.assert(
      fc.property(life, (sample) => {
        const data = savedData(sample);
        expect(readBackup(backupFile(data, sample.now).text, newStamp)).toEqual({
          data,
          madeAt: sample.now,
        });
      }),
      SEEDED,
    ));

  test('of the released version 2 opens whole', () =>
    expect(readBackup(JSON.stringify(released), newStamp).data).toMatchObject(released.data));

  test('holds neither the consent nor the check log', () => {
    const { name, text } = backupFile(
      { ...whole, consent: { anonymousId: 'secret' }, checkLog: { lastMonthPay: 1 } },
      Date.parse(NOON),
    );
    expect(name).toBe('chagok-backup-v2-2027-01-06.json');
    expect(text).not.toMatch(/consent|secret|checkLog/);
  });

  test('saved again by an editor restores alike', () => {
    const edited = `\uFEFF${JSON.stringify(JSON.parse(fileText), null, '\t').replace(/\n/g, '\r\n')}\r\n`;
    expect(readBackup(edited, newStamp).data).toEqual(whole);
  });

  test.each([
    ['cutShort', fileText.slice(0, -9)],
    ['cutShort', ''],
    ['foreign', '{"version":2,"data":{}}'],
    ['foreign', 'date,pay\n'],
    ['newer', fileText.replace('"version":2', '"version":3')],
    ['noPay', fileText.replace('salaryEntries', 'other')],
  ])('is refused as %s', (fault, text) => expect(readBackup(text, newStamp)).toBe(fault));
});
