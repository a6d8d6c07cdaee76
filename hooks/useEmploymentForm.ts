import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import * as fields from '@/format/fields';
import { changedFields } from '@/models/changes';
import type { Profile } from '@/models/stored';
import { withStartDate } from '@/payroll/history';
import { saveEmployment } from '@/stores/edits';
import { confirm } from '@/stores/prompts';
import { useReady } from '@/stores/saved';

import { useToday } from './useFigures';
import { type FormActions, useFormActions } from './useFormActions';
import { useSchemaForm } from './useSchemaForm';

type Employment = Pick<Profile, 'startDate' | 'periodStartDay'>;

export function useEmploymentForm(): FormActions<Record<keyof Employment, string>, Employment> {
  const { t } = useTranslation();
  const data = useReady((ready) => ready.data);
  const [opened] = useState<Employment>(data.profile);
  const form = useSchemaForm(
    v.object({ startDate: fields.startDate(useToday()), periodStartDay: fields.periodStartDay }),
    { startDate: opened.startDate, periodStartDay: String(opened.periodStartDay) },
  );

  async function mayMoveTo(startDate: string): Promise<boolean> {
    const { salaryEntries, absences, advancedSettings: after } = withStartDate(data, startDate);
    const before = data.advancedSettings;
    const entries = data.salaryEntries.length - salaryEntries.length;
    const dropped = data.absences.length - absences.length;
    const losses = [
      entries > 0 && t('employment.dropsEntries', { entries }),
      dropped > 0 && t('employment.dropsAbsences', { absences: dropped }),
      absences[0] && !data.absences.includes(absences[0]) && t('employment.shortensAbsence'),
      before.interimSettlementDate !== after.interimSettlementDate &&
        t('employment.dropsSettlement'),
      before.dcBalanceDate !== after.dcBalanceDate && t('employment.dropsBalance'),
      before.dcJoinDate !== after.dcJoinDate && t('employment.dropsJoinDate'),
    ].filter(Boolean);
    if (losses.length === 0) return true;
    return confirm({
      title: t('employment.moveTitle'),
      body: losses.join('\n'),
      confirmLabel: t('employment.move'),
    });
  }

  return useFormActions(form, async (values, finish) => {
    const changes = changedFields(opened, values);
    if (!changes.startDate || (await mayMoveTo(changes.startDate))) finish(saveEmployment(changes));
  });
}
