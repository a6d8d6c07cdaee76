import { randomUUID } from 'expo-crypto';

import type { SavedData } from '@/models/stored';
import { afterWaiting, crossings } from '@/payroll/milestones';
import { dayAt, midnight } from '@/units/days';

import type { Ledger } from './saved';

/** Milestones are recorded up to `since`, and none can fall before `until`. */
let watched = { since: 0, until: 0 };

export function watchFromLastCheck({ checkLog, profile }: SavedData): void {
  watched = { since: Date.parse(checkLog?.lastOpenedAt ?? profile.createdAt), until: 0 };
}

export function watchFrom({ plan, data }: Ledger, now: number): void {
  const tomorrow = midnight(dayAt(now) + 1);
  const next = crossings(plan, data.milestones, now, tomorrow).find(({ at }) => at > now);
  watched = { since: now, until: next?.at ?? tomorrow };
}

/** Whether a milestone or a midnight has come, or the clock went back. */
export const isDue = (now: number): boolean => now < watched.since || now >= watched.until;

export const isLaterThatDay = (now: number): boolean =>
  now >= watched.since && dayAt(now) === dayAt(watched.since);

/** Records what the passing of time has earned. */
export function caughtUp({ plan, data }: Ledger, now: number): SavedData {
  const span = { onboarded: Date.parse(data.profile.createdAt), since: watched.since, now };
  return { ...data, milestones: afterWaiting(plan, data.milestones, span, randomUUID) };
}
