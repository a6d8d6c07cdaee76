import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { read } from '@/format/fields';
import { payFields, type PayText } from '@/format/pay';
import { PAY_TYPES } from '@/models/stored';
import type { Day } from '@/units/days';

import { ChoiceField } from './ChoiceCards';
import { HourlyConversion } from './HourlyConversion';
import { NumberField } from './NumberField';

const ICONS = { monthly: 'calendar-month-outline', hourly: 'clock-outline' } as const;

export function PayTypeField(): ReactElement {
  const { t } = useTranslation();
  const choices = PAY_TYPES.map((value) => ({
    value,
    icon: ICONS[value],
    title: t(`payType.${value}`),
    caption: t(`payType.${value}Caption`),
    testID: `pay-type-${value}`,
  }));
  return <ChoiceField name="pay.payType" label={t('payType.legend')} choices={choices} />;
}

interface Props {
  /** The day whose minimum wage applies. */
  day: Day;
  onSubmit?(): void;
}

export function PayAmountFields({ day, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const text = useWatch<{ pay: PayText }, 'pay'>({ name: 'pay' });
  if (text.payType === 'monthly') {
    return (
      <NumberField
        name="pay.monthlyAmount"
        kind="won"
        label={t('field.monthlyAmount')}
        testID="monthly-amount"
        onSubmit={onSubmit}
      />
    );
  }
  const pay = read(payFields, text);
  return (
    <>
      <NumberField
        key="wage"
        name="pay.hourlyWage"
        kind="won"
        label={t('field.hourlyWage')}
        testID="hourly-wage"
      />
      <NumberField
        key="hours"
        name="pay.weeklyHours"
        kind="decimal"
        label={t('field.weeklyHours')}
        testID="weekly-hours"
        onSubmit={onSubmit}
      />
      {pay?.monthlyAmount === null && <HourlyConversion pay={pay} day={day} />}
    </>
  );
}
