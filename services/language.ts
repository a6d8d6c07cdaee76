import { Platform } from 'react-native';

import { i18n, type Language } from '@/locales/i18n';

import { systemLanguages } from './systemLanguages';

/** Takes the first of the system's languages that the app speaks, or else English. */
export function followSystemLanguage(): void {
  const language: Language =
    systemLanguages().find((code) => code === 'ko' || code === 'en') ?? 'en';
  if (language !== i18n.language) void i18n.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
