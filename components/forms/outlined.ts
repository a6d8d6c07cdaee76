import { Platform } from 'react-native';

/** Props for every Paper field. In a browser its label's own line height cuts the top off Hangul. */
export const OUTLINED = {
  mode: 'outlined',
  style: Platform.select({ web: { lineHeight: 22 } }),
  maxFontSizeMultiplier: 2,
} as const;
