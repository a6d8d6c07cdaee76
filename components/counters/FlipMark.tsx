import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { FONTS } from '@/constants/fonts';

import { cardHeight, type FlipLook } from './flipCards';

/** Text as tall as a card: a digit on one, or a comma, a sign or a word between them. */
export const FlipMark = memo(function FlipMark(
  props: FlipLook & { text: string; style?: TextStyle },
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

const styles = StyleSheet.create({
  text: { ...FONTS.bold, textAlign: 'center', includeFontPadding: false },
});
