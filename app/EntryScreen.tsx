import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsenceOffer } from '@/components/forms/AbsenceOffer';
import { ChoiceField } from '@/components/forms/ChoiceCards';
import { FormPage } from '@/components/forms/FormPage';
import { Group } from '@/components/forms/Group';
import { MoreFields } from '@/components/forms/MoreFields';
import { NumberField } from '@/components/forms/NumberField';
import { PayAmountFields, PayTypeField } from '@/components/forms/PayFields';
import { PayWarnings } from '@/components/forms/PayWarnings';
import { PickerField } from '@/components/forms/PickerField';
import { PreviewCard, PreviewHeadline } from '@/components/forms/PreviewCard';
import { Previewing } from '@/components/forms/Previewing';
import { Caption } from '@/components/layouts/ThemedText';
import { formatDay } from '@/format/dates';
import { useEntryForm } from '@/hooks/useEntryForm';
import type { Routes } from '@/models/routes';

export function EntryScreen({
  route,
}: NativeStackScreenProps<Routes, 'Entry' | 'Pay'>): ReactElement {
  const { t } = useTranslation();
  const asksScope = route.name === 'Pay';
  const { scope, shownDay, wageDay, previewOf, absenceInstead, ...actions } = useEntryForm({
    ...route.params,
    asksScope,
  });
  const date = formatDay(shownDay);
  const scopes = (['fromDate', 'correction'] as const).map((value) => ({
    value,
    title: t(`history.${value}`),
    caption: t(`history.${value}Caption`, { date }),
  }));
  const summary = (
    <>
      <PayWarnings day={wageDay} />
      <PreviewHeadline />
      <AbsenceOffer absenceInstead={absenceInstead} />
    </>
  );
  return (
    <Previewing control={actions.form.control} previewOf={previewOf}>
      <FormPage title={t('screen.Entry')} summary={summary} {...actions}>
        <Group legend={t('history.scope')}>
          {asksScope && <ChoiceField name="scope" label={t('history.scope')} choices={scopes} />}
          {scope === 'fromDate' && (
            <PickerField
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
          <PayTypeField brief />
          <PayAmountFields day={wageDay}>
            <MoreFields title={t('salary.includesOvertime')} names={['pay.fixedOvertime']}>
              <NumberField
                name="pay.fixedOvertime"
                kind="won"
                label={t('field.fixedOvertime')}
                help={t('question.fixedOvertime.help')}
              />
            </MoreFields>
          </PayAmountFields>
        </Group>
        <PreviewCard />
      </FormPage>
    </Previewing>
  );
}
