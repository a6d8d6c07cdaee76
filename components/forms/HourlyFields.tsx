import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/layouts/ThemedText';
import { asksAboutPremiums, meanOfWeeks, type PayText } from '@/format/payText';
import type { Day } from '@/units/days';

import { FieldRow } from './FieldRow';
import { HourlyConversion } from './HourlyConversion';
import { Flush, MoreFields } from './MoreFields';
import { NumberField } from './NumberField';
import { CheckField } from './ToggleRows';
import { YesNoField } from './YesNoField';

interface Props {
  /** The day from which the pay is held against the law. */
  day: Day;
  autoFocus?: boolean;
  onSubmit?(): void;
}

export function HourlyFields({ day, autoFocus, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<{ pay: PayText }>();
  const asksPremiums = useWatch({ control, name: 'pay', compute: asksAboutPremiums });

  function fillInMean(): void {
    const mean = meanOfWeeks(getValues('pay.weeks'));
    if (mean !== null) setValue('pay.weeklyHours', String(mean), { shouldDirty: true });
  }

  const week = (number: number): ReactElement => (
    <NumberField
      name={`pay.weeks.${number - 1}`}
      kind="decimal"
      label={t('hourly.week', { number })}
      onEdit={fillInMean}
    />
  );
  return (
    <>
      <NumberField
        name="pay.hourlyWage"
        kind="won"
        label={t('field.hourlyWage')}
        autoFocus={autoFocus}
        testID="hourly-wage"
      />
      <Flush>
        <CheckField name="pay.holidayPayIncluded" title={t('field.holidayPayIncluded')} />
      </Flush>
      <NumberField
        name="pay.weeklyHours"
        kind="decimal"
        label={t('field.weeklyHours')}
        help={t('hourly.hoursHelp')}
        testID="weekly-hours"
        onSubmit={onSubmit}
      />
      <MoreFields title={t('hourly.differs')} names={['pay.weeks']}>
        <Caption>{t('hourly.differsHelp')}</Caption>
        <FieldRow>
          {week(1)}
          {week(2)}
        </FieldRow>
        <FieldRow>
          {week(3)}
          {week(4)}
        </FieldRow>
      </MoreFields>
      <MoreFields title={t('hourly.daysAndNights')} names={['pay.daysPerWeek', 'pay.nightHours']}>
        <NumberField
          name="pay.daysPerWeek"
          kind="whole"
          label={t('field.daysPerWeek')}
          help={t('hourly.daysHelp')}
        />
        <NumberField
          name="pay.nightHours"
          kind="decimal"
          label={t('field.nightHours')}
          help={t('hourly.nightHelp')}
        />
      </MoreFields>
      {asksPremiums && <YesNoField name="pay.premiumsApply" question="fiveOrMore" />}
      <HourlyConversion day={day} />
    </>
  );
}
