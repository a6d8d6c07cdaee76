import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useEachSecond } from '@/hooks/useScreenClock';

import { spokenInstant, type SpokenProps } from './spokenProps';

/** Stands in for ticking digits, which a screen reader would read again every second. */
export function Spoken({ read, children }: SpokenProps): ReactElement {
  return (
    <View accessible accessibilityRole="text" aria-label={read(useEachSecond(spokenInstant))}>
      <View aria-hidden>{children}</View>
    </View>
  );
}
