import { grouped } from './amounts';

interface Edit {
  text: string;
  /** Where the caret is after it. */
  caret: number;
  deletedForward?: boolean;
}

const MOST_DIGITS = 15;
const digitsOf = (text: string): string => text.replace(/,/g, '');

/**
 * Puts the commas right after one key was pressed, or something deleted, in a well-formed number.
 * Null for any other change, such as a paste, whose grouping must be judged as it stands.
 */
export function regroup(
  before: string,
  { text: after, caret, deletedForward }: Edit,
): { text: string; caret: number } | null {
  const digits = digitsOf(after);
  if (!/^\d*$/.test(digits) || digits.length > MOST_DIGITS) return null;
  if (!/^(\d*|\d{1,3}(,\d{3})+)$/.test(before)) return null;

  const tail = after.slice(caret);
  const head = after.slice(0, caret);
  const kept = before.slice(0, before.length - tail.length);
  if (!before.endsWith(tail) || !kept.startsWith(head.replace(/\d$/, ''))) return null;

  const text = grouped(digits);
  const rest = digitsOf(tail);
  // At a comma, the caret goes to the side from which the same key reaches a digit.
  const restLength = deletedForward
    ? grouped(rest).length
    : rest.length + Math.floor(rest.length / 3);
  return { text, caret: Math.max(text.length - restLength, 0) };
}
