import * as fc from 'fast-check';

import { figuresOn } from '@/payroll/figures';
import { valueAt } from '@/payroll/line';
import { valueOf } from '@/payroll/sum';
import { payWorking, severanceWorking } from '@/payroll/working';
import { life, SEEDED } from '@/tests/support/arbitraries';
import { at, away, planOf, SALARIED } from '@/tests/support/samples';
import { dayAt } from '@/units/days';

import { formatWon } from './amounts';
import { workedLines } from './workedSums';

function workingOf(sample, now) {
  const plan = planOf(sample);
  const figures = figuresOn(plan, dayAt(now));
  return {
    figures,
    steps: [...payWorking(plan, figures, now), ...severanceWorking(plan, figures, now)],
  };
}

function onACalculator(printed) {
  const keys = printed
    .replace(/×/g, '*')
    .replace(/÷/g, '/')
    .replace(/−/g, '-')
    .replace(/[^\d.+\-*/()]/g, '');
  return new Function(`return ${keys}`)();
}

test('every line, redone from its printed numbers, gives its printed result', () =>
  fc.assert(
    fc.property(life, (sample) => {
      const lines = workedLines(workingOf(sample, sample.now).steps, false);
      for (const { value, note } of lines.filter(
        (line) => line.note && line.value.startsWith('₩'),
      )) {
        expect(`${note} = ${formatWon(onACalculator(note), value.includes('.') ? 2 : 0)}`).toBe(
          `${note} = ${value}`,
        );
      }
    }),
    { ...SEEDED, numRuns: 500 },
  ));

test('the working ends at what the counters show', () =>
  fc.assert(
    fc.property(life, (sample) => {
      const { figures, steps } = workingOf(sample, sample.now);
      const result = (...names) => valueOf(steps.find(({ name }) => names.includes(name)).sum);
      expect(result('monthPay')).toBeCloseTo(valueAt(figures.pay, sample.now), 4);
      const { accrual } = figures.severance;
      if (accrual)
        expect(result('severance', 'total')).toBeCloseTo(valueAt(accrual.amount, sample.now), 3);
    }),
    SEEDED,
  ));

test('a result keeps its listed digits where the next line uses it', () => {
  const { steps } = workingOf(
    { ...SALARIED, absences: [away('2026-12-01', null)] },
    at('2027-01-08'),
  );
  const lines = workedLines(steps, false);
  const pay = lines.findIndex(({ value }) => value === '₩5,322,580.64');
  expect(lines[pay + 1].note).toMatch(/^5,322,580\.64\d* ÷/);
});

test('a DC balance is named in the first year too', () => {
  const advanced = { pensionType: 'DC', dcBalance: 1_234_567, dcBalanceDate: '2026-12-01' };
  const { steps } = workingOf(
    { entries: [{ from: '2026-06-01', monthly: 3e6 }], advanced },
    at('2027-01-06'),
  );
  expect(workedLines(steps, false).at(-1)).toMatchObject({
    label: expect.stringContaining('Balance on Dec 1'),
    value: '₩1,234,567',
  });
});
