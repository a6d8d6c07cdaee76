import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/themes';

import { Caption, ThemedText } from './ThemedText';

interface Props {
  label: string;
  /** Text, or an element that draws the value itself. */
  value: ReactNode;
  note?: string;
  tone?: Tone;
  testID?: string;
}

/** A label and its figure on one line, or on two where they do not fit. */
export function LedgerLine({ label, value, note, tone, testID }: Props): ReactElement {
  return (
    <View style={styles.entry}>
      <View style={styles.line}>
        <ThemedText tone={tone ?? 'quiet'} style={styles.label}>
          {label}
        </ThemedText>
        {typeof value === 'string' ? (
          <ThemedText variant="titleSmall" tone={tone} testID={testID} style={styles.value}>
            {value}
          </ThemedText>
        ) : (
          value
        )}
      </View>
      {note !== undefined && <Caption>{note}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: 12,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, textAlign: 'right' },
});
