import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPage } from '@/components/forms/FormPage';
import { Group } from '@/components/forms/Group';
import { Flush } from '@/components/forms/MoreFields';
import { NumberField } from '@/components/forms/NumberField';
import { ShiftFields } from '@/components/forms/ShiftFields';
import { CheckField, SwitchField } from '@/components/forms/ToggleRows';
import { WeekdaysField } from '@/components/forms/WeekdaysField';
import { HolidayListNotice } from '@/components/settings/HolidayListNotice';
import { formatWeekday } from '@/format/dates';
import { useWorkweekForm } from '@/hooks/useWorkweekForm';

export function WorkweekScreen(): ReactElement {
  const { t } = useTranslation();
  const actions = useWorkweekForm();
  const [enabled, daysDiffer, worked] = useWatch({
    control: actions.form.control,
    name: ['enabled', 'daysDiffer', 'worked'],
  });
  const { getValues, setValue } = actions.form;

  // Each day starts from the hours just entered, unless the days already have their own.
  function spreadUsualShift(): void {
    const { usual, days } = getValues();
    if (new Set(days.map((day) => JSON.stringify(day))).size === 1)
      setValue(
        'days',
        days.map(() => ({ ...usual })),
      );
  }

  return (
    <FormPage title={t('screen.Workweek')} {...actions}>
      <HolidayListNotice />
      <Group legend={t('workweek.payday')}>
        <NumberField
          name="payday"
          kind="whole"
          label={t('field.payday')}
          help={t('workweek.paydayHelp')}
        />
      </Group>
      <Group legend={t('workweek.hours')}>
        <Flush>
          <SwitchField
            name="enabled"
            title={t('workweek.enabled')}
            caption={t('workweek.enabledCaption')}
          />
        </Flush>
        {enabled && (
          <>
            <WeekdaysField name="worked" />
            {!daysDiffer && <ShiftFields name="usual" />}
            <Flush>
              <CheckField name="holidaysOff" title={t('workweek.holidaysOff')} />
              <CheckField
                name="daysDiffer"
                title={t('workweek.daysDiffer')}
                onEdit={spreadUsualShift}
              />
            </Flush>
          </>
        )}
      </Group>
      {worked.map(
        (works, day) =>
          enabled &&
          daysDiffer &&
          works && (
            <Group key={day} legend={formatWeekday(day)}>
              <ShiftFields name={`days.${day}`} day={formatWeekday(day)} />
            </Group>
          ),
      )}
    </FormPage>
  );
}
