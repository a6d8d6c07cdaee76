import type { Milestone } from '@/models/stored';
import { DAY_MS, dayAt } from '@/units/days';
import { denoise } from '@/units/rounding';

import { valueAt } from './line';
import type { Plan } from './plan';
import { severanceOn } from './severance';

export type Mark = Pick<Milestone, 'kind' | 'threshold'>;
export type Crossing = Mark & { at: number };

export const MARKS: Mark[] = [
  { kind: 'anniversary', threshold: null },
  { kind: 'amount', threshold: 1_000_000 },
  { kind: 'amount', threshold: 10_000_000 },
];

function unrecorded(records: Mark[]): Mark[] {
  return MARKS.filter((mark) => !records.some(({ threshold }) => threshold === mark.threshold));
}

/** During a stretch under 15 hours, marks stand as they did when the counter stopped. */
function isBehind(plan: Plan, mark: Mark, instant: number): boolean {
  const today = dayAt(instant);
  const counting = plan.spans.findLast(({ eligible, from }) => eligible && from <= today);
  if (!counting) return false;
  const { state, accrual } = severanceOn(plan, Math.min(today, counting.to - 1));
  return state === 'accruing' && denoise(valueAt(accrual.amount, instant)) >= (mark.threshold ?? 0);
}

/**
 * The first whole second, between two instants, at which each unrecorded mark is reached.
 * It steps through the days, since the amount jumps at some midnights.
 */
export function crossings(plan: Plan, records: Mark[], since: number, until: number): Crossing[] {
  const found: Crossing[] = [];
  let waiting = unrecorded(records);
  const lastDay = dayAt(until);
  for (let day = dayAt(since); day <= lastDay && waiting.length > 0; day++) {
    const { state, accrual } = severanceOn(plan, day);
    if (state !== 'accruing') continue;
    const { start, end, from, to } = accrual.amount;
    for (const mark of waiting) {
      const missing = (mark.threshold ?? 0) - from;
      const share = denoise(missing) > 0 ? missing / (to - from) : 0;
      const seconds = Math.ceil(denoise((share * (end - start)) / 1000));
      const at = Math.max(start + seconds * 1000, since);
      if (at < end && at <= until) found.push({ ...mark, at });
    }
    waiting = unrecorded([...records, ...found]);
  }
  return found.sort((a, b) => a.at - b.at);
}

function withRecords(
  records: Milestone[],
  reached: Crossing[],
  silent: boolean,
  newId: () => string,
): Milestone[] {
  if (reached.length === 0) return records;
  const added = reached.map(({ kind, threshold, at }) => ({
    id: newId(),
    kind,
    threshold,
    reachedAt: new Date(at).toISOString(),
    celebrated: silent,
    silent,
  }));
  return [...records, ...added];
}

function withSilentRecords(
  plan: Plan,
  records: Milestone[],
  at: number,
  newId: () => string,
): Milestone[] {
  const behind = unrecorded(records).filter((mark) => isBehind(plan, mark, at));
  const reached = behind.map((mark) => ({ ...mark, at }));
  return withRecords(records, reached, true, newId);
}

/** Records what the passing of time has earned. What was behind already earns nothing. */
export function afterWaiting(
  plan: Plan,
  records: Milestone[],
  { onboarded, now, ...span }: { onboarded: number; since: number; now: number },
  newId: () => string,
): Milestone[] {
  // Such a clock is wrong, or was wrong then: it neither earns nor takes back.
  if (now < onboarded) return records;
  // One dated ahead was reached by a wrong clock, and its real day is still to come.
  const isPast = ({ reachedAt }: Milestone): boolean => Date.parse(reachedAt) <= now + DAY_MS;
  const past = records.every(isPast) ? records : records.filter(isPast);
  const since = Math.max(Math.min(span.since, now), onboarded);
  const known = withSilentRecords(plan, past, since, newId);
  return withRecords(known, crossings(plan, known, since, now), false, newId);
}

/**
 * An edit records what it crosses silently, and arms a silent record again when it takes it back.
 * A corrected start date does so for one that was shown too.
 */
export function afterEdit(
  plan: Plan,
  records: Milestone[],
  { at, startMoved }: { at: number; startMoved: boolean },
  newId: () => string,
): Milestone[] {
  const kept = records.filter(
    (record) => !(record.silent || startMoved) || isBehind(plan, record, at),
  );
  return withSilentRecords(plan, kept, at, newId);
}
