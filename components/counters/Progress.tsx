import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/themes';
import { usePalette } from '@/hooks/usePalette';
import { useEachMinute } from '@/hooks/useScreenClock';
import { type Line, valueAt } from '@/payroll/line';
import { cut } from '@/units/rounding';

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

/** How far a live amount is toward a total. It is redrawn for each thousandth, about a pixel. */
export function LiveProgress({
  line,
  total = 100,
  ...bar
}: BarProps & { line: Line; total?: number }): ReactElement {
  const thousandths = useEachMinute(({ start }) => cut((valueAt(line, start) / total) * 1000));
  return <Progress percent={thousandths / 10} {...bar} />;
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
