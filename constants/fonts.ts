import { Platform } from 'react-native';

import Icons from '@/assets/fonts/Icons.ttf';

import * as textFonts from './textFonts';

export const FONT_FILES = { ...textFonts, Icons };

type Weight = '400' | '600' | '700';

// Hangul comes from the system face. A browser needs its weight; a phone takes it from the file.
function face(
  family: keyof typeof FONT_FILES,
  weight: Weight,
): { fontFamily: string; fontWeight: Weight | 'normal' } {
  return Platform.OS === 'web'
    ? { fontFamily: `${family}, system-ui, sans-serif`, fontWeight: weight }
    : { fontFamily: family, fontWeight: 'normal' };
}

export const FONTS = {
  regular: face('Nunito_400Regular', '400'),
  semibold: face('Nunito_600SemiBold', '600'),
  bold: face('Nunito_700Bold', '700'),
  mono: face('SpaceMono_700Bold', '700'),
};
