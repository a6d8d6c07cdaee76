import type { Day } from '@/units/days';

/** The days from `from` up to, not including, `to`. */
export interface Range {
  from: Day;
  to: Day;
}

/** Among ranges that follow one another, the one that holds a day; before them all, the first. */
export function indexOn(ranges: Range[], day: Day): number {
  let low = 0;
  let high = ranges.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (ranges[middle]!.from <= day) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The ranges that overlap the days from `from` up to `to`, trimmed to them. */
export function rangesWithin<Each extends Range>(ranges: Each[], from: Day, to: Day): Each[] {
  return ranges
    .slice(indexOn(ranges, from), indexOn(ranges, to) + 1)
    .map((range) => ({ ...range, from: Math.max(range.from, from), to: Math.min(range.to, to) }))
    .filter((range) => range.from < range.to);
}

export function overlap(a: Range, b: Range): number {
  return Math.max(Math.min(a.to, b.to) - Math.max(a.from, b.from), 0);
}
