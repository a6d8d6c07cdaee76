import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/layouts/ThemedText';
import type { Strings } from '@/locales/en';

import { Chip, ChipRow } from './Chips';
import { FieldNotes } from './FieldNotes';

interface Props {
  name: string;
  question: keyof Strings['question'];
}

/** A question with no safe default: its value is null until it is answered. */
export function YesNoField({ name, question }: Props): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  const title = t(`question.${question}.title`);
  return (
    <View>
      <ThemedText variant="labelLarge" style={styles.title}>
        {title}
      </ThemedText>
      <ChipRow ref={ref} tabIndex={-1} role="radiogroup" aria-label={title}>
        {[true, false].map((answer) => (
          <Chip
            key={String(answer)}
            role="radio"
            label={t(`question.${question}.${answer ? 'yes' : 'no'}`)}
            chosen={value === answer}
            onPress={() => onChange(answer)}
          />
        ))}
      </ChipRow>
      <FieldNotes error={error?.message} help={t(`question.${question}.help`)} />
    </View>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: 2, paddingBottom: 8 } });
