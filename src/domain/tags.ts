import { cleanText } from './text';

/** Increments the last number in `tag` and keeps its width: A-009 becomes A-010. */
export function suggestNextTag(tag: string): string | null {
  const match = /^(.*?)(\d{1,15})(\D*)$/.exec(cleanText(tag));
  if (!match) return null;
  const [, prefix = '', digits = '', suffix = ''] = match;
  return prefix + String(Number(digits) + 1).padStart(digits.length, '0') + suffix;
}

export function isRepeatedTag(tag: string, otherTags: string[]): boolean {
  const normalizedTag = cleanText(tag).toLowerCase();
  return (
    normalizedTag !== '' &&
    otherTags.some((other) => cleanText(other).toLowerCase() === normalizedTag)
  );
}
