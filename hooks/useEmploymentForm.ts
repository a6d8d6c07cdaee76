import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import * as fields from '@/format/fields';
import { withStartDate } from '@/payroll/history';
import { saveEmployment } from '@/stores/edits';
import { confirm } from '@/stores/prompts';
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

  function lossesFrom(startDate: string): string[] {
    const { salaryEntries, advancedSettings: after } = withStartDate(data, startDate);
    const before = data.advancedSettings;
    const entries = data.salaryEntries.length - salaryEntries.length;
    return [
      entries > 0 && t('employment.dropsEntries', { entries }),
      before.interimSettlementDate !== after.interimSettlementDate &&
        t('employment.dropsSettlement'),
      before.dcBalanceDate !== after.dcBalanceDate && t('employment.dropsBalance'),
    ].filter((loss) => loss !== false);
  }

  const actions = useFormActions(form, 'Settings', async ({ startDate, periodStartDay }) => {
    const body = lossesFrom(startDate).join('\n');
    const question = { title: t('employment.moveTitle'), body, confirmLabel: t('employment.move') };
    return body && !(await confirm(question))
      ? 'declined'
      : saveEmployment(startDate, periodStartDay);
  });
  return { ...actions, form };
}
