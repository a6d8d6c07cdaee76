import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile, SalaryEntry, ThemeChoice } from '@/models/stored';
import { spanOn } from '@/payroll/plan';
import { notifier } from '@/services/notifier';
import { savePreferences } from '@/stores/edits';
import { eraseAll } from '@/stores/ledger';
import { confirm } from '@/stores/prompts';
import { useReady } from '@/stores/saved';

import { useToday } from './useFigures';

interface Settings {
  profile: Profile;
  pay: SalaryEntry;
  notifyProblem: 'notifyDenied' | 'notifyUnavailable' | null;
  deleteFailed: boolean;
  setTheme(theme: ThemeChoice): void;
  setNotify(wanted: boolean): void;
  deleteAll(): void;
}

const PROBLEMS = {
  granted: null,
  denied: 'notifyDenied',
  unavailable: 'notifyUnavailable',
} as const;

export function useSettings(): Settings {
  const { t } = useTranslation();
  const today = useToday();
  const [notifyProblem, setNotifyProblem] = useState<Settings['notifyProblem']>(null);
  const [deleteFailed, setDeleteFailed] = useState(false);
  return {
    profile: useReady(({ data }) => data.profile),
    pay: useReady(({ plan }) => spanOn(plan, today).entry),
    notifyProblem,
    deleteFailed,
    setTheme: (theme) => void savePreferences({ theme }),
    async setNotify(wanted) {
      const problem = wanted ? PROBLEMS[await notifier.requestPermission()] : null;
      setNotifyProblem(problem);
      await savePreferences({ notifyMilestones: wanted && !problem });
    },
    async deleteAll() {
      const question = {
        title: t('settings.deleteTitle'),
        body: t('settings.deleteBody'),
        confirmLabel: t('action.delete'),
      };
      if (await confirm(question)) setDeleteFailed(!(await eraseAll()));
    },
  };
}
