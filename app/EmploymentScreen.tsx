import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateField';
import { Group } from '@/components/forms/Group';
import { NumberField } from '@/components/forms/NumberField';
import { FormPage } from '@/components/layouts/Pages';
import { useEmploymentForm } from '@/hooks/useEmploymentForm';

export function EmploymentScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, save, cancel } = useEmploymentForm();
  return (
    <FormPage title={t('screen.Employment')} save={save} cancel={cancel}>
      <FormProvider {...form}>
        <Group legend={t('settings.work')}>
          <DateField name="startDate" label={t('field.startDate')} testID="start-date" />
          <NumberField
            name="periodStartDay"
            kind="whole"
            label={t('field.periodStartDay')}
            help={t('employment.periodHelp')}
            onSubmit={save}
          />
        </Group>
      </FormProvider>
    </FormPage>
  );
}
