// Finer than any digit shown, coarser than the error that doubles gather on these sums.
const TRUSTED_DECIMALS = 5;

/** Rounds float noise away: 2,499,999.999999994 is 2,500,000. */
export function denoise(value: number): number {
  const whole = Math.trunc(value);
  return whole + Math.round((value - whole) * 10 ** TRUSTED_DECIMALS) / 10 ** TRUSTED_DECIMALS;
}

/** Cuts down to a multiple of `step`. */
export function cut(value: number, step: number = 1): number {
  return Math.floor(denoise(value) / step) * step;
}

/** The digits before and after the point, cut and never rounded up. */
export function cutDigits(value: number, decimals: number): [whole: string, fraction: string] {
  const digits = value.toFixed(TRUSTED_DECIMALS);
  const point = digits.length - TRUSTED_DECIMALS - 1;
  return [digits.slice(0, point), digits.slice(point + 1, point + 1 + decimals)];
}
