import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import * as fields from '@/format/fields';
import { withStartDate } from '@/payroll/history';
import { saveEmployment } from '@/stores/edits';
import type { Question } from '@/stores/prompts';
import { useReady } from '@/stores/saved';

import { useToday } from './useFigures';
import { type FormActions, useFormActions } from './useFormActions';

type Form = UseFormReturn<
  { startDate: string; periodStartDay: string },
  unknown,
  { startDate: string; periodStartDay: number }
>;

export function useEmploymentForm(): FormActions & { form: Form } {
  const { t } = useTranslation();
  const data = useReady((ready) => ready.data);
  const schema = v.object({
    startDate: fields.startDate(useToday()),
    periodStartDay: fields.periodStartDay,
  });
  const form: Form = useForm({
    resolver: valibotResolver(schema),
    defaultValues: {
      startDate: data.profile.startDate,
      periodStartDay: String(data.profile.periodStartDay),
    },
  });

  function askAboutLosses({ startDate }: { startDate: string }): Question | null {
    const { salaryEntries, advancedSettings: after } = withStartDate(data, startDate);
    const before = data.advancedSettings;
    const entries = data.salaryEntries.length - salaryEntries.length;
    const losses = [
      entries > 0 && t('employment.dropsEntries', { entries }),
      before.interimSettlementDate !== after.interimSettlementDate &&
        t('employment.dropsSettlement'),
      before.dcBalanceDate !== after.dcBalanceDate && t('employment.dropsBalance'),
    ].filter(Boolean);
    if (losses.length === 0) return null;
    return {
      title: t('employment.moveTitle'),
      body: losses.join('\n'),
      confirmLabel: t('employment.move'),
    };
  }

  const actions = useFormActions(
    form,
    'Settings',
    ({ startDate, periodStartDay }) => saveEmployment(startDate, periodStartDay),
    askAboutLosses,
  );
  return { ...actions, form };
}
