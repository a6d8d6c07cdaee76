import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/layouts/Buttons';

import { FieldNotes } from './FieldNotes';
import { PickerInput } from './PickerInput';

interface Props {
  name: string;
  mode?: 'date' | 'time';
  label: string;
  spokenLabel?: string;
  help?: string;
  optional?: boolean;
  testID?: string;
}

export function PickerField({
  name,
  mode = 'date',
  label,
  help,
  optional,
  ...input
}: Props): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.input}>
          <PickerInput
            mode={mode}
            focusRef={ref}
            label={label}
            value={value}
            invalid={error !== undefined}
            {...input}
            onChange={onChange}
          />
        </View>
        {optional && value !== '' && (
          <IconAction
            icon="close"
            tone="quiet"
            label={t('action.clear', { field: label })}
            onPress={() => onChange('')}
          />
        )}
      </View>
      <FieldNotes error={error?.message} help={help} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1 },
});
