import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, type TextInputChangeEvent, View } from 'react-native';

import { formatSpokenWon } from '@/format/amounts';
import * as fields from '@/format/fields';
import { regroup } from '@/format/regroup';
import { usePalette } from '@/hooks/usePalette';

import { FieldNotes } from './FieldNotes';
import { INPUT_HEIGHT, INPUT_TEXT, Outline } from './Outline';

interface Props {
  name: string;
  label: string;
  kind: 'won' | 'decimal' | 'whole';
  help?: string;
  /** Follows the echo of an amount. */
  alsoEcho?: string;
  autoFocus?: boolean;
  testID?: string;
  onEdit?(): void;
  onSubmit?(): void;
}

const ANY_AMOUNT = fields.won(null);

/** What a change also tells, beyond React Native's types: a phone the first, a browser the rest. */
interface ChangeDetails {
  selection?: { end: number };
  target?: { selectionEnd?: number };
  /** What was put in, so a paste is known even where it differs by one digit. */
  data?: string | null;
  inputType?: string;
}

/** An amount keeps its commas right while it is edited, and is echoed the Korean way. */
export function NumberField(props: Props): ReactElement {
  const { name, label, kind, help, alsoEcho, onEdit, onSubmit, ...input } = props;
  const palette = usePalette();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  const [focused, setFocused] = useState(false);
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const won = kind === 'won' ? fields.read(ANY_AMOUNT, value) : null;
  const echo = won !== null && Number.isSafeInteger(won) ? [formatSpokenWon(won), alsoEcho] : [];

  function change({ nativeEvent }: TextInputChangeEvent): void {
    const { data, inputType, target, selection: range } = nativeEvent as unknown as ChangeDetails;
    const caret = range?.end ?? target?.selectionEnd;
    const edit = {
      text: nativeEvent.text,
      caret: caret ?? nativeEvent.text.length,
      deletedForward: inputType === 'deleteContentForward',
    };
    const edited = kind === 'won' && (data?.length ?? 0) <= 1 ? regroup(value, edit) : null;
    const moved = edited && edited.text !== nativeEvent.text && edited.caret < edited.text.length;
    setSelection(moved ? { start: edited.caret, end: edited.caret } : undefined);
    onChange(edited?.text ?? nativeEvent.text);
    onEdit?.();
  }

  return (
    <View>
      <Outline label={label} filled={value !== ''} focused={focused} invalid={error !== undefined}>
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={error !== undefined}
          value={value}
          selection={selection}
          inputMode={kind === 'decimal' ? 'decimal' : 'numeric'}
          autoComplete="off"
          maxFontSizeMultiplier={2}
          cursorColor={palette.primary}
          keyboardAppearance={palette.dark ? 'dark' : 'light'}
          onChange={change}
          onSelectionChange={({ nativeEvent }) => {
            // The caret is held only until it has arrived.
            if (nativeEvent.selection.start === selection?.start) setSelection(undefined);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onSubmitEditing={onSubmit}
          style={[styles.input, { color: palette.text }]}
          {...input}
        />
      </Outline>
      <FieldNotes
        error={error?.message}
        echo={echo.filter(Boolean).join(' · ') || undefined}
        help={help}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...INPUT_TEXT,
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: 14,
    // The field's own outline shows the focus.
    ...Platform.select({ web: { outlineStyle: 'solid', outlineWidth: 0 } as const }),
  },
});
