type Operator = '+' | '−' | '×' | '÷';

/** A result with its operands, so that one formula gives both a figure and its working. */
export type Sum = { value: number } & (
  { operator: Operator; operands: Operand[] } | { unit: 'seconds' | 'hours' | 'days' }
);

export type Operand = Sum | number;

export const valueOf = (operand: Operand): number =>
  typeof operand === 'number' ? operand : operand.value;

export function combine(operator: Operator, operands: Operand[]): Operand {
  if (operands.length < 2) return operands[0] ?? 0;
  let value = valueOf(operands[0]!);
  for (let index = 1; index < operands.length; index++) {
    const next = valueOf(operands[index]!);
    if (operator === '+') value += next;
    else if (operator === '−') value -= next;
    else if (operator === '×') value *= next;
    else value /= next;
  }
  return { operator, operands, value };
}

const matters = (operand: Operand): boolean => valueOf(operand) !== 0;

export const plus = (...terms: Operand[]): Operand => combine('+', terms.filter(matters));
export const minus = (from: Operand, ...terms: Operand[]): Operand =>
  combine('−', [from, ...terms.filter(matters)]);
export const times = (...factors: Operand[]): Operand => combine('×', factors);
export const over = (...operands: Operand[]): Operand => combine('÷', operands);

export const seconds = (milliseconds: number): Sum => ({
  value: milliseconds / 1000,
  unit: 'seconds',
});
export const hours = (value: number): Sum => ({ value, unit: 'hours' });
export const days = (value: number): Sum => ({ value, unit: 'days' });
