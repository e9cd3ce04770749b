import { unwrapPositions } from './coordinates.ts';
import { RADIANS_PER_DEGREE, calculateBounds } from './geometry.ts';
import type { Ring } from './types.ts';

/** Fits `ring` into the square from -1 to 1, centered, with `y` growing southward as in SVG. */
export function fitRingToSquare(ring: Ring): [x: number, y: number][] {
  const { west, south, east, north } = calculateBounds(ring);
  const centerLongitude = (west + east) / 2;
  const centerLatitude = (south + north) / 2;
  const longitudeScale = Math.cos(centerLatitude * RADIANS_PER_DEGREE);
  const radius = Math.max((east - west) * longitudeScale, north - south) / 2 || 1;

  return unwrapPositions(ring, centerLongitude).map(([longitude, latitude]) => [
    ((longitude - centerLongitude) * longitudeScale) / radius,
    (centerLatitude - latitude) / radius,
  ]);
}
