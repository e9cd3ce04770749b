import { unwrapLongitude, unwrapPositions } from './coordinates.ts';
import {
  calculateDistanceToSegmentM,
  closeRing,
  getVertex,
  listBoundaryPolygons,
} from './geometry.ts';
import { MIN_VERTEX_COUNT } from './limits.ts';
import type { Boundary, Position, Ring } from './types.ts';

/** The default export of `@turf/boolean-point-in-polygon`. */
export type TurfPointInPolygon = (
  point: Position,
  polygon: { type: 'Polygon'; coordinates: Position[][] },
) => boolean;

/** A point on a slanted edge has no exact binary representation, so "on" needs a tolerance. */
export const EDGE_TOLERANCE_M = 0.01;

function isPointOnEdge(point: Position, ring: Ring): boolean {
  return ring.some(
    (vertex, index) =>
      calculateDistanceToSegmentM(point, vertex, getVertex(ring, index + 1)) <= EDGE_TOLERANCE_M,
  );
}

/** A point on an edge is inside. `ring` may be open or closed. */
export function isPointInRing(
  turfPointInPolygon: TurfPointInPolygon,
  point: Position,
  ring: Ring,
): boolean {
  if (ring.length < MIN_VERTEX_COUNT) return false;
  const unwrappedPoint: Position = [unwrapLongitude(point[0], getVertex(ring, 0)[0]), point[1]];
  const coordinates = [closeRing(unwrapPositions(ring))];
  return (
    turfPointInPolygon(unwrappedPoint, { type: 'Polygon', coordinates }) ||
    isPointOnEdge(point, ring)
  );
}

/** A point in a hole is outside; a point on the edge of a hole is inside. */
export function isPointInBoundary(
  turfPointInPolygon: TurfPointInPolygon,
  point: Position,
  boundary: Boundary,
): boolean {
  const isInHole = (hole: Ring): boolean =>
    isPointInRing(turfPointInPolygon, point, hole) && !isPointOnEdge(point, hole);
  return listBoundaryPolygons(boundary).some(
    ([outerRing = [], ...holes]) =>
      isPointInRing(turfPointInPolygon, point, outerRing) && !holes.some(isInHole),
  );
}
