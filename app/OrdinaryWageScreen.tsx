import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPage } from '@/components/forms/FormPage';
import { Group } from '@/components/forms/Group';
import { NumberField } from '@/components/forms/NumberField';
import { YesNoField } from '@/components/forms/YesNoField';
import { ThemedText } from '@/components/layouts/ThemedText';
import { useOrdinaryWageForm } from '@/hooks/useOrdinaryWageForm';
import type { Routes } from '@/models/routes';

export function OrdinaryWageScreen({
  route,
}: NativeStackScreenProps<Routes, 'OrdinaryWage'>): ReactElement {
  const { t } = useTranslation();
  const { asksOvertime, asksAmount, asksBonus, ...actions } = useOrdinaryWageForm(route.params?.id);
  return (
    <FormPage title={t('severance.ordinary')} {...actions}>
      <ThemedText>{t('severance.ordinaryWhy')}</ThemedText>
      {asksOvertime && (
        <Group legend={t('settings.pay')}>
          <YesNoField name="hasFixedOvertime" question="fixedOvertime" />
          {asksAmount && (
            <NumberField name="fixedOvertime" kind="won" label={t('field.fixedOvertime')} />
          )}
        </Group>
      )}
      {asksBonus && (
        <Group legend={t('field.annualBonus')}>
          <YesNoField name="bonusIsRegular" question="regularBonus" />
        </Group>
      )}
    </FormPage>
  );
}
