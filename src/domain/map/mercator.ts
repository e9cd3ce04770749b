import clamp from 'lodash/clamp';

import { RADIANS_PER_DEGREE } from '@common/geometry.ts';
import type { Position } from '@common/types.ts';

export interface PlanePoint {
  x: number;
  y: number;
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 20;
/** The most polygons, markers and clusters that a map draws at once. */
export const MAX_FEATURE_COUNT = 300;

const TILE_SIZE = 256;
const MAX_MERCATOR_LATITUDE = 85.0511;
const EQUATOR_LENGTH_M = 40_075_016.686;

/** The width of the world in screen points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function getMetersPerPoint(latitude: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(latitude * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}

/** Web Mercator coordinates, in which the world is the unit square and `y` grows southward. */
export function projectToWorld([longitude, latitude]: Position): PlanePoint {
  const sine = Math.sin(
    clamp(latitude, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * RADIANS_PER_DEGREE,
  );
  return { x: longitude / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

/** The longitude is always within [-180, 180), whichever copy of the world `x` lies in. */
export function unprojectFromWorld({ x, y }: PlanePoint): Position {
  const latitude = Math.atan(Math.sinh(Math.PI * (1 - 2 * clamp(y, 0, 1)))) / RADIANS_PER_DEGREE;
  return [(x - Math.floor(x) - 0.5) * 360, latitude];
}

/** Moves `x` by whole worlds to the copy that is nearest to `referenceX`. */
export function unwrapWorldX(x: number, referenceX: number): number {
  return x - Math.round(x - referenceX);
}

export function getPlaneDistance(first: PlanePoint, second: PlanePoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getPlaneMidpoint(first: PlanePoint, second: PlanePoint): PlanePoint {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}
