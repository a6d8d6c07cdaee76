import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useMinute } from '@/hooks/useFigures';

const REACH = 5;

/** Moves its children a few points each minute, against burn-in. */
export function Drift({ style, children }: ViewProps): ReactElement {
  const minute = useMinute() / 60_000;
  // Two unrelated rhythms cover the whole square, where one would wear a line.
  const transform = [
    { translateX: Math.round(REACH * Math.sin(minute * 0.9)) },
    { translateY: Math.round(REACH * Math.cos(minute * 0.7)) },
  ];
  return <View style={[style, { transform }]}>{children}</View>;
}
