import { useState } from 'react';

import { notifier } from '@/services/notifier';
import { savePreferences } from '@/stores/preferences';
import { useReady } from '@/stores/saved';

interface NotifySwitch {
  on: boolean;
  problem: 'notifyDenied' | 'notifyUnavailable' | null;
  set(wanted: boolean): void;
}

const PROBLEMS = {
  granted: null,
  denied: 'notifyDenied',
  unavailable: 'notifyUnavailable',
} as const;

export function useNotifySwitch(): NotifySwitch {
  const [problem, setProblem] = useState<NotifySwitch['problem']>(null);
  return {
    on: useReady(({ data }) => data.profile.notifyMilestones),
    problem,
    async set(wanted) {
      const found = wanted ? PROBLEMS[await notifier.requestPermission()] : null;
      setProblem(found);
      await savePreferences({ notifyMilestones: wanted && !found });
    },
  };
}
