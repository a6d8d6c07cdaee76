import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Shift } from '@/models/shift';
import { isTimeOfDay } from '@/units/times';

import { FieldRow } from './FieldRow';
import { Flush } from './MoreFields';
import { PickerField } from './PickerField';
import { CheckField } from './ToggleRows';

interface Props {
  name: string;
  /** The weekday, where each has its own fields. */
  day?: string;
}

export function ShiftFields({ name, day }: Props): ReactElement {
  const { t } = useTranslation();
  const { start, end, hasBreak } = useWatch({ name });
  const overnight = isTimeOfDay(start) && isTimeOfDay(end) && end <= start;
  const time = (part: keyof Shift, help?: string): ReactElement => (
    <PickerField
      mode="time"
      name={`${name}.${part}`}
      label={t(`workweek.${part}`)}
      spokenLabel={day && `${day} ${t(`workweek.${part}`)}`}
      help={help}
    />
  );
  return (
    <>
      <FieldRow>
        {time('start')}
        {time('end', overnight ? t('workweek.nextDay') : undefined)}
      </FieldRow>
      <Flush>
        <CheckField name={`${name}.hasBreak`} title={t('workweek.hasBreak')} />
      </Flush>
      {hasBreak && (
        <FieldRow>
          {time('breakStart')}
          {time('breakEnd')}
        </FieldRow>
      )}
    </>
  );
}
