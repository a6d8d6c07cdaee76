import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import CODES from '@/assets/fonts/icons.json';

/** `npm run fonts` adds an icon that the source has begun to name. */
export type GlyphName = keyof typeof CODES;

interface Props {
  name: GlyphName;
  color?: string;
  size?: number;
}

/** An icon. It is always decoration: the control or text beside it carries the meaning. */
export function Glyph({ name, color, size = 24 }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { color, fontSize: size, width: size, height: size, lineHeight: size }]}
    >
      {String.fromCodePoint(CODES[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: 'Icons', userSelect: 'none' } });
