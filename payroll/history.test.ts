import { away, hourly, SALARIED, savedData } from '@/tests/support/samples';

import { withoutEntry, withStartDate } from './history';

describe('the history', () => {
  const data = savedData({
    ...hourly(['2024-01-01', 20], ['2025-01-01', 14], ['2026-01-01', 30]),
    advanced: { interimSettlementDate: '2025-03-01', dcBalance: 5, dcBalanceDate: '2026-03-01' },
  });
  const terms = ({ salaryEntries }) =>
    salaryEntries.map(({ effectiveDate, weeklyHours }) => `${effectiveDate} ${weeklyHours}`);

  test('starts with the entry in force when the start date moves later', () => {
    const moved = withStartDate(data, '2025-06-01');
    expect(terms(moved)).toEqual(['2025-06-01 14', '2026-01-01 30']);
    expect(moved.advancedSettings).toMatchObject({ interimSettlementDate: null, dcBalance: 5 });
  });

  test('stretches its first entry when the start date moves earlier', () =>
    expect(terms(withStartDate(data, '2020-01-01'))).toEqual([
      '2020-01-01 20',
      '2025-01-01 14',
      '2026-01-01 30',
    ]));

  test('keeps its first entry', () =>
    expect(withoutEntry(data.salaryEntries, 'entry-0')).toHaveLength(3));
});

test('a later start date drops the absences before it, and cuts one that runs across it', () => {
  const absences = [away('2025-02-01', '2025-02-28'), away('2025-05-01', '2025-07-31')];
  expect(withStartDate(savedData({ ...SALARIED, absences }), '2025-06-01').absences).toMatchObject([
    away('2025-06-01', '2025-07-31'),
  ]);
});
