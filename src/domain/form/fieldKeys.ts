import snakeCase from 'lodash/snakeCase';

import { MAX_FIELD_KEY_LENGTH } from '@common/limits.ts';

const FALLBACK_KEY = 'field';

/** Appends `_2`, `_3` and so on to a key that is taken, shortening it to stay within the limit. */
function makeKeyUnique(key: string, takenKeys: ReadonlySet<string>): string {
  let candidate = key;
  for (let copyNumber = 2; takenKeys.has(candidate); copyNumber += 1) {
    const suffix = `_${copyNumber}`;
    candidate = key.slice(0, MAX_FIELD_KEY_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

/** Renames only the keys that collide, so a new name never displaces another key of `keys`. */
export function makeKeysUnique(keys: string[], existingKeys: ReadonlySet<string>): string[] {
  const takenKeys = new Set(existingKeys);
  return keys.map((key) => {
    const uniqueKey = takenKeys.has(key)
      ? makeKeyUnique(key, new Set([...takenKeys, ...keys]))
      : key;
    takenKeys.add(uniqueKey);
    return uniqueKey;
  });
}

export function createKeyFromLabel(label: string, takenKeys: ReadonlySet<string>): string {
  // snakeCase removes accents, but keeps the letters of other scripts.
  const words = snakeCase(label).match(/[a-z0-9]+/g) ?? [FALLBACK_KEY];
  return makeKeyUnique(words.join('_').slice(0, MAX_FIELD_KEY_LENGTH), takenKeys);
}
