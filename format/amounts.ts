import { i18n, t } from '@/locales/i18n';
import { cutDigits } from '@/units/rounding';

export const MASK = '•••••';

export function grouped(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `['1,234', '.50']`, cut down to the decimals asked for. */
export function numberParts(value: number, decimals: number): [whole: string, fraction: string] {
  const [whole, fraction] = cutDigits(value, decimals);
  return [grouped(whole), fraction && `.${fraction}`];
}

export function formatNumber(value: number, decimals: number = 0): string {
  return numberParts(value, decimals).join('');
}

/** A typed count, cut to two decimals at most: 14.999999 hours must not read as 15. */
export function formatDecimal(value: number): string {
  return value
    .toFixed(12)
    .replace(/(\.\d\d)\d+/, '$1')
    .replace(/\.?0+$/, '');
}

function withWonSign(figure: string): string {
  return t('unit.wonBefore') + figure + t('unit.wonAfter');
}

export function formatWon(value: number, decimals: number = 0): string {
  return withWonSign(formatNumber(value, decimals));
}

export type WonFormat = typeof formatWon;

export function formatDifference(value: number, won: WonFormat = formatWon): string {
  const sign = value > 0 ? '+' : value < 0 ? '−' : '';
  return sign + won(Math.abs(value));
}

/** The way amounts are said in Korean: `1억 2,500만 원`. */
export function formatSpokenWon(value: number): string {
  const groups = [
    [Math.floor(value / 1e8), '억'],
    [Math.floor(value / 1e4) % 1e4, '만'],
    [value % 1e4, ''],
  ] as const;
  const said = groups
    .filter(([count]) => count > 0)
    .map(([count, unit]) => formatNumber(count) + unit);
  return `${said.join(' ') || '0'}${value % 1e4 === 0 && value > 0 ? ' ' : ''}원`;
}

/** A round amount, such as a goal, as each language says it. */
export function formatRoundWon(value: number): string {
  return i18n.language === 'ko' ? formatSpokenWon(value) : formatWon(value);
}

export function formatDays(count: number): string {
  return t('unit.days', { count, shown: formatNumber(count) });
}

export function formatHours(hours: number): string {
  return t('unit.hours', { shown: formatDecimal(hours) });
}
