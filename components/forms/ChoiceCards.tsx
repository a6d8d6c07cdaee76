import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/layouts/Glyph';
import { RowContent, type RowProps } from '@/components/lists/RowContent';
import { RADIUS } from '@/constants/layout';
import { useCramped } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';

import { Toggle } from './Toggle';

interface Props<Value> {
  label: string;
  sideBySide?: boolean;
  choices: (RowProps & { value: Value; testID?: string })[];
}

export function ChoiceCards<Value extends string>(
  props: Props<Value> & { value: Value; onChange(value: Value): void },
): ReactElement {
  const palette = usePalette();
  const sideBySide = !useCramped() && props.sideBySide;
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.cards, sideBySide && styles.row]}
    >
      {props.choices.map(({ value, testID, ...row }) => {
        const chosen = value === props.value;
        const colors = chosen
          ? { borderColor: palette.primary, backgroundColor: palette.soft }
          : { borderColor: palette.rule };
        const radio = (
          <Glyph
            name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
            color={chosen ? palette.primary : palette.outline}
            size={20}
          />
        );
        return (
          <Toggle
            key={value}
            role="radio"
            checked={chosen}
            testID={testID}
            onPress={() => props.onChange(value)}
            style={[styles.card, sideBySide && styles.equal, colors]}
          >
            <RowContent {...row} before={radio} />
          </Toggle>
        );
      })}
    </View>
  );
}

export function ChoiceField({ name, ...cards }: Props<string> & { name: string }): ReactElement {
  const { value, onChange } = useController({ name }).field;
  return <ChoiceCards value={value} onChange={onChange} {...cards} />;
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
  row: { flexDirection: 'row' },
  equal: { flex: 1 },
  card: { borderWidth: 2, borderRadius: RADIUS.row },
});
