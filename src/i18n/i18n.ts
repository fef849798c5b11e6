// Hermes has no Intl.PluralRules, and i18next silently applies English plurals without it.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en, type StringTable } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

import { LANGUAGES, type Language } from '@/domain/types';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: StringTable };
  }
}

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: en }, fr: { translation: fr }, es: { translation: es } },
  // React Native renders text as text. The PDF template does its own escaping.
  interpolation: { escapeValue: false },
});

/** Returns a translator for output to an owner, independent of the interface language. */
export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first supported language of `languageCodes`, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}
