import { planOf, SALARIED } from '@/tests/support/samples';
import { dayOf } from '@/units/days';

import { severanceOn } from './severance';

const on = (sample, date) => severanceOn(planOf(sample), dayOf(date));

test('a DC balance dated before the settlement is ignored', () => {
  const advanced = {
    pensionType: 'DC',
    dcBalance: 9_000_000,
    dcBalanceDate: '2025-06-01',
    interimSettlementDate: '2026-01-06',
  };
  expect(on({ ...SALARIED, advanced }, '2027-01-06').accrual.contributions).toMatchObject({
    balance: null,
    total: 3_000_000,
  });
});

test.each([
  ['replaces only the DC part', '2027-01-06', 5_000_000],
  ['older than the joining date is ignored', '2025-06-01', 3_000_000],
])('after joining DC later, a balance %s', (_, dcBalanceDate, dcPart) => {
  const advanced = {
    pensionType: 'DC',
    dcJoinDate: '2026-01-06',
    dcBalance: 5_000_000,
    dcBalanceDate,
  };
  expect(on({ ...SALARIED, advanced }, '2027-01-06').accrual.amount.from).toBeCloseTo(
    (9e6 / 92) * 30 + dcPart,
    2,
  );
});
