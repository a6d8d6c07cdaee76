import { useEffect, useState } from 'react';

import type { Milestone } from '@/models/stored';
import { useInFront } from '@/stores/clock';
import { markCelebrated } from '@/stores/edits';
import { useReady } from '@/stores/saved';

/** The milestones to show now. They count as celebrated once shown, so a kill repeats nothing. */
export function useCelebration(): { milestones: Milestone[]; close(): void } {
  const recorded = useReady(({ data }) => data.milestones);
  const inFront = useInFront();
  const [milestones, setMilestones] = useState<Milestone[]>([]);

  const waiting = recorded.filter(({ celebrated }) => !celebrated);
  if (inFront && milestones.length === 0 && waiting.length > 0) setMilestones(waiting);

  useEffect(() => {
    if (milestones.length > 0) void markCelebrated(milestones.map(({ id }) => id));
  }, [milestones]);

  return { milestones, close: () => setMilestones([]) };
}
