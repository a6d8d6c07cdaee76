import { setBackgroundColorAsync } from 'expo-system-ui';
import { Platform } from 'react-native';

import type { Palette } from '@/constants/themes';

/** Colours what lies around the app: the window behind it, and a browser's own bar. */
export function setSystemColors({ ground, bar }: Palette): void {
  void setBackgroundColorAsync(ground[0]);
  if (Platform.OS === 'web')
    document.querySelector('meta[name=theme-color]')?.setAttribute('content', bar);
}
