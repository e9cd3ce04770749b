import { type TurfArea, calculateAreaM2 } from './area.ts';
import { EDGE_TOLERANCE_M } from './containment.ts';
import { isValidPosition } from './coordinates.ts';
import { type EdgeCrossing, findEdgeCrossing } from './edgeCrossing.ts';
import {
  SQUARE_METERS_PER_HECTARE,
  calculateDistanceM,
  calculateDistanceToSegmentM,
  getVertex,
  removeDuplicateVertices,
} from './geometry.ts';
import { MAX_AREA_HECTARES, MAX_VERTEX_COUNT, MIN_VERTEX_COUNT } from './limits.ts';
import type { Position, Ring } from './types.ts';

export type RingProblem =
  | { code: 'invalid_vertex'; vertexIndex: number }
  | { code: 'too_few_vertices'; minVertexCount: number }
  | { code: 'zero_area' }
  | ({ code: 'edges_cross' } & EdgeCrossing);

export type PolygonProblem =
  | RingProblem
  | { code: 'too_many_vertices'; maxVertexCount: number }
  | { code: 'area_too_large'; areaM2: number; maxAreaHectares: number };

function findFarthestVertex(ring: Ring, origin: Position): Position {
  const distances = ring.map((vertex) => calculateDistanceM(origin, vertex));
  const maxDistance = distances.reduce((first, second) => Math.max(first, second));
  return getVertex(ring, distances.indexOf(maxDistance));
}

/** The area cannot decide this: on a sphere, points on a diagonal enclose slightly more than 0. */
function isCollinear(ring: Ring): boolean {
  const start = findFarthestVertex(ring, getVertex(ring, 0));
  const end = findFarthestVertex(ring, start);
  return ring.every(
    (vertex) => calculateDistanceToSegmentM(vertex, start, end) <= EDGE_TOLERANCE_M,
  );
}

/**
 * The rules for any ring, open or closed, without size limits, as boundaries need them.
 * A vertex that repeats its neighbor counts once. Indexes refer to `ring` as given.
 */
export function findRingProblem(ring: Ring): RingProblem | null {
  const vertexIndex = ring.findIndex((vertex) => !isValidPosition(vertex));
  if (vertexIndex >= 0) return { code: 'invalid_vertex', vertexIndex };
  if (removeDuplicateVertices(ring).length < MIN_VERTEX_COUNT) {
    return { code: 'too_few_vertices', minVertexCount: MIN_VERTEX_COUNT };
  }
  if (isCollinear(ring)) return { code: 'zero_area' };
  const crossing = findEdgeCrossing(ring);
  return crossing && { code: 'edges_cross', ...crossing };
}

/** The first rule that a registration's polygon breaks, or null when it is valid. */
export function findPolygonProblem(turfArea: TurfArea, ring: Ring): PolygonProblem | null {
  if (ring.length > MAX_VERTEX_COUNT) {
    return { code: 'too_many_vertices', maxVertexCount: MAX_VERTEX_COUNT };
  }
  const ringProblem = findRingProblem(ring);
  if (ringProblem) return ringProblem;

  const areaM2 = calculateAreaM2(turfArea, ring);
  return areaM2 > MAX_AREA_HECTARES * SQUARE_METERS_PER_HECTARE
    ? { code: 'area_too_large', areaM2, maxAreaHectares: MAX_AREA_HECTARES }
    : null;
}
