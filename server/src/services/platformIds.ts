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
