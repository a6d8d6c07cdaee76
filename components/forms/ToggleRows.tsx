import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, Switch } from 'react-native';

import { Glyph } from '@/components/layouts/Glyph';
import { Inert } from '@/components/layouts/Inert';
import { RowContent, type RowProps } from '@/components/lists/RowContent';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';

import { Toggle } from './Toggle';

interface Props extends RowProps {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const { outline, primary } = usePalette();
  // The browser's switch takes its thumb colour from a prop of its own when on.
  const thumb = { thumbColor: 'white', activeThumbColor: 'white' };
  const picture = (
    <Inert style={styles.picture}>
      <Switch value={value} trackColor={{ false: outline, true: primary }} {...thumb} />
    </Inert>
  );
  return (
    <Toggle role="switch" checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <RowContent {...row} after={picture} />
    </Toggle>
  );
}

export function CheckRow({ value, onChange, ...row }: Props): ReactElement {
  const { outline, primary } = usePalette();
  const box = (
    <Glyph
      name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={value ? primary : outline}
    />
  );
  return (
    <Toggle role="checkbox" checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <RowContent {...row} before={box} />
    </Toggle>
  );
}

type FieldProps = RowProps & { name: string; onEdit?(): void };

function useRowField({ name, onEdit, ...row }: FieldProps): Props {
  const { value, onChange } = useController({ name }).field;
  return {
    ...row,
    value,
    onChange(on) {
      onEdit?.();
      onChange(on);
    },
  };
}

export const SwitchField = (props: FieldProps): ReactElement => (
  <SwitchRow {...useRowField(props)} />
);
export const CheckField = (props: FieldProps): ReactElement => <CheckRow {...useRowField(props)} />;

const styles = StyleSheet.create({
  row: { borderRadius: RADIUS.row },
  picture: { pointerEvents: 'none' },
});
