import {
  type CSSProperties,
  type ReactElement,
  type SyntheticEvent,
  useEffect,
  useRef,
} from 'react';
import { View } from 'react-native';

import { FONTS } from '@/constants/fonts';
import { useCramped } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';

import type { DateInputProps } from './dateInputProps';
import { OutlinedInput } from './OutlinedInput';

// A browser reports a half-typed date as empty, which would clear an optional date unnoticed.
const HALF_TYPED = 'half-typed';

export function DateInput({
  label,
  value,
  invalid,
  testID,
  focusRef,
  onChange,
}: DateInputProps): ReactElement {
  const { text, dark } = usePalette();
  const paddingInline = useCramped() ? 4 : 14;
  const input = useRef<HTMLInputElement>(null);
  useEffect(() => focusRef(input.current), [focusRef]);
  useEffect(() => {
    if (input.current && value === '') input.current.value = '';
  }, [value]);

  function report({ currentTarget }: SyntheticEvent<HTMLInputElement>): void {
    onChange(currentTarget.validity.badInput ? HALF_TYPED : currentTarget.value);
  }

  return (
    <OutlinedInput
      label={label}
      // The input always shows its pattern, so the label always floats.
      value="always filled"
      error={invalid}
      render={({ onFocus, onBlur, onLayout }) => (
        <View onLayout={onLayout}>
          <input
            ref={input}
            type="date"
            max="9999-12-31"
            aria-label={label}
            aria-invalid={invalid}
            data-testid={testID}
            defaultValue={value === HALF_TYPED ? '' : value}
            onChange={report}
            onFocus={onFocus}
            onBlur={(event) => {
              report(event);
              onBlur?.(event);
            }}
            style={{ ...style, paddingInline, color: text, colorScheme: dark ? 'dark' : 'light' }}
          />
        </View>
      )}
    />
  );
}

const style: CSSProperties = {
  ...FONTS.regular,
  boxSizing: 'border-box',
  width: '100%',
  height: 56,
  border: 0,
  outline: 0,
  background: 'none',
  fontSize: 16,
};
