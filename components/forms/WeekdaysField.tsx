import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatWeekday } from '@/format/dates';

import { Chip, ChipRow } from './Chips';
import { FieldNotes } from './FieldNotes';

// Seven targets that a thumb can hit do not fit one line of a phone.
const ROWS = [
  [0, 1, 2, 3, 4],
  [5, 6],
];

export function WeekdaysField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<Record<string, boolean[]>, 'days'>({ name: name as 'days' });
  return (
    <View ref={ref} tabIndex={-1} role="group" aria-label={t('workweek.days')} style={styles.rows}>
      {ROWS.map((row) => (
        <ChipRow key={row[0]}>
          {row.map((day) => (
            <Chip
              key={day}
              role="checkbox"
              label={formatWeekday(day, 'shortWeekday')}
              name={formatWeekday(day)}
              chosen={value[day]}
              onPress={() => onChange(value.map((worked, each) => worked !== (each === day)))}
            />
          ))}
        </ChipRow>
      ))}
      <FieldNotes error={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: 4 } });
