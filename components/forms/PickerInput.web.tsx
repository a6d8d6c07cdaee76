import {
  type CSSProperties,
  type ReactElement,
  type SyntheticEvent,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import { useCramped } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';

import { INPUT_HEIGHT, INPUT_TEXT, Outline } from './Outline';
import type { PickerInputProps } from './pickerInputProps';

// A browser reports a half-typed date as empty, which would clear an optional date unnoticed.
const HALF_TYPED = 'half-typed';

const textOf = ({ validity, value }: HTMLInputElement): string =>
  validity.badInput ? HALF_TYPED : value;

export function PickerInput(props: PickerInputProps): ReactElement {
  const { mode, label, spokenLabel = label, value, invalid, testID, focusRef, onChange } = props;
  const { text, dark } = usePalette();
  const paddingInline = useCramped() ? 4 : mode === 'time' ? '12px 6px' : 14;
  const input = useRef<HTMLInputElement>(null);
  const [focused, setFocused] = useState(false);
  useEffect(() => focusRef?.(input.current), [focusRef]);
  // Only a value from outside is written: writing back a typed one would restart its digits.
  useLayoutEffect(() => {
    if (input.current && value !== HALF_TYPED && textOf(input.current) !== value)
      input.current.value = value;
  }, [value]);

  function report({ currentTarget }: SyntheticEvent<HTMLInputElement>): void {
    if (textOf(currentTarget) !== value) onChange(textOf(currentTarget));
  }

  return (
    // The input always shows its pattern, so the label always floats.
    <Outline filled label={label} focused={focused} invalid={invalid}>
      <input
        ref={input}
        type={mode}
        max={mode === 'date' ? '9999-12-31' : undefined}
        aria-label={spokenLabel}
        aria-invalid={invalid}
        data-testid={testID}
        onChange={report}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          report(event);
          setFocused(false);
        }}
        style={{ ...style, paddingInline, color: text, colorScheme: dark ? 'dark' : 'light' }}
      />
    </Outline>
  );
}

const style: CSSProperties = {
  ...INPUT_TEXT,
  boxSizing: 'border-box',
  width: '100%',
  height: INPUT_HEIGHT,
  border: 0,
  outline: 0,
  background: 'none',
};
