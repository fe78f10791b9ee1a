// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { englishMessages } from './en';
import { italianMessages } from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

const DEFAULT_LOCALE = 'en-GB';
const LOCALES_BY_LANGUAGE: Record<string, string> = { en: DEFAULT_LOCALE, it: 'it-IT' };

/** Returns the locale of the first of `languageTags` that the app is translated into. */
export function selectLocale(languageTags: string[]): string {
  const locales = languageTags.map((tag) => LOCALES_BY_LANGUAGE[tag.replace(/-.*/, '')]);
  return locales.find((locale) => locale !== undefined) ?? DEFAULT_LOCALE;
}

export function createI18n(languageTags: string[]): I18n {
  const i18n = createInstance({
    lng: selectLocale(languageTags),
    resources: { en: { translation: englishMessages }, it: { translation: italianMessages } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  return i18n;
}
