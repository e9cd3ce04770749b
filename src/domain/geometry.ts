import turfArea from '@turf/area';
import turfPointInPolygon from '@turf/boolean-point-in-polygon';

import * as area from '@common/area.ts';
import * as containment from '@common/containment.ts';
import * as polygonRules from '@common/polygonRules.ts';
import type { Boundary, Position, Ring } from '@common/types.ts';

// The rules of common/ that need Turf, bound to the app's copy of it.

export function calculateAreaM2(ring: Ring): number {
  return area.calculateAreaM2(turfArea, ring);
}

export function isPointInRing(point: Position, ring: Ring): boolean {
  return containment.isPointInRing(turfPointInPolygon, point, ring);
}

export function isPointInBoundary(point: Position, boundary: Boundary): boolean {
  return containment.isPointInBoundary(turfPointInPolygon, point, boundary);
}

export function findPolygonProblem(ring: Ring): polygonRules.PolygonProblem | null {
  return polygonRules.findPolygonProblem(turfArea, ring);
}
