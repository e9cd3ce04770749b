import { calculateBearing, calculateDistanceM } from '@common/geometry.ts';
import type { Position } from '@common/types.ts';

const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** The distance and bearing from the user to a target. */
export interface Course {
  distanceM: number;
  /** Degrees clockwise from north. */
  bearing: number;
  direction: CompassDirection;
}

export function calculateCourse(from: Position, to: Position): Course {
  const bearing = calculateBearing(from, to);
  // Bearings just below 360 round to index 8, which is north again.
  const direction = COMPASS_DIRECTIONS[Math.round(bearing / 45)] ?? 'north';
  return { distanceM: calculateDistanceM(from, to), bearing, direction };
}
