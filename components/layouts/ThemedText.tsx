import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPE_SCALE } from '@/constants/paperTheme';
import type { Tone } from '@/constants/themes';
import { usePalette } from '@/hooks/usePalette';

interface Props extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  tone?: Tone;
}

/** Text in one of the theme's styles and colours. Paper's own works its style out on every render. */
export function ThemedText({
  tone = 'text',
  variant = 'bodyMedium',
  style,
  ...text
}: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[styles[variant], { color }, style]}
      {...text}
    />
  );
}

export function Caption(props: Props): ReactElement {
  return <ThemedText variant="bodySmall" tone="quiet" {...props} />;
}

const styles = StyleSheet.create(TYPE_SCALE);
