import { t } from '@/locales/i18n';
import { combine, type Operand, type Sum, valueOf } from '@/payroll/sum';
import type { WorkedStep } from '@/payroll/working';
import { cutDigits } from '@/units/rounding';

import { formatDays, formatWon, grouped, MASK } from './amounts';
import { formatDay } from './dates';

export interface WorkedLine {
  label: string;
  value: string;
  /** The sum, where the value is not simply given. */
  note?: string;
}

/** Text, and what a calculator makes of it. */
interface Printed {
  text: string;
  value: number;
  /** A sum or a difference, which needs brackets as a factor. */
  loose: boolean;
}

type Rounding = (value: number) => string;

const LISTED_DECIMALS = 2;
const MOST_DECIMALS = 9;
const DAY_COUNTS: WorkedStep['name'][] = ['serviceDays', 'daysLeft'];

/**
 * Shortest first, beginning as a result is listed, so that 0.646 is never 0.64 there and 0.65 here.
 * Rounding up is for a result that lies exactly on a printed digit.
 */
const ROUNDINGS: Rounding[] = [(value) => cutDigits(value, LISTED_DECIMALS).join('.')];
for (let decimals = LISTED_DECIMALS + 1; decimals <= MOST_DECIMALS; decimals++) {
  ROUNDINGS.push(
    (value) => value.toFixed(decimals),
    (value) => (value + 0.499 / 10 ** decimals).toFixed(decimals),
  );
}

function printNumber(digits: string): Printed {
  const [whole = '', fraction = ''] = digits.split('.');
  return {
    text: `${grouped(whole)}.${fraction}`.replace(/\.?0*$/, ''),
    value: Number(digits),
    loose: false,
  };
}

function printSum(sum: Sum, given: Set<Operand>, round: Rounding): Printed {
  if ('unit' in sum) {
    const count = printNumber(sum.value.toFixed(MOST_DECIMALS));
    const text = t(`unit.${sum.unit}`, { count: count.value, shown: count.text });
    return { ...count, text: text.replace(' ', '\u00A0') };
  }
  const { operator, operands } = sum;
  const loose = operator === '+' || operator === '−';
  const parts = operands.map((operand) =>
    typeof operand === 'number' || given.has(operand)
      ? printNumber(round(valueOf(operand)))
      : printSum(operand, given, round),
  );
  return {
    text: parts
      .map((part) => (part.loose && !loose ? `(${part.text})` : part.text))
      .join(` ${operator}\u00A0`),
    value: valueOf(
      combine(
        operator,
        parts.map(({ value }) => value),
      ),
    ),
    loose,
  };
}

/** With as few digits as give the printed result when the line is redone. */
function formula(sum: Sum, given: Set<Operand>, decimals: number): string {
  const cutTo = (value: number): number => Number(cutDigits(value, decimals).join('.'));
  const result = cutTo(sum.value);
  const agrees = (round: Rounding): boolean => {
    const { value } = printSum(sum, given, round);
    return cutTo(value) === result && value >= result * (1 - 4 * Number.EPSILON);
  };
  return printSum(sum, given, ROUNDINGS.find(agrees) ?? ROUNDINGS.at(-1)!).text;
}

/** The user's own numbers, line by line. Operands come from `payroll/`; this only prints them. */
export function workedLines(steps: WorkedStep[], hidden: boolean): WorkedLine[] {
  const isDays = ({ name }: WorkedStep): boolean => DAY_COUNTS.includes(name);
  const given = new Set(steps.filter((step) => !isDays(step)).map(({ sum }) => sum));
  return steps.map((step) => {
    const { name, sum, first, last } = step;
    const [from, to] = [first, last].map((day) => (day === undefined ? '' : formatDay(day)));
    const label = t(`breakdown.${name}`, { from, to });
    if (hidden && !isDays(step)) return { label, value: MASK };
    const decimals = name === 'ordinary' || cutDigits(valueOf(sum), 2)[1] === '00' ? 0 : 2;
    return {
      label,
      value: isDays(step) ? formatDays(valueOf(sum)) : formatWon(valueOf(sum), decimals),
      note:
        typeof sum === 'number' || 'unit' in sum
          ? undefined
          : formula(sum, given, name === 'ordinary' ? 0 : 2),
    };
  });
}
