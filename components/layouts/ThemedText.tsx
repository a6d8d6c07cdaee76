import type { ReactElement } from 'react';
import type { TextProps } from 'react-native-paper';
import { Text } from 'react-native-paper';

import type { Tone } from '@/constants/themes';
import { usePalette } from '@/hooks/usePalette';

type ThemedTextProps = Omit<TextProps<never>, 'ref'> & { tone?: Tone };

/** Text in one of the theme's styles and colours. */
export function ThemedText({
  tone = 'text',
  variant = 'bodyMedium',
  style,
  ...text
}: ThemedTextProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <Text
      variant={variant}
      lineBreakStrategyIOS="hangul-word"
      style={[{ color }, style]}
      {...text}
    />
  );
}

export function Caption(props: ThemedTextProps): ReactElement {
  return <ThemedText variant="bodySmall" tone="quiet" {...props} />;
}
