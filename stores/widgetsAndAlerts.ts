import pLimit from 'p-limit';

import { cancelMilestoneAlerts, resetMilestoneAlerts } from '@/services/notifier/milestoneAlerts';
import { widgets } from '@/services/widget';
import { buildSnapshot } from '@/services/widget/snapshot';

import { currentInstant } from './clock';
import { useSaved } from './saved';

const inTurn = pLimit(1);

/** Brings the widgets and notifications in step with the data. A failure waits for the next call. */
export function refreshWidgetsAndAlerts(): Promise<unknown> {
  return inTurn(async () => {
    const saved = useSaved.getState();
    if (saved.status !== 'ready') return;
    const now = currentInstant();
    await Promise.allSettled([
      widgets.publish(() => buildSnapshot(saved.data.profile, saved.plan, now)),
      resetMilestoneAlerts(saved.data, saved.plan, now),
    ]);
  });
}

export function clearWidgetsAndAlerts(): Promise<unknown> {
  return inTurn(() => Promise.all([widgets.clear(), cancelMilestoneAlerts()]));
}
