import { isString, mapValues } from 'lodash';

import { createI18n, findPreferredLanguage } from './createI18n';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import nativeEn from './native/en.json';
import nativeEs from './native/es.json';
import nativeFr from './native/fr.json';
import nativePt from './native/pt.json';
import { pt } from './pt';

type Resources = { [key: string]: string | Resources };

function listEntries(resources: Resources, prefix = ''): [key: string, text: string][] {
  return Object.entries(resources).flatMap(([key, value]) =>
    isString(value) ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

/** i18next selects `_many` for exact millions in Spanish, French and Portuguese. */
function addManyForms(texts: Record<string, string>): Record<string, string> {
  const manyEntries = Object.entries(texts)
    .filter(([key]) => key.endsWith('_other'))
    .map(([key, text]) => [key.replace(/_other$/, '_many'), text] as const);
  return { ...texts, ...Object.fromEntries(manyEntries) };
}

function listPlaceholders(text: string): string[] {
  return (text.match(/{{.*?}}|<.*?>/g) ?? []).sort();
}

const englishTexts = addManyForms(Object.fromEntries(listEntries({ ...en, native: nativeEn })));

describe.each([
  ['es', { ...es, native: nativeEs }],
  ['fr', { ...fr, native: nativeFr }],
  ['pt', { ...pt, native: nativePt }],
])('the %s translation', (_language, resources) => {
  const texts = Object.fromEntries(listEntries(resources));

  it('has the English keys, with a _many form for each plural', () => {
    expect(Object.keys(texts).sort()).toEqual(Object.keys(englishTexts).sort());
  });

  it('has the English placeholders in each text', () => {
    expect(mapValues(texts, listPlaceholders)).toEqual(mapValues(englishTexts, listPlaceholders));
  });

  it('has no blank text', () => {
    expect(Object.entries(texts).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

describe('createI18n', () => {
  it.each([
    ['en', 0, '0 trees'],
    ['es', 0, '0 árboles'],
    ['fr', 0, '0 arbre'],
    ['pt', 0, '0 árvore'],
    ['es', 1_000_000, '1.000.000 árboles'],
    ['fr', 1_000_000, '1\u202f000\u202f000 arbres'],
    ['pt', 1_000_000, '1.000.000 árvores'],
  ] as const)('selects the %s plural form for a count of %d', (language, count, expectedText) => {
    const text = createI18n(language).t('treeCount', { count });

    expect(text).toBe(expectedText);
  });

  it.each([
    ['en', 'en-KE', '12,480 trees'],
    ['es', 'es-CO', '12.480 árboles'],
    ['es', 'en-MX', '12,480 árboles'],
  ] as const)('writes a count in %s on a phone set to %s as %s', (language, tag, expectedText) => {
    expect(createI18n(language, [tag]).t('treeCount', { count: 12_480 })).toBe(expectedText);
  });

  it('leaves interpolated text as it is, even when it is all digits', () => {
    expect(createI18n('en').t('menu:about.version', { version: '2027' })).toBe('Version 2027');
  });
});

describe('findPreferredLanguage', () => {
  it.each([
    ['pt', ['pt-PT']],
    ['es', ['es-419', 'en-US']],
    ['fr', ['sw-CD', 'fr-CD', 'en-US']],
    ['en', ['sw-KE']],
    ['en', []],
  ])('returns %s for the language tags %j', (expectedLanguage, languageTags) => {
    expect(findPreferredLanguage(languageTags)).toBe(expectedLanguage);
  });
});
