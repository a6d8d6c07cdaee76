import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatHours } from '@/format/amounts';
import {
  type Schedule,
  workweekFields,
  workweekText,
  type WorkweekText,
} from '@/format/workweekText';
import { changedFields } from '@/models/changes';
import { payOf } from '@/payroll/entryChange';
import { spanOn } from '@/payroll/plan';
import { payByTimetable } from '@/payroll/timetable';
import { savePreferences } from '@/stores/preferences';
import { choose } from '@/stores/prompts';
import { useReady } from '@/stores/saved';

import { usePlan, useToday } from './useFigures';
import { type FormActions, useFormActions } from './useFormActions';
import { useSchemaForm } from './useSchemaForm';

export function useWorkweekForm(): FormActions<WorkweekText, Schedule> {
  const { t } = useTranslation();
  const { entry } = spanOn(usePlan(), useToday());
  const [opened] = useState<Schedule>(useReady(({ data }) => data.profile));
  const form = useSchemaForm(workweekFields, workweekText(opened));

  return useFormActions(form, async (schedule, finish, handOver) => {
    const changes = changedFields(opened, schedule);
    const pay = changes.workweek && payByTimetable(payOf(entry), changes.workweek);
    if (pay) {
      const body = t(pay.nightHours > 0 ? 'workweek.differsWithNights' : 'workweek.differs', {
        days: pay.daysPerWeek,
        hours: formatHours(pay.weeklyHours),
        nights: formatHours(pay.nightHours),
      });
      const answer = await choose({ title: t('workweek.updateTitle'), body }, [
        { label: t('workweek.update'), updates: true },
        { label: t('workweek.keepPay'), updates: false },
      ]);
      if (!answer) return;
      if (answer.updates) handOver('Pay', { draft: { pay } });
    }
    finish(savePreferences({ ...changes, workweekOfferDismissed: true }));
  });
}
