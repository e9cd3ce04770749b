import { randomInt } from 'node:crypto';

/** Crockford's base 32, which omits the letters that are misread: I, L, O and U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CHARACTER_COUNT = 6;

/** Returns an ID such as `RM-7K4Q2M`. The caller retries when it is taken. */
export function generatePlatformId(): string {
  const characters = Array.from({ length: CHARACTER_COUNT }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  );
  return `RM-${characters.join('')}`;
}

/** Reads an ID as people copy it: in any case, with or without `RM-`, and with O for 0 or I for 1. */
export function parsePlatformId(text: string): { platformId: string; treeNumber?: string } | null {
  const compactText = text.replace(/\s/g, '').toUpperCase();
  const match = /^(?:RM-?)?([0-9A-Z]{6})(?:-(\d+))?$/.exec(compactText);
  if (!match) return null;
  const characters = match[1]!.replaceAll('O', '0').replace(/[IL]/g, '1');
  return { platformId: `RM-${characters}`, treeNumber: match[2] };
}
