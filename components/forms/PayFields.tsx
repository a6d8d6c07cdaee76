import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PAY_TYPES } from '@/models/stored';

import { ChoiceField } from './ChoiceCards';
import { HourlyFields } from './HourlyFields';
import { SalaryField } from './SalaryField';

const ICONS = { monthly: 'calendar-month-outline', hourly: 'clock-outline' } as const;

/** `brief` is for a form in which the type is seldom changed. */
export function PayTypeField({ brief }: { brief?: boolean }): ReactElement {
  const { t } = useTranslation();
  const choices = PAY_TYPES.map((value) => ({
    value,
    title: t(`payType.${value}`),
    testID: `pay-type-${value}`,
    ...(!brief && { icon: ICONS[value], caption: t(`payType.${value}Caption`) }),
  }));
  return (
    <ChoiceField
      name="pay.payType"
      label={t('payType.legend')}
      choices={choices}
      sideBySide={brief}
    />
  );
}

interface Props extends ComponentProps<typeof HourlyFields> {
  /** Follows the salary, on monthly pay. */
  children?: ReactNode;
}

export function PayAmountFields({ day, children, ...input }: Props): ReactElement {
  if (useWatch({ name: 'pay.payType' }) === 'hourly') return <HourlyFields day={day} {...input} />;
  return (
    <>
      <SalaryField {...input} />
      {children}
    </>
  );
}
