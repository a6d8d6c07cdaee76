import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceCards';
import { FormPage } from '@/components/forms/FormPage';
import { Group } from '@/components/forms/Group';
import { MoreFields } from '@/components/forms/MoreFields';
import { NumberField } from '@/components/forms/NumberField';
import { PickerField } from '@/components/forms/PickerField';
import { SwitchField } from '@/components/forms/ToggleRows';
import { YesNoField } from '@/components/forms/YesNoField';
import { Caption } from '@/components/layouts/ThemedText';
import { useAdvancedForm } from '@/hooks/useAdvancedForm';
import type { Routes } from '@/models/routes';
import { PENSION_TYPES } from '@/models/stored';

export function AdvancedScreen({
  route,
}: NativeStackScreenProps<Routes, 'Advanced'>): ReactElement {
  const { t } = useTranslation();
  const { showsDc, hasBonus, leaveInHours, ...actions } = useAdvancedForm();
  const pensions = PENSION_TYPES.map((value) => ({
    value,
    title: t(`advanced.${value}`),
    caption: t(`advanced.${value}Caption`),
  }));
  return (
    <FormPage title={t('screen.Advanced')} {...actions}>
      <Group legend={t('advanced.extras')}>
        <Caption>{t('advanced.extrasHelp')}</Caption>
        <NumberField name="annualBonus" kind="won" label={t('field.annualBonus')} />
        {hasBonus && <YesNoField name="bonusIsRegular" question="regularBonus" />}
        <NumberField
          name="monthlyFixedAllowance"
          kind="won"
          label={t('field.monthlyFixedAllowance')}
        />
        <NumberField name="monthlyOvertime" kind="won" label={t('field.monthlyOvertime')} />
        <NumberField
          name="unusedLeaveDays"
          kind="decimal"
          label={t(leaveInHours ? 'field.unusedLeaveHours' : 'field.unusedLeaveDays')}
          help={t(leaveInHours ? 'advanced.leaveHourly' : 'advanced.leaveHelp')}
        />
      </Group>
      <Group legend={t('advanced.pension')}>
        <ChoiceField name="pensionType" label={t('advanced.pension')} choices={pensions} />
        {showsDc && (
          <>
            <NumberField
              name="dcBalance"
              kind="won"
              label={t('field.dcBalance')}
              help={t('advanced.balanceHelp')}
              autoFocus={route.params?.focus === 'dcBalance'}
            />
            <PickerField optional name="dcBalanceDate" label={t('field.dcBalanceDate')} />
            <MoreFields title={t('advanced.joinedLater')} names={['dcJoinDate']}>
              <PickerField
                optional
                name="dcJoinDate"
                label={t('field.dcJoinDate')}
                help={t('advanced.joinHelp')}
              />
            </MoreFields>
          </>
        )}
      </Group>
      <Group legend={t('advanced.settlement')}>
        <PickerField
          optional
          name="interimSettlementDate"
          label={t('field.interimSettlementDate')}
          help={t(showsDc ? 'advanced.settlementHelpDc' : 'advanced.settlementHelp')}
        />
      </Group>
      <Group flush legend={t('tax.income')}>
        <SwitchField
          name="showTaxEstimate"
          title={t('advanced.showTax')}
          caption={t('advanced.showTaxCaption')}
        />
      </Group>
    </FormPage>
  );
}
