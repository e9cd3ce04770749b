import attempt from 'lodash/attempt';

import { isValidPosition } from '@common/coordinates.ts';
import type { Position, Ring } from '@common/types.ts';

/** Returns null for a missing or damaged value, so that one record cannot break a screen. */
export function parseStoredPoint(text: string | null): Position | null {
  const value: unknown = text && attempt(JSON.parse, text);
  return isValidPosition(value) ? value : null;
}

/** Returns null for a missing or damaged value. A ring of under 3 vertices is returned as it is. */
export function parseStoredRing(text: string | null): Ring | null {
  const value: unknown = text && attempt(JSON.parse, text);
  return Array.isArray(value) && value.every(isValidPosition) ? value : null;
}
