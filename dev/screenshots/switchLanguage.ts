import { escapeRegExp, get, isString, sortBy } from 'lodash';
import type { Page } from 'playwright-core';

import type { Language } from '@/domain/settings';
import { createI18n } from '@/i18n/createI18n';
import { en } from '@/i18n/en';

type Resources = { [key: string]: string | Resources };

const PLACEHOLDER_PATTERN = /{{(\w+)}}/g;

function listTemplates(resources: Resources, path: string[] = []): [string[], string][] {
  return Object.entries(resources).flatMap(([key, value]) =>
    isString(value) ? [[[...path, key], value]] : listTemplates(value, [...path, key]),
  );
}

/** Finds the longest English template that produces `text`, and fills in its translation. */
function translateText(text: string, translations: unknown): string {
  for (const [path, template] of sortBy(listTemplates(en), ([, { length }]) => -length)) {
    const pattern = template
      .split(PLACEHOLDER_PATTERN)
      .map((part, index) => (index % 2 === 0 ? escapeRegExp(part) : `(?<${part}>.+)`))
      .join('');
    const match = new RegExp(`^${pattern}$`).exec(text);
    if (!match) continue;
    const translation = get(translations, path) as string;
    return translation.replace(PLACEHOLDER_PATTERN, (_, name: string) => match.groups![name]!);
  }
  return text;
}

/** An open dialog holds the strings that it was opened with, so they are replaced in the page. */
export async function switchLanguage(page: Page, language: Language): Promise<void> {
  const texts = page.getByRole('dialog').locator('[dir]:not(:has(*))');
  const englishTexts = await texts.allTextContents();
  await page.evaluate((value) => window.preview.setLanguage(value), language);
  await page.waitForFunction(() => !document.querySelector('[aria-label="Close"]'));

  const translations = createI18n(language).getDataByLanguage(language);
  await texts.evaluateAll(
    (elements, replacements) => {
      for (const { firstChild } of elements) {
        if (firstChild)
          firstChild.nodeValue = replacements[firstChild.nodeValue!] ?? firstChild.nodeValue;
      }
    },
    Object.fromEntries(englishTexts.map((text) => [text, translateText(text, translations)])),
  );
}
