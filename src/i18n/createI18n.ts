// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language } from '@/domain/settings';

import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** The first of the phone's languages that the app has, or English. */
export function findPreferredLanguage(languageTags: string[]): Language {
  const matches = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.split('-')[0]),
  );
  return matches[0] ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, es, fr, pt },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only garble names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
