import { cleanText } from './text';

/** A tag on another tree. `isOwn` is false when a colleague registered that tree. */
export interface UsedTag {
  tag: string;
  isOwn: boolean;
}

/** Increments the last number in `tag` and keeps its width: A-009 becomes A-010. */
export function suggestNextTag(tag: string): string | null {
  const match = /^(.*?)(\d{1,15})(\D*)$/.exec(cleanText(tag));
  if (!match) return null;
  const [, prefix = '', digits = '', suffix = ''] = match;
  return prefix + String(Number(digits) + 1).padStart(digits.length, '0') + suffix;
}

export function isRepeatedTag(tag: string, otherTags: UsedTag[]): boolean {
  const normalizedTag = cleanText(tag).toLowerCase();
  return (
    normalizedTag !== '' &&
    otherTags.some((other) => cleanText(other.tag).toLowerCase() === normalizedTag)
  );
}
