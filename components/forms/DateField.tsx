import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/layouts/Buttons';

import { DateInput } from './DateInput';
import { FieldNotes } from './FieldNotes';

interface Props {
  name: string;
  label: string;
  help?: string;
  optional?: boolean;
  testID?: string;
}

export function DateField({ name, label, help, optional, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.input}>
          <DateInput
            focusRef={ref}
            label={label}
            value={value}
            invalid={error !== undefined}
            testID={testID}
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
