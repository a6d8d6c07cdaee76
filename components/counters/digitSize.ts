import type { ThemeName } from '@/constants/themes';
import { formatNumber } from '@/format/amounts';

/** The decimals and the won sign, as a share of the digits' size. */
export const SMALL = 0.46;
export const LINE_HEIGHT = 1.3;
export const MONO_SPACING = -0.03;

/** Widths in ems. Every digit of a face is as wide as the others, so nothing jitters. */
export const WIDTHS: Record<ThemeName, { digit: number; mark: number }> = {
  passbook: { digit: 0.6, mark: 0.27 },
  deskclock: { digit: 0.63 + MONO_SPACING, mark: 0.63 + MONO_SPACING },
  night: { digit: 0.6, mark: 0.27 },
  flip: { digit: 0.8, mark: 0.27 },
};
const WON_SIGN = 1.4;

/** The largest size at which every amount up to `ceiling` fits on one line. */
export function digitSize(theme: ThemeName, ceiling: number, width: number, limit: number): number {
  const { digit, mark } = WIDTHS[theme];
  const whole = [...formatNumber(ceiling)].reduce(
    (sum, each) => sum + (each === ',' ? mark : digit),
    0,
  );
  return Math.floor(Math.min(width / (whole + SMALL * (mark + 2 * digit + WON_SIGN)), limit));
}

// Wide enough for the longest countdown, "366 days", in the widest face.
const COUNTDOWN_EMS = 5.6;

export function countdownSize(width: number, limit: number): number {
  return Math.floor(Math.min(width / COUNTDOWN_EMS, limit));
}
