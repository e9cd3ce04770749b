// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type FormatterModule, type i18n } from 'i18next';
import memoize from 'lodash/memoize';
import noop from 'lodash/noop';

import { LANGUAGES, type Language } from '@/domain/settings';

import { en } from './en';
import { es } from './es';
import { buildLocale } from './formatters';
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

/** Replaces i18next's formatter, which ignores the region and needs a format in each placeholder. */
function createNumberFormatter(languageTags: string[]): FormatterModule {
  const getNumberFormat = memoize(
    (language: string) => new Intl.NumberFormat(buildLocale(language, languageTags)),
  );
  return {
    type: 'formatter',
    init: noop,
    add: noop,
    addCached: noop,
    format: (value, _format, language = 'en') =>
      typeof value === 'number' ? getNumberFormat(language).format(value) : value,
  };
}

/** Every interpolated number takes the separators of the language and of the phone's region. */
export function createI18n(language: Language, languageTags: string[] = []): i18n {
  const instance = createInstance().use(createNumberFormatter(languageTags));
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, es, fr, pt },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only garble names.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return instance;
}
