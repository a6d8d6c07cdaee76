import type { ReactElement } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceCards';
import { DateField } from '@/components/forms/DateField';
import { Group } from '@/components/forms/Group';
import { NumberField } from '@/components/forms/NumberField';
import { SwitchRow } from '@/components/forms/ToggleRows';
import { FormPage } from '@/components/layouts/Pages';
import { Caption } from '@/components/layouts/ThemedText';
import { useAdvancedForm } from '@/hooks/useAdvancedForm';
import { PENSION_TYPES } from '@/models/stored';

export function AdvancedScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, showsBalance, hourly, save, cancel } = useAdvancedForm();
  const pensions = PENSION_TYPES.map((value) => ({
    value,
    title: t(`advanced.${value}`),
    caption: t(`advanced.${value}Caption`),
  }));
  return (
    <FormPage title={t('screen.Advanced')} save={save} cancel={cancel}>
      <FormProvider {...form}>
        <Group legend={t('advanced.extras')}>
          <Caption>{t('advanced.extrasHelp')}</Caption>
          {(['annualBonus', 'monthlyFixedAllowance', 'monthlyOvertime'] as const).map((name) => (
            <NumberField key={name} name={name} kind="won" label={t(`field.${name}`)} />
          ))}
          <NumberField
            name="unusedLeaveDays"
            kind="decimal"
            label={t('field.unusedLeaveDays')}
            help={hourly ? t('advanced.leaveHourly') : undefined}
          />
        </Group>
        <Group legend={t('advanced.pension')}>
          <ChoiceField name="pensionType" label={t('advanced.pension')} choices={pensions} />
          {showsBalance && (
            <>
              <NumberField
                name="dcBalance"
                kind="won"
                label={t('field.dcBalance')}
                help={t('advanced.balanceHelp')}
              />
              <DateField optional name="dcBalanceDate" label={t('field.dcBalanceDate')} />
            </>
          )}
        </Group>
        <Group legend={t('advanced.settlement')}>
          <DateField
            optional
            name="interimSettlementDate"
            label={t('field.interimSettlementDate')}
            help={t('advanced.settlementHelp')}
          />
        </Group>
        <Group flush legend={t('tax.income')}>
          <Controller
            name="showTaxEstimate"
            render={({ field: { value, onChange } }) => (
              <SwitchRow
                title={t('advanced.showTax')}
                caption={t('advanced.showTaxCaption')}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </Group>
      </FormProvider>
    </FormPage>
  );
}
