import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { i18n, type Language } from '@/locales/i18n';

/** Takes the first of the system's languages that the app speaks, or else English. */
export function followSystemLanguage(): void {
  const spoken = getLocales().find(
    ({ languageCode }) => languageCode === 'ko' || languageCode === 'en',
  );
  const language: Language = spoken?.languageCode === 'ko' ? 'ko' : 'en';
  if (language !== i18n.language) void i18n.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
