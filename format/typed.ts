const DIGIT_UNITS: Readonly<Record<string, number>> = { 천: 1_000, 백: 100, 십: 10 };

/** Folds full-width forms, and drops spaces and the invisible marks that pasting brings. */
export function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\uFF01-\uFF5E\uFFE6]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\s\u200B-\u200F\u202A-\u202E\u2060]/g, '');
}

/** One group of a spoken amount: `2500`, `2천5백` or `2천500`. */
function readGroup(text: string): number {
  if (!/^(\d?천)?(\d?백)?(\d?십)?\d*$/.test(text)) return NaN;
  let sum = 0;
  let ceiling = Infinity;
  for (const [, digit, unit] of text.matchAll(/(\d?)([천백십])/g)) {
    ceiling = DIGIT_UNITS[unit!]!;
    sum += Number(digit || 1) * ceiling;
  }
  const rest = Number(text.replace(/^.*[천백십]/, ''));
  return rest < ceiling || ceiling === Infinity ? sum + rest : NaN;
}

/** Whole won as people type it: `3,000,000원`, `₩3000000`, `300만`. NaN for anything else. */
export function readWon(text: string): number {
  const typed = tidy(text);
  // Korean keyboards type a backslash on the ₩ key.
  const bare = typed.replace(/^[₩\\]|[₩원]$|,/g, '');
  const groups = /^(?:([^억만]+)억)?(?:([^억만]*)만)?([^억만]*)$/.exec(bare);
  if (!groups || bare === '') return NaN;

  const [, eok, man, ones = ''] = groups;
  // `1억 5천` and `1억 5000` mean 150,000,000 in speech. Only `1억 5,000원` is plainly 100,005,000.
  const mayOmitMan = eok !== undefined && man === undefined && ones !== '';
  if (mayOmitMan && !/억[\d,]+원$/.test(typed)) return NaN;
  const high = readGroup(eok ?? '0');
  const middle = man === '' ? 1 : readGroup(man ?? '0');
  const low = readGroup(ones);
  const overflows =
    (eok !== undefined && middle >= 1e4) || ((eok ?? man) !== undefined && low >= 1e4);
  return overflows ? NaN : high * 1e8 + middle * 1e4 + low;
}

/** `3,5` or `3,000,00` is a decimal or a slip, so neither reading is safe. */
export function hasStrayComma(text: string): boolean {
  return /,(?!\d{3})/.test(tidy(text));
}

/** Hours or days: `14.5`, `14,5` from a keypad with a comma, `20시간`. NaN for anything else. */
export function readDecimal(text: string): number {
  const bare = tidy(text).replace(/(시간|일|h|hrs?|hours?|days?)$/i, '');
  return /^(\d+\.?|\d*\.\d+|\d+,\d\d?)$/.test(bare) ? Number(bare.replace(',', '.')) : NaN;
}
