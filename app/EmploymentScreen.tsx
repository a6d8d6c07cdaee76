import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPage } from '@/components/forms/FormPage';
import { Group } from '@/components/forms/Group';
import { NumberField } from '@/components/forms/NumberField';
import { PickerField } from '@/components/forms/PickerField';
import { useEmploymentForm } from '@/hooks/useEmploymentForm';

export function EmploymentScreen(): ReactElement {
  const { t } = useTranslation();
  const actions = useEmploymentForm();
  return (
    <FormPage title={t('screen.Employment')} {...actions}>
      <Group legend={t('settings.work')}>
        <PickerField
          name="startDate"
          label={t('field.startDate')}
          help={t('employment.startHelp')}
          testID="start-date"
        />
        <NumberField
          name="periodStartDay"
          kind="whole"
          label={t('field.periodStartDay')}
          help={t('employment.periodHelp')}
          onSubmit={actions.save}
        />
      </Group>
    </FormPage>
  );
}
