import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { TextInput, TouchableRipple } from 'react-native-paper';

import { Inert } from '@/components/layouts/Inert';
import { EARLIEST_YEAR } from '@/constants/limits';
import { formatDay } from '@/format/dates';
import { useToday } from '@/hooks/useFigures';
import { usePalette } from '@/hooks/usePalette';
import { dateOf, dayAt, dayFromParts, dayOf, midnight } from '@/units/days';

import type { DateInputProps } from './dateInputProps';
import { OutlinedInput } from './OutlinedInput';

// Android's picker is a dialog that answers once; iOS's wheels stay in the form.
const inDialog = Platform.OS === 'android';

export function DateInput({
  label,
  value,
  invalid,
  testID,
  onChange,
}: DateInputProps): ReactElement {
  const { i18n } = useTranslation();
  const { dark } = usePalette();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const day = value ? dayOf(value) : today;
  const shown = value && formatDay(day);

  function toggle(): void {
    Keyboard.dismiss();
    // The wheels report only a change, so the date that they open on must be the value.
    if (!inDialog && !value) onChange(dateOf(today));
    setPicking(!picking);
  }

  return (
    <View>
      <TouchableRipple
        role="button"
        aria-label={label}
        aria-valuetext={shown}
        testID={testID}
        onPress={toggle}
      >
        <Inert style={styles.picture}>
          <OutlinedInput
            editable={false}
            label={label}
            value={shown}
            error={invalid}
            right={<TextInput.Icon icon="calendar" />}
          />
        </Inert>
      </TouchableRipple>
      {picking && (
        <DateTimePicker
          mode="date"
          display={inDialog ? 'default' : 'spinner'}
          locale={i18n.language}
          themeVariant={dark ? 'dark' : 'light'}
          value={new Date(midnight(day))}
          minimumDate={new Date(midnight(dayFromParts(EARLIEST_YEAR, 1, 1)))}
          onDismiss={() => setPicking(false)}
          onValueChange={(_, date) => {
            setPicking(!inDialog);
            onChange(dateOf(dayAt(date.getTime())));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
