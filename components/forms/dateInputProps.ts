export interface DateInputProps {
  label: string;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  invalid: boolean;
  testID?: string;
  /** Lets the form move to this field when it has an error. */
  focusRef(field: { focus(): void } | null): void;
  onChange(value: string): void;
}
