import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldNotes } from '@/components/forms/FieldNotes';
import { PickerInput } from '@/components/forms/PickerInput';
import { IconAction } from '@/components/layouts/Buttons';
import { useCramped } from '@/hooks/useLayout';

interface Props {
  text: string;
  error: string | undefined;
  onType(text: string): void;
  onStep(days: 1 | -1): void;
}

const StepButtons = memo(function StepButtons({ onStep }: Pick<Props, 'onStep'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <IconAction
        repeats
        icon="chevron-left"
        tone="primary"
        label={t('leaving.dayBefore')}
        onPress={() => onStep(-1)}
      />
      <IconAction
        repeats
        icon="chevron-right"
        tone="primary"
        label={t('leaving.dayAfter')}
        onPress={() => onStep(1)}
      />
    </View>
  );
});

export function DayStepper({ text, error, onType, onStep }: Props): ReactElement {
  const { t } = useTranslation();
  const inLine = !useCramped();
  return (
    <View>
      <View style={inLine && styles.row}>
        <View style={inLine && styles.input}>
          <PickerInput
            mode="date"
            label={t('leaving.lastDay')}
            value={text}
            invalid={error !== undefined}
            testID="last-working-day"
            onChange={onType}
          />
        </View>
        <StepButtons onStep={onStep} />
      </View>
      <FieldNotes error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', marginRight: -12 },
  input: { flex: 1 },
  buttons: { flexDirection: 'row', justifyContent: 'center', paddingBottom: 3 },
});
