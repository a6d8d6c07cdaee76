import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { ThemedText } from '@/components/layouts/ThemedText';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';

import { Toggle } from './Toggle';

interface Props {
  label: string;
  /** For a screen reader, where the label is cut short. */
  name?: string;
  role?: 'button' | 'checkbox' | 'radio';
  chosen?: boolean;
  onPress(): void;
}

export function Chip({ label, name, role = 'button', chosen, onPress }: Props): ReactElement {
  const { primary, soft, outline } = usePalette();
  const colors = chosen
    ? { backgroundColor: primary, borderColor: primary }
    : role === 'button'
      ? { backgroundColor: soft, borderColor: soft }
      : { borderColor: outline };
  return (
    <Toggle
      role={role}
      checked={chosen}
      aria-label={name}
      onPress={onPress}
      style={[styles.chip, colors]}
    >
      <ThemedText
        variant="labelLarge"
        tone={chosen ? 'onPrimary' : 'onSoft'}
        maxFontSizeMultiplier={2}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Toggle>
  );
}

export function ChipRow(view: ViewProps & { ref?: Ref<View> }): ReactElement {
  return <View style={styles.row} {...view} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  chip: {
    flexGrow: 1,
    minWidth: 44,
    maxWidth: '100%',
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: RADIUS.row,
  },
  label: { fontSize: 14, textAlign: 'center' },
});
