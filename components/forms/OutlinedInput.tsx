import type { ComponentProps, ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { ThemedText } from '@/components/layouts/ThemedText';
import { useCramped } from '@/hooks/useLayout';

type Props = ComponentProps<typeof TextInput> & { label: string };

/** A floating label is cut to one line, so where it may not fit it stands above the field. */
export function OutlinedInput({ label, ...input }: Props): ReactElement {
  const cramped = useCramped();
  return (
    <>
      {cramped && (
        <ThemedText aria-hidden tone="quiet" style={styles.label}>
          {label}
        </ThemedText>
      )}
      <TextInput
        mode="outlined"
        label={cramped ? undefined : label}
        aria-label={label}
        maxFontSizeMultiplier={2}
        style={styles.input}
        {...input}
      />
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingBottom: 4 },
  // In a browser the floating label's own line height cuts the top off Hangul.
  input: { lineHeight: Platform.select({ web: 22 }) },
});
