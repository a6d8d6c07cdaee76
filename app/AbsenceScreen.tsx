import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceCards';
import { FormPage } from '@/components/forms/FormPage';
import { Group } from '@/components/forms/Group';
import { NumberField } from '@/components/forms/NumberField';
import { PickerField } from '@/components/forms/PickerField';
import { PreviewCard, PreviewHeadline } from '@/components/forms/PreviewCard';
import { Previewing } from '@/components/forms/Previewing';
import { Caption } from '@/components/layouts/ThemedText';
import { useAbsenceForm } from '@/hooks/useAbsenceForm';
import type { Routes } from '@/models/routes';
import { ABSENCE_KINDS } from '@/models/stored';

export function AbsenceScreen({ route }: NativeStackScreenProps<Routes, 'Absence'>): ReactElement {
  const { t } = useTranslation();
  const { previewOf, ...actions } = useAbsenceForm(route.params);
  const kinds = ABSENCE_KINDS.map((value) => ({
    value,
    title: t(`absence.${value}`),
    caption:
      value === 'reducedHours' || value === 'other' ? t(`absence.${value}Caption`) : undefined,
  }));
  return (
    <Previewing control={actions.form.control} previewOf={previewOf}>
      <FormPage title={t('screen.Absence')} summary={<PreviewHeadline />} {...actions}>
        <Caption>{t('absence.intro')}</Caption>
        <Group legend={t('absence.kind')}>
          <ChoiceField name="kind" label={t('absence.kind')} choices={kinds} />
        </Group>
        <Group legend={t('absence.daysAndPay')}>
          <PickerField name="firstDate" label={t('field.firstDate')} />
          <PickerField
            optional
            name="lastDate"
            label={t('field.lastDate')}
            help={t('absence.lastHelp')}
          />
          <NumberField
            name="monthlyPay"
            kind="won"
            label={t('field.monthlyPay')}
            help={t('absence.payHelp')}
          />
        </Group>
        <PreviewCard />
      </FormPage>
    </Previewing>
  );
}
