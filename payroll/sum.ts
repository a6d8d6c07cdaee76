/** A result with its operands, so that one formula gives both a figure and its working. */
export type Sum = { value: number } & (
  { operator: '+' | '−' | '×' | '÷'; operands: Operand[] } | { unit: 'seconds' | 'hours' | 'days' }
);

export type Operand = Sum | number;

export const valueOf = (operand: Operand): number =>
  typeof operand === 'number' ? operand : operand.value;

const APPLY = {
  '+': (left: number, right: number): number => left + right,
  '−': (left: number, right: number): number => left - right,
  '×': (left: number, right: number): number => left * right,
  '÷': (left: number, right: number): number => left / right,
};

export function combine(operator: keyof typeof APPLY, operands: Operand[]): Operand {
  if (operands.length < 2) return operands[0] ?? 0;
  return { operator, operands, value: operands.map(valueOf).reduce(APPLY[operator]) };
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
