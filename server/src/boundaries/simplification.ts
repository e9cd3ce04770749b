import simplify from 'simplify-js';

import { unwrapPositions } from '../../../common/coordinates.ts';
import { calculateBounds, listBoundaryPolygons } from '../../../common/geometry.ts';
import type { Boundary, Position } from '../../../common/types.ts';

/** The tolerance as a fraction of a ring's extent: under a pixel while the ring fills the map. */
const RELATIVE_TOLERANCE = 1 / 2000;
/** A closed triangle. */
const MIN_POSITION_COUNT = 4;

/** Keeps the first and the last position. A ring that would collapse is returned unchanged. */
export function simplifyRing(ring: Position[]): Position[] {
  const { west, south, east, north } = calculateBounds(ring);
  const tolerance = RELATIVE_TOLERANCE * Math.max(east - west, north - south);
  const points = unwrapPositions(ring).map(([x, y]) => ({ x, y }));
  const keptPoints = new Set(simplify(points, tolerance));
  if (keptPoints.size < MIN_POSITION_COUNT) return ring;
  return ring.filter((_, index) => keptPoints.has(points[index]!));
}

/** Returns null when no vertex can be removed. */
export function simplifyBoundary(boundary: Boundary): Boundary | null {
  const polygons = listBoundaryPolygons(boundary);
  const coordinates = polygons.map((rings) => rings.map(simplifyRing));
  const isUnchanged = coordinates.flat(2).length === polygons.flat(2).length;
  return isUnchanged ? null : { type: 'MultiPolygon', coordinates };
}
