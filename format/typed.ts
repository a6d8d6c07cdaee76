export type Per = 'hour' | 'month' | 'year';

const DIGIT_UNITS: Readonly<Record<string, number>> = { 천: 1_000, 백: 100, 십: 10 };
const ALL_UNITS: Readonly<Record<string, number>> = { ...DIGIT_UNITS, 만: 1e4, 억: 1e8 };
const HANGUL_DIGITS = '일이삼사오육칠팔구';
const LABEL =
  /^(?:세전 ?)?(?:(시급|시간당)|(월급여?|매월|매달|월)|(연봉|연간|연)|일금|금)? ?:? ?(?:세전 ?)?(?:약 ?)?/;

/** Folds full-width forms and spaces, and drops the invisible marks that pasting brings. */
export function tidy(text: string): string {
  return (
    text
      .normalize('NFC')
      .replace(/[\uFF01-\uFF5E\uFFE6]/g, (wide) => wide.normalize('NFKC'))
      .replace(/[\u200B-\u200F\u202A-\u202E\u2060]/g, '')
      .trim()
      // A tab or a line break stays: it parts two cells.
      .replace(/[^\S\t\n\r]+/g, ' ')
  );
}

/** The period that a label such as `시급` or `연봉` gives the amount. */
export function statedPer(text: string): Per | null {
  const [, hour, month, year] = LABEL.exec(tidy(text))!;
  return hour ? 'hour' : month ? 'month' : year ? 'year' : null;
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

/** `2.5만` or `3.5천만`. With three decimals, the point may be a thousands mark. */
function readFraction(text: string): number {
  const [, whole, decimals, units] = /^(\d+)\.(\d+)([천백십]?[만억]|천)$/.exec(text) ?? [];
  if (!decimals || !units || decimals.length === 3) return NaN;
  const scale = [...units].reduce((product, unit) => product * ALL_UNITS[unit]!, 1);
  const won = (Number(whole + decimals) * scale) / 10 ** decimals.length;
  return Number.isInteger(won) ? won : NaN;
}

/** Whole won as people type it: `3,000,000원`, `₩3000000`, `월 삼백만`. NaN for anything else. */
export function readWon(text: string): number {
  const typed = tidy(text).replace(LABEL, '').replace(/ /g, '');
  if (/[일이삼사오육칠팔구][\d일이삼사오육칠팔구]|\d[일이삼사오육칠팔구]/.test(typed)) return NaN;
  const bare = typed
    // Korean keyboards type a backslash on the ₩ key.
    .replace(/^([₩\\]|KRW)|(₩|원정?|won|KRW)$|,/gi, '')
    .replace(/[일이삼사오육칠팔구]/g, (digit) => String(HANGUL_DIGITS.indexOf(digit) + 1));
  if (bare.includes('.')) return readFraction(bare);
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

/** `3,5`, `3,5000,000` or `10320 20` is a decimal, a slip or two numbers: no reading is safe. */
export function isWronglyGrouped(text: string): boolean {
  return (tidy(text).match(/[\d, ]+/g) ?? []).some(
    (run) => !/^(\d*|\d{1,3}(, ?\d{3})+|\d{1,3}( \d{3})+)$/.test(run.trim()),
  );
}

function readPlainDecimal(text: string): number {
  return /^(\d+\.?|\d*\.\d+|\d+,\d\d?)$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** `7.5`, `7,5` from a keypad with a comma, `주 5일`, `매월 25일`. NaN for anything else. */
export function readDays(text: string): number {
  return readPlainDecimal(tidy(text).replace(/^(주|매[주월달]) ?| ?(일|days?|st|nd|rd|th)$/gi, ''));
}

/** `14.5`, `주 20시간`, `20시간 30분`, `20h 30m`. NaN for anything else. */
export function readHours(text: string): number {
  const [, hours = '', minutes = '0', half] =
    /^(?:매?주당? ?)?([\d.,]+)(?: ?(?:시간|h|hrs?|hours?)(?: ?([0-5]?\d) ?(?:분|m|mins?|minutes?)| ?(반))?)?$/i.exec(
      tidy(text),
    ) ?? [];
  return readPlainDecimal(hours) + (half ? 0.5 : Number(minutes) / 60);
}
