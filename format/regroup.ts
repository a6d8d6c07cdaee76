import { grouped } from './amounts';

const MOST_DIGITS = 15;
const digitsOf = (text: string): string => text.replace(/,/g, '');

/**
 * Puts the commas right after one key was pressed, or something deleted, in a well-formed number.
 * Null for any other change, such as a paste, whose grouping must be judged as it stands.
 */
export function regroup(before: string, after: string): { text: string; caret: number } | null {
  const digits = digitsOf(after);
  if (!/^\d*$/.test(digits) || digits.length > MOST_DIGITS) return null;
  if (!/^(\d*|\d{1,3}(,\d{3})+)$/.test(before)) return null;

  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head++;
  let tail = 0;
  while (tail < shorter - head && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  const end = after.length - tail;
  if (!/^\d?$/.test(after.slice(head, end))) return null;

  const text = grouped(digits);
  const rest = digitsOf(after.slice(end));
  // The caret goes before a comma, so that Backspace there reaches a digit.
  const restLength = rest.length + Math.floor(rest.length / 3);
  return { text, caret: Math.max(text.length - restLength, 0) };
}
