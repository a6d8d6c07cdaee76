import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

import { FONTS } from '@/constants/fonts';
import { FLIP_CARD } from '@/constants/themes';

import { LINE_HEIGHT, WIDTHS } from './digitSize';
import { Flap } from './Flap';
import type { Half } from './flapMotion';

interface Look {
  size: number;
  color: string;
}

const GAP = 0.06;

// Even, so that the two halves meet on a whole point.
const cardHeight = (size: number): number => 2 * Math.round((size * LINE_HEIGHT) / 2);

/** A comma, a sign or a word between cards. */
export const FlipMark = memo(function FlipMark(
  props: Look & { text: string; style?: TextStyle },
): ReactElement {
  const { text, size, color, style } = props;
  const height = cardHeight(size);
  return (
    <Text
      allowFontScaling={false}
      style={[styles.text, { color, fontSize: size, lineHeight: height, height }, style]}
    >
      {text}
    </Text>
  );
});

/** A split card. On a new digit, the old top falls and the new bottom lands on the old one. */
export const FlipCard = memo(function FlipCard(
  props: Look & { digit: string; turns: boolean },
): ReactElement {
  const { digit, turns, size, color } = props;
  const [{ current, previous }, setDigits] = useState({ current: digit, previous: digit });
  if (digit !== current) setDigits({ current: digit, previous: current });

  const height = cardHeight(size);
  const radius = size / 9;
  const corners = {
    top: { borderTopLeftRadius: radius, borderTopRightRadius: radius },
    bottom: { borderBottomLeftRadius: radius, borderBottomRightRadius: radius },
  };
  const half = (side: Half, text?: string): ReactElement => (
    <View aria-hidden style={[styles.half, styles[side], corners[side]]}>
      {text !== undefined && (
        <FlipMark
          text={text}
          size={size}
          color={color}
          style={{ marginTop: side === 'top' ? 0 : -height / 2 }}
        />
      )}
    </View>
  );

  return (
    <View
      style={{
        width: size * (WIDTHS.flip.digit - GAP),
        height,
        marginHorizontal: (size * GAP) / 2,
      }}
    >
      {half('top')}
      {half('bottom')}
      <FlipMark text={current} size={size} color={color} />
      {turns && previous !== current && (
        <>
          {half('bottom', previous)}
          <Flap half="top" turn={current}>
            {half('top', previous)}
          </Flap>
          <Flap half="bottom" turn={current}>
            {half('bottom', current)}
          </Flap>
        </>
      )}
      <View style={[styles.hinge, { height: Math.round(size / 56) }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  text: { ...FONTS.bold, textAlign: 'center', includeFontPadding: false },
  half: { position: 'absolute', left: 0, right: 0, height: '50%', overflow: 'hidden' },
  top: { top: 0, backgroundColor: FLIP_CARD.top },
  bottom: { bottom: 0, backgroundColor: FLIP_CARD.bottom },
  hinge: { position: 'absolute', left: 0, right: 0, top: '50%', backgroundColor: FLIP_CARD.hinge },
});
