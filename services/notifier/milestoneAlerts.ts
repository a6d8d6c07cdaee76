import { setHours } from 'date-fns/setHours';

import { milestoneLines } from '@/format/milestones';
import type { SavedData } from '@/models/stored';
import { type Crossing, crossings, MARKS } from '@/payroll/milestones';
import type { Plan } from '@/payroll/plan';
import { dayAt, midnight } from '@/units/days';

import { notifier } from '.';

const DAYS_AHEAD = 1_100;
const QUIET_FROM_HOUR = 22;
const QUIET_UNTIL_HOUR = 9;

const alertId = (index: number): string => `milestone-${index}`;

function outsideQuietHours(instant: number): number {
  const hour = new Date(instant).getHours();
  if (hour >= QUIET_UNTIL_HOUR && hour < QUIET_FROM_HOUR) return instant;
  const day = dayAt(instant) + (hour >= QUIET_FROM_HOUR ? 1 : 0);
  return setHours(midnight(day), QUIET_UNTIL_HOUR).getTime();
}

export async function cancelMilestoneAlerts(): Promise<void> {
  await Promise.all(MARKS.map((_, index) => notifier.cancel(alertId(index))));
}

export async function resetMilestoneAlerts(
  data: SavedData,
  plan: Plan,
  now: number,
): Promise<void> {
  await cancelMilestoneAlerts();
  if (!data.profile.notifyMilestones) return;

  const byDelivery = new Map<number, Crossing[]>();
  for (const crossing of crossings(plan, data.milestones, now, midnight(dayAt(now) + DAYS_AHEAD))) {
    const delivery = outsideQuietHours(crossing.at);
    if (delivery > now) byDelivery.set(delivery, [...(byDelivery.get(delivery) ?? []), crossing]);
  }
  await Promise.all(
    [...byDelivery].map(([delivery, marks], index) =>
      notifier.schedule(
        alertId(index),
        new Date(delivery),
        milestoneLines(marks, data.profile.hideAmounts).join('\n'),
      ),
    ),
  );
}
