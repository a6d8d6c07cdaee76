import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LINE_HEIGHT, WIDTHS } from '@/components/counters/digitSize';
import { StillFigure } from '@/components/counters/Figures';
import type { Tone } from '@/constants/themes';
import { formatInstant } from '@/format/dates';
import { useMinute } from '@/hooks/useFigures';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  width: number;
  height: number;
  tone?: Tone;
}

// Digits have no descenders, so without a card they need less than their line.
const DIGIT_HEIGHT = 0.9;

/** The time, as large as its room allows. */
export function TimeOfDay({ width, height, tone = 'text' }: Props): ReactElement {
  const { name } = usePalette();
  const { digit, mark } = WIDTHS[name];
  const tall = name === 'flip' ? LINE_HEIGHT : DIGIT_HEIGHT;
  const size = Math.floor(Math.min(width / (4 * digit + mark + 0.1), height / tall));
  return (
    <View
      style={{
        alignItems: 'center',
        marginVertical: (size * (tall - LINE_HEIGHT)) / 2,
        pointerEvents: 'none',
      }}
    >
      <StillFigure
        testID="desk-time"
        text={formatInstant(useMinute(), 'time')}
        size={size}
        tone={tone}
      />
    </View>
  );
}
