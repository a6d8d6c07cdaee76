import { useEffect, useState } from 'react';

import type { Milestone } from '@/models/stored';
import { useInFront } from '@/stores/clock';
import { markCelebrated } from '@/stores/preferences';
import { useReady } from '@/stores/saved';

export function useWaitingMilestones(): Milestone[] {
  return useReady(({ data }) => data.milestones).filter(({ celebrated }) => !celebrated);
}

/** The milestones on screen. They count as celebrated once shown, so a kill repeats nothing. */
export function useCelebration(opensByItself: boolean): {
  shown: Milestone[];
  open(): void;
  close(): void;
} {
  const waiting = useWaitingMilestones();
  const inFront = useInFront();
  const [shown, setShown] = useState<Milestone[]>([]);

  function open(): void {
    if (shown.length === 0 && waiting.length > 0) setShown(waiting);
  }
  if (opensByItself && inFront) open();

  useEffect(() => {
    if (shown.length > 0) void markCelebrated(shown);
  }, [shown]);

  return { shown, open, close: () => setShown([]) };
}
