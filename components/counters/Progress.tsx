import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/themes';
import { useMinute } from '@/hooks/useFigures';
import { usePalette } from '@/hooks/usePalette';
import { type Line, valueAt } from '@/payroll/line';

interface BarProps {
  label: string;
  tone?: Tone;
  track?: Tone;
}

export function Progress(props: BarProps & { percent: number }): ReactElement {
  const { label, percent, tone = 'progress', track = 'rule' } = props;
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, { backgroundColor: palette[track] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[tone] }]} />
    </View>
  );
}

/** How far a live amount is toward a total. A minute moves it less than a pixel. */
export function LiveProgress({
  line,
  total = 100,
  ...bar
}: BarProps & { line: Line; total?: number }): ReactElement {
  const amount = valueAt(line, useMinute());
  return <Progress percent={(amount / total) * 100} {...bar} />;
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
