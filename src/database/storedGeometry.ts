import attempt from 'lodash/attempt';

import type { Position, Ring } from '@common/types.ts';

function isPosition(value: unknown): value is Position {
  return (
    Array.isArray(value) &&
    value.length === 2 &&
    value.every(Number.isFinite) &&
    Math.abs(value[0]) <= 180 &&
    Math.abs(value[1]) <= 90
  );
}

/** Returns null for a missing or damaged value, so that one record cannot break a screen. */
export function parseStoredPoint(text: string | null): Position | null {
  const value: unknown = text && attempt(JSON.parse, text);
  return isPosition(value) ? value : null;
}

/** Returns null for a missing or damaged value. A ring of under 3 vertices is returned as it is. */
export function parseStoredRing(text: string | null): Ring | null {
  const value: unknown = text && attempt(JSON.parse, text);
  return Array.isArray(value) && value.every(isPosition) ? value : null;
}
