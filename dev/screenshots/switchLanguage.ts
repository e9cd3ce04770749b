import { escapeRegExp, get, isString, sortBy } from 'lodash';
import type { Page } from 'playwright-core';

import type { Language } from '@/domain/settings';
import { en } from '@/i18n/en';
import { es } from '@/i18n/es';
import { fr } from '@/i18n/fr';
import { pt } from '@/i18n/pt';

type Resources = { [key: string]: string | Resources };

const PLACEHOLDER_PATTERN = /{{(\w+)}}/g;

function listTemplates(resources: Resources, path: string[] = []): [string[], string][] {
  return Object.entries(resources).flatMap(([key, value]) =>
    isString(value) ? [[[...path, key], value]] : listTemplates(value, [...path, key]),
  );
}

/** The template with the most literal text comes first, since it is the most specific match. */
const ENGLISH_TEMPLATES = sortBy(
  listTemplates(en),
  ([, template]) => -template.replace(PLACEHOLDER_PATTERN, '').length,
);

/** Finds the English template that produces `text`, and fills in its translation. */
function translateText(text: string, language: Language): string {
  for (const [path, template] of ENGLISH_TEMPLATES) {
    const pattern = template
      .split(PLACEHOLDER_PATTERN)
      .map((part, index) => (index % 2 === 0 ? escapeRegExp(part) : `(?<${part}>.+)`))
      .join('');
    const match = new RegExp(`^${pattern}$`).exec(text);
    if (!match) continue;
    const translation = get({ en, es, fr, pt }[language], path) as string;
    return translation.replace(PLACEHOLDER_PATTERN, (_, name: string) => match.groups![name]!);
  }
  return text;
}

/**
 * Dialogs, toasts and the screens outside the navigator keep their English strings, so those are
 * replaced in the page.
 */
export async function switchLanguage(page: Page, language: Language): Promise<void> {
  const texts = page.locator(':is(div, h1, span):not(:has(*), :empty)');
  const englishTexts = await texts.allTextContents();
  // An app that failed to start has no handle.
  await page.evaluate((value) => window.preview?.setLanguage(value), language);

  await texts.evaluateAll(
    (elements, replacements) => {
      for (const { firstChild } of elements) {
        if (firstChild)
          firstChild.nodeValue = replacements[firstChild.nodeValue!] ?? firstChild.nodeValue;
      }
    },
    Object.fromEntries(englishTexts.map((text) => [text, translateText(text, language)])),
  );
}
