import type { ReactElement } from 'react';
import type { TextProps } from 'react-native-paper';
import { Text } from 'react-native-paper';

import type { Tone } from '@/constants/themes';
import { usePalette } from '@/hooks/usePalette';

type CopyProps = Omit<TextProps<never>, 'ref'> & { tone?: Tone };

/** Text in one of the theme's styles and colours. */
export function Copy({
  tone = 'text',
  variant = 'bodyMedium',
  style,
  ...text
}: CopyProps): ReactElement {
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

export function Caption(props: CopyProps): ReactElement {
  return <Copy variant="bodySmall" tone="quiet" {...props} />;
}
