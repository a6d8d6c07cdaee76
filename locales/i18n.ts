import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: import('./en').Strings };
  }
}

export type Language = 'en' | 'ko';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: 'en',
  initAsync: false,
  // Strings are drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
