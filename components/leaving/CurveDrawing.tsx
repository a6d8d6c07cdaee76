import type { ScaleLinear } from 'd3-scale';
import { curveStep, line } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import { FONTS } from '@/constants/fonts';
import { formatRoundWon } from '@/format/amounts';
import { formatDay } from '@/format/dates';
import { useAmounts } from '@/hooks/useAmounts';
import { usePalette } from '@/hooks/usePalette';
import { monthAround, shiftMonths } from '@/payroll/calendar';

import type { ChartProps } from './chartProps';

interface Props extends Pick<ChartProps, 'curve' | 'width' | 'height'> {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  /** As `y`, with nothing owed on the floor. */
  level(owed: number): number;
}

const MONTH_LABEL_WIDTH = 44;
const BADGE = 8;

/** All of the chart that stays still during a drag. */
export const CurveDrawing = memo(function CurveDrawing({
  curve,
  width,
  height,
  x,
  y,
  level,
}: Props): ReactElement {
  const { from, to, owed, marks, absences } = curve;
  const palette = usePalette();
  const { hidden } = useAmounts();
  const floor = level(0);
  const outline = line<number>((_, offset) => x(from + offset), level).curve(curveStep)(owed)!;
  const label = { fontFamily: FONTS.regular.fontFamily, fontSize: 11, fill: palette.quiet };
  const everyNth = Math.ceil((12 * MONTH_LABEL_WIDTH) / width);
  const months = Array.from({ length: 13 }, (_, index) =>
    shiftMonths(monthAround(from).to, index * everyNth),
  ).filter(
    (day) => day < to && x(day) > MONTH_LABEL_WIDTH / 3 && x(day) < width - MONTH_LABEL_WIDTH / 3,
  );
  // Round amounts and the room between them would give a hidden amount away.
  const amounts = hidden || !owed.some(Boolean) ? [] : y.ticks(3).filter(Number.isInteger);

  return (
    <Svg width={width} height={height}>
      {absences.map((away) => (
        <Rect
          key={away.from}
          x={x(away.from)}
          width={x(Math.min(away.to, to)) - x(away.from)}
          y={0}
          height={floor}
          fill={palette.warning}
        />
      ))}
      <Path d={`${outline}V${floor}H${x(from)}Z`} fill={palette.progress} fillOpacity={0.14} />
      {amounts.map((amount) => (
        <G key={amount}>
          <Line x1={0} x2={width} y1={y(amount)} y2={y(amount)} stroke={palette.rule} />
          <Text
            x={y(amount) > floor / 2 ? width : x(from) + 6}
            y={y(amount) - 4}
            textAnchor={y(amount) > floor / 2 ? 'end' : 'start'}
            {...label}
          >
            {formatRoundWon(amount)}
          </Text>
        </G>
      ))}
      <Line x1={0} x2={width} y1={floor} y2={floor} stroke={palette.outline} />
      {months.map((day) => (
        <G key={day}>
          <Line x1={x(day)} x2={x(day)} y1={floor} y2={floor + 4} stroke={palette.outline} />
          <Text x={x(day)} y={height - 4} textAnchor="middle" {...label}>
            {formatDay(day, 'shortMonth')}
          </Text>
        </G>
      ))}
      <Path
        d={outline}
        fill="none"
        stroke={palette.progress}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {marks.map(({ day, kind }, index) => {
        // Neighbours take turns, so that two marks a day apart both show.
        const top = BADGE + (index % 2) * (2 * BADGE + 2);
        return (
          <G key={`${kind}${day}`}>
            <Line
              x1={x(day)}
              x2={x(day)}
              y1={top + BADGE}
              y2={floor}
              stroke={palette.outline}
              strokeDasharray="2 3"
            />
            <Circle cx={x(day)} cy={top} r={BADGE} fill={palette.soft} />
            <Text x={x(day)} y={top + 4} textAnchor="middle" {...label} fill={palette.onSoft}>
              {index + 1}
            </Text>
          </G>
        );
      })}
    </Svg>
  );
});
