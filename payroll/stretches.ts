import { AVERAGING_DAYS, QUALIFYING_WEEKLY_HOURS } from '@/constants/law';
import type { SalaryEntry } from '@/models/stored';
import type { Day } from '@/units/days';
import { denoise } from '@/units/rounding';

import { contractHours, reachesFifteenHours } from './hourly';
import { type Range, rangesWithin } from './ranges';

type Term = Range & { entry: SalaryEntry };

/** Where the stretch that holds `terms[index]` begins, or a day 28 or more before `end`. */
export function stretchStart(terms: Term[], index: number, end: Day): number {
  const side = reachesFifteenHours(terms[index]!.entry);
  let first = index;
  while (
    first > 0 &&
    end - terms[first]!.from < AVERAGING_DAYS &&
    reachesFifteenHours(terms[first - 1]!.entry) === side
  ) {
    first--;
  }
  return first;
}

/**
 * Whether a day on each pay counts as service, within one stretch: a run of days on one side of
 * 15 hours. The hourly days of a short one are judged by the four weeks that end with it.
 */
export function judgeStretch(terms: Term[], { from, to }: Range): (entry: SalaryEntry) => boolean {
  if (to - from >= AVERAGING_DAYS) return reachesFifteenHours;
  const first = Math.max(to - AVERAGING_DAYS, terms[0]!.from);
  const hourDays = rangesWithin(terms, first, first + AVERAGING_DAYS).reduce(
    (sum, term) => sum + contractHours(term.entry) * (term.to - term.from),
    0,
  );
  const counts = denoise(hourDays) >= QUALIFYING_WEEKLY_HOURS * AVERAGING_DAYS;
  return (entry) => (entry.hourlyWage === null ? reachesFifteenHours(entry) : counts);
}

export function stretchesOf<Each extends Term>(terms: Each[]): Each[][] {
  const stretches: Each[][] = [];
  for (const term of terms) {
    const open = stretches.at(-1);
    if (open && reachesFifteenHours(open[0]!.entry) === reachesFifteenHours(term.entry))
      open.push(term);
    else stretches.push([term]);
  }
  return stretches;
}
