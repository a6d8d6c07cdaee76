import { Platform } from 'react-native';
import type { MD3Theme } from 'react-native-paper';
import { configureFonts, DefaultTheme } from 'react-native-paper';

import { FONTS } from './fonts';
import type { Palette } from './themes';

export type AppTheme = MD3Theme & { palette: Palette };

/** Material's type scale, a little larger at the small end for Hangul. */
export const TYPE_SCALE = {
  bodySmall: { ...FONTS.regular, fontSize: 13, lineHeight: 18 },
  bodyMedium: { ...FONTS.regular, fontSize: 14, lineHeight: 20 },
  bodyLarge: { ...FONTS.regular, fontSize: 16, lineHeight: 24 },
  labelMedium: { ...FONTS.semibold, fontSize: 12, lineHeight: 16 },
  labelLarge: { ...FONTS.semibold, fontSize: 15, lineHeight: 20 },
  titleSmall: { ...FONTS.bold, fontSize: 15, lineHeight: 20 },
  titleMedium: { ...FONTS.bold, fontSize: 16, lineHeight: 24 },
  titleLarge: { ...FONTS.bold, fontSize: 20, lineHeight: 28 },
  headlineSmall: { ...FONTS.bold, fontSize: 24, lineHeight: 32 },
  headlineLarge: { ...FONTS.bold, fontSize: 32, lineHeight: 40 },
};

const fonts = configureFonts({ config: TYPE_SCALE });

/** Importing Paper's dark theme would bundle all of Paper, so dark is only a matter of colours. */
export function paperTheme(palette: Palette): AppTheme {
  return {
    ...DefaultTheme,
    dark: palette.dark,
    palette,
    fonts,
    // In a browser, Paper's fades run a script on every frame.
    animation: { scale: Platform.OS === 'web' ? 0 : 1 },
    colors: {
      ...DefaultTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.soft,
      onPrimaryContainer: palette.onSoft,
      background: palette.card,
      surface: palette.card,
      onSurface: palette.text,
      onSurfaceVariant: palette.quiet,
      outline: palette.outline,
      outlineVariant: palette.rule,
      error: palette.error,
    },
  };
}
