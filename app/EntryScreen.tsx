import type { DrawerScreenProps } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceCards';
import { DateField } from '@/components/forms/DateField';
import { Group } from '@/components/forms/Group';
import { PayAmountFields, PayTypeField } from '@/components/forms/PayFields';
import { PreviewCard } from '@/components/forms/PreviewCard';
import { FormPage } from '@/components/layouts/Pages';
import { Caption } from '@/components/layouts/ThemedText';
import { formatDay } from '@/format/dates';
import { useEntryForm } from '@/hooks/useEntryForm';
import type { Routes } from '@/models/routes';

export function EntryScreen({
  route: { params },
}: DrawerScreenProps<Routes, 'Entry'>): ReactElement {
  const { t } = useTranslation();
  const { form, scope, shownDay, minimumWageDay, previewOf, save, cancel } = useEntryForm(params);
  const date = formatDay(shownDay);
  const asksScope = params.from === 'Settings';
  const scopes = (['fromDate', 'correction'] as const).map((value) => ({
    value,
    title: t(`history.${value}`),
    caption: t(`history.${value}Caption`, { date }),
  }));
  return (
    <FormPage title={t('screen.Entry')} save={save} cancel={cancel}>
      <FormProvider {...form}>
        <Group legend={t('history.scope')}>
          {asksScope && <ChoiceField name="scope" label={t('history.scope')} choices={scopes} />}
          {scope === 'fromDate' && (
            <DateField
              name="effectiveDate"
              label={t('field.effectiveDate')}
              testID="effective-date"
            />
          )}
          {scope === 'correction' && !asksScope && (
            <Caption>{t('history.firstDate', { date })}</Caption>
          )}
        </Group>
        <Group legend={t('settings.pay')}>
          <PayTypeField />
          <PayAmountFields day={minimumWageDay} />
        </Group>
        <PreviewCard previewOf={previewOf} />
      </FormProvider>
    </FormPage>
  );
}
