import { unwrapPositions } from './coordinates.ts';
import {
  RADIANS_PER_DEGREE,
  closeRing,
  listBoundaryPolygons,
  removeDuplicateVertices,
} from './geometry.ts';
import { MIN_VERTEX_COUNT } from './limits.ts';
import type { Boundary, Position, Ring } from './types.ts';

/** The default export of `@turf/area`. */
export type TurfArea = (polygon: { type: 'Polygon'; coordinates: Position[][] }) => number;

const WGS84_SQUARED_ECCENTRICITY = 0.00669437999014;
// The series of Snyder, Map Projections: A Working Manual, equation 3-18, to the fourth power.
const SIN_2_COEFFICIENT =
  WGS84_SQUARED_ECCENTRICITY / 3 + (31 * WGS84_SQUARED_ECCENTRICITY ** 2) / 180;
const SIN_4_COEFFICIENT = (17 * WGS84_SQUARED_ECCENTRICITY ** 2) / 360;

/** Turf measures on a sphere. At authalic latitudes, that area equals the area on WGS84. */
function toAuthalicPosition([longitude, latitude]: Position): Position {
  const radians = latitude * RADIANS_PER_DEGREE;
  const correction =
    SIN_4_COEFFICIENT * Math.sin(4 * radians) - SIN_2_COEFFICIENT * Math.sin(2 * radians);
  return [longitude, latitude + correction / RADIANS_PER_DEGREE];
}

export function calculateAreaM2(turfArea: TurfArea, ring: Ring): number {
  if (ring.length < MIN_VERTEX_COUNT) return 0;
  const authalicRing = unwrapPositions(ring).map(toAuthalicPosition);
  return turfArea({ type: 'Polygon', coordinates: [closeRing(authalicRing)] });
}

/** The area of the outer rings, less their holes. */
export function calculateBoundaryAreaM2(turfArea: TurfArea, boundary: Boundary): number {
  return listBoundaryPolygons(boundary)
    .flatMap((rings) =>
      rings.map((ring, index) => {
        const areaM2 = calculateAreaM2(turfArea, removeDuplicateVertices(ring));
        return index === 0 ? areaM2 : -areaM2;
      }),
    )
    .reduce((sum, areaM2) => sum + areaM2, 0);
}
