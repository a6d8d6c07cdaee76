import type { MD3Theme } from 'react-native-paper';
import { configureFonts, DefaultTheme } from 'react-native-paper';

import { FONTS } from './fonts';
import type { Palette } from './themes';

export type AppTheme = MD3Theme & { palette: Palette };

const regular = configureFonts({ config: { ...FONTS.regular, letterSpacing: 0 } });

const fonts: MD3Theme['fonts'] = {
  ...regular,
  bodySmall: { ...regular.bodySmall, fontSize: 13, lineHeight: 18 },
  labelMedium: { ...regular.labelMedium, ...FONTS.semibold },
  labelLarge: { ...regular.labelLarge, ...FONTS.semibold, fontSize: 15 },
  titleSmall: { ...regular.titleSmall, ...FONTS.bold, fontSize: 15 },
  titleMedium: { ...regular.titleMedium, ...FONTS.bold },
  titleLarge: { ...regular.titleLarge, ...FONTS.bold, fontSize: 20 },
  headlineSmall: { ...regular.headlineSmall, ...FONTS.bold },
  headlineLarge: { ...regular.headlineLarge, ...FONTS.bold },
};

/** Importing Paper's dark theme would bundle all of Paper, so dark is only a matter of colours. */
export function paperTheme(palette: Palette): AppTheme {
  return {
    ...DefaultTheme,
    dark: palette.dark,
    palette,
    fonts,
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
      inverseSurface: palette.text,
      inverseOnSurface: palette.card,
    },
  };
}
