import { getLocales } from 'expo-localization';

/** Language codes, the preferred first. */
export const systemLanguages = (): unknown[] =>
  getLocales().map(({ languageCode }) => languageCode);
