import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { FONTS } from '@/constants/fonts';
import type { Palette, Tone } from '@/constants/themes';
import { MASK, numberParts } from '@/format/amounts';
import { useAmounts } from '@/hooks/useAmounts';
import { usePalette } from '@/hooks/usePalette';
import { type Line, valueAt } from '@/payroll/line';

import { LINE_HEIGHT, MONO_SPACING, SMALL } from './digitSize';
import { FlipFigure, FlipWords } from './FlipFigure';
import { Spoken } from './Spoken';
import { Ticker } from './Ticker';

interface FaceProps {
  size: number;
  tone: Tone;
  testID: string;
}

function face(palette: Palette, { size, tone }: FaceProps): TextStyle {
  const color = palette[tone];
  const height = size * LINE_HEIGHT;
  const base = { color, fontSize: size, lineHeight: height, height };
  if (palette.name !== 'deskclock') return { ...base, ...FONTS.bold };
  return {
    ...base,
    ...FONTS.mono,
    letterSpacing: size * MONO_SPACING,
    textShadowColor: `${color}80`,
    textShadowRadius: size / 4,
  };
}

/** Words in a counter's place and style: a countdown, or the mask. */
export function StillFigure({ text, ...props }: FaceProps & { text: string }): ReactElement {
  const palette = usePalette();
  const { size, tone, testID } = props;
  if (palette.name === 'flip')
    return <FlipWords text={text} size={size} color={palette[tone]} testID={testID} />;
  return (
    <Text allowFontScaling={false} testID={testID} style={face(palette, props)}>
      {text}
    </Text>
  );
}

/** A large live amount with two small decimals. It takes its size from the room it has. */
export function Counter({
  line,
  label,
  ...props
}: FaceProps & { line: Line; label: string }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { hidden } = useAmounts();
  const { size, tone, testID } = props;
  const small = { fontSize: size * SMALL, letterSpacing: 0 };
  const partsAt = (now: number): [string, string] => numberParts(valueAt(line, now), 2);

  return (
    <Spoken label={label} line={line}>
      {hidden ? (
        <StillFigure text={MASK} {...props} />
      ) : palette.name === 'flip' ? (
        <FlipFigure partsAt={partsAt} size={size} color={palette[tone]} testID={testID} />
      ) : (
        <Text allowFontScaling={false} testID={testID} style={face(palette, props)}>
          <Text style={[styles.sign, small]}>{t('unit.wonBefore')}</Text>
          <Ticker read={(now) => partsAt(now)[0]} />
          <Text style={small}>
            <Ticker read={(now) => partsAt(now)[1]} />
          </Text>
          <Text style={[styles.sign, small]}>{t('unit.wonAfter')}</Text>
        </Text>
      )}
    </Spoken>
  );
}

const styles = StyleSheet.create({ sign: FONTS.bold });
