export interface PickerInputProps {
  mode: 'date' | 'time';
  label: string;
  /** For a screen reader, where several fields have one label. */
  spokenLabel?: string;
  /** `YYYY-MM-DD` or `HH:MM`, or empty. */
  value: string;
  invalid: boolean;
  testID?: string;
  /** Lets the form move to this field when it has an error. */
  focusRef?(field: { focus(): void } | null): void;
  onChange(value: string): void;
}
