// Hermes has no plural rules of its own, and i18next would silently use one Arabic form of six.
import 'intl-pluralrules';
import type { Language } from '@sikka/contract/vocabulary';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as areas from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] } };
  }
}

const stringsIn = (language: Language) => ({
  translation: Object.fromEntries(
    Object.entries(areas).map(([area, strings]) => [area, strings[language]]),
  ),
});

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: 'en',
  resources: { en: stringsIn('en'), ar: stringsIn('ar') },
  initAsync: false,
  // Both languages have every key.
  fallbackLng: false,
  // Unless this is set, each lookup tests whether its key is a sentence.
  keySeparator: '.',
  // React Native's Text never reads markup.
  interpolation: { escapeValue: false },
});

export const currentLanguage = () => i18n.language as Language;
