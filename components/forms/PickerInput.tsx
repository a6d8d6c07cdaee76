import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { ButtonRow, TextButton } from '@/components/layouts/Buttons';
import { ThemedText } from '@/components/layouts/ThemedText';
import { Touchable } from '@/components/layouts/Touchable';
import { Dialog } from '@/components/modals/Dialog';
import { EARLIEST_YEAR } from '@/constants/limits';
import { formatInstant } from '@/format/dates';
import { useToday } from '@/hooks/useFigures';
import { usePalette } from '@/hooks/usePalette';
import { dateOf, dayAt, dayFromParts, dayOf, instantOn, midnight } from '@/units/days';
import { minutesOf } from '@/units/times';

import { INPUT_TEXT, Outline } from './Outline';
import type { PickerInputProps } from './pickerInputProps';

// Android's picker is a dialog that answers once; iOS's wheels need one, and answer as they turn.
const ownDialog = Platform.OS === 'android';

export function PickerInput(props: PickerInputProps): ReactElement {
  const { mode, label, spokenLabel = label, value, invalid, testID, onChange } = props;
  const { t, i18n } = useTranslation();
  const { dark } = usePalette();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const instant =
    mode === 'date' ? midnight(value ? dayOf(value) : today) : instantOn(today, minutesOf(value));
  const shown = value && formatInstant(instant, mode);
  const report = (picked: number): void =>
    onChange(mode === 'date' ? dateOf(dayAt(picked)) : formatInstant(picked, 'time'));
  const close = (): void => setPicking(false);

  const picker = (
    <DateTimePicker
      mode={mode}
      display={ownDialog ? 'default' : 'spinner'}
      locale={i18n.language}
      themeVariant={dark ? 'dark' : 'light'}
      value={new Date(instant)}
      minimumDate={new Date(midnight(dayFromParts(EARLIEST_YEAR, 1, 1)))}
      onDismiss={close}
      onValueChange={(_, picked) => {
        setPicking(!ownDialog);
        report(picked.getTime());
      }}
      style={styles.wheels}
    />
  );
  const wheels = (
    <Dialog title={spokenLabel} onClose={close}>
      {picker}
      <ButtonRow>
        <TextButton
          filled
          label={t('action.done')}
          onPress={() => {
            // The wheels report only a change, and they may have opened on the right date.
            report(instant);
            close();
          }}
        />
      </ButtonRow>
    </Dialog>
  );
  return (
    <View>
      <Touchable
        aria-label={spokenLabel}
        aria-valuetext={shown}
        testID={testID}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
      >
        <Outline label={label} filled={value !== ''} focused={picking} invalid={invalid}>
          <ThemedText maxFontSizeMultiplier={2} style={styles.value}>
            {shown}
          </ThemedText>
        </Outline>
      </Touchable>
      {picking && (ownDialog ? picker : wheels)}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { ...INPUT_TEXT, lineHeight: 22, paddingHorizontal: 14 },
  wheels: { alignSelf: 'center' },
});
