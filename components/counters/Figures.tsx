import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { FONTS } from '@/constants/fonts';
import type { Palette, Tone } from '@/constants/themes';
import { usePalette } from '@/hooks/usePalette';

import { LINE_HEIGHT, MONO_SPACING, SMALL } from './digitSize';
import { FlipFigure, FlipWords, type LiveText } from './FlipFigure';
import { Ticker } from './Ticker';

export interface FigureLook {
  size: number;
  tone: Tone;
  testID: string;
}

const WIDEST_GLOW = 28;

function face(palette: Palette, { size, tone }: FigureLook): TextStyle {
  const color = palette[tone];
  const height = size * LINE_HEIGHT;
  const base = { color, fontSize: size, lineHeight: height, height };
  if (palette.name !== 'deskclock') return { ...base, ...FONTS.bold };
  return {
    ...base,
    ...FONTS.mono,
    letterSpacing: size * MONO_SPACING,
    textShadowColor: `${color}80`,
    textShadowRadius: Math.min(size / 4, WIDEST_GLOW),
    // iOS draws no shadow without an offset, even one of nothing.
    textShadowOffset: { width: 0, height: 0 },
  };
}

/** Words in a counter's place and style: a countdown, the time, or the mask. */
export function StillFigure({ text, ...look }: FigureLook & { text: string }): ReactElement {
  const palette = usePalette();
  const { size, tone, testID } = look;
  if (palette.name === 'flip')
    return <FlipWords text={text} size={size} color={palette[tone]} testID={testID} />;
  return (
    <Text allowFontScaling={false} testID={testID} style={face(palette, look)}>
      {text}
    </Text>
  );
}

export function LiveFigure({ size, tone, testID, ...live }: FigureLook & LiveText): ReactElement {
  const palette = usePalette();
  if (palette.name === 'flip')
    return <FlipFigure size={size} color={palette[tone]} testID={testID} {...live} />;
  const { partsAt, before, after } = live;
  const small = { fontSize: size * SMALL, letterSpacing: 0 };
  return (
    <Text allowFontScaling={false} testID={testID} style={face(palette, { size, tone, testID })}>
      {before !== '' && <Text style={[styles.sign, small]}>{before}</Text>}
      <Ticker partsAt={partsAt} fractionStyle={small} />
      {after !== '' && <Text style={[styles.sign, small]}>{after}</Text>}
    </Text>
  );
}

const styles = StyleSheet.create({ sign: FONTS.bold });
