import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { formatSpokenWon } from '@/format/amounts';
import * as fields from '@/format/fields';

import { FieldNotes } from './FieldNotes';
import { OutlinedInput } from './OutlinedInput';

interface Props {
  name: string;
  label: string;
  kind: 'won' | 'decimal' | 'whole';
  help?: string;
  testID?: string;
  onSubmit?(): void;
}

/** The text stays as it was typed; an amount is echoed below it the Korean way. */
export function NumberField({ name, label, kind, help, testID, onSubmit }: Props): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  const won = kind === 'won' ? fields.read(fields.amount, value) : null;
  return (
    <View>
      <OutlinedInput
        ref={ref}
        label={label}
        aria-invalid={error !== undefined}
        testID={testID}
        value={value}
        error={error !== undefined}
        inputMode={kind === 'decimal' ? 'decimal' : 'numeric'}
        autoComplete="off"
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={onSubmit}
      />
      <FieldNotes
        error={error?.message}
        echo={won === null ? undefined : formatSpokenWon(won)}
        help={help}
      />
    </View>
  );
}
