import type { ComponentProps, ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { ThemedText } from '@/components/layouts/ThemedText';

export const sized = (size: number): TextStyle => ({
  fontSize: size,
  lineHeight: Math.round(size * 1.35),
  textAlign: 'center',
});

/** A face's type follows the screen's size, which it must fill exactly. */
export function DeskText({
  size,
  ...text
}: ComponentProps<typeof ThemedText> & { size: number }): ReactElement {
  return <ThemedText tone="quiet" allowFontScaling={false} style={sized(size)} {...text} />;
}
