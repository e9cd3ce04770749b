import type { Position } from './types.ts';

const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

export function isLatitudeInRange(latitude: number): boolean {
  return Math.abs(latitude) <= MAX_LATITUDE;
}

export function isLongitudeInRange(longitude: number): boolean {
  return Math.abs(longitude) <= MAX_LONGITUDE;
}

/** True for exactly two numbers, both in range. */
export function isValidPosition(value: unknown): value is Position {
  if (!Array.isArray(value) || value.length !== 2) return false;
  const [longitude, latitude]: unknown[] = value;
  return (
    typeof longitude === 'number' &&
    typeof latitude === 'number' &&
    isLongitudeInRange(longitude) &&
    isLatitudeInRange(latitude)
  );
}

export function arePositionsEqual(first: Position, second: Position): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

/** Shifts `longitude` by whole turns to within 180 degrees of `referenceLongitude`. */
export function unwrapLongitude(longitude: number, referenceLongitude: number): number {
  const difference = longitude - referenceLongitude;
  if (Math.abs(difference) <= MAX_LONGITUDE) return longitude;
  return longitude - 360 * Math.round(difference / 360);
}

/** Returns the equivalent longitude between -180 and 180. */
export function wrapLongitude(longitude: number): number {
  return unwrapLongitude(longitude, 0);
}

/** Removes the jump at the antimeridian, so that planar formulas apply to the result. */
export function unwrapPositions(
  positions: readonly Position[],
  referenceLongitude = positions[0]?.[0] ?? 0,
): Position[] {
  return positions.map((position) => {
    const longitude = unwrapLongitude(position[0], referenceLongitude);
    return longitude === position[0] ? position : [longitude, position[1]];
  });
}
