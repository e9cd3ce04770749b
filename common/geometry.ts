import { arePositionsEqual, unwrapLongitude, wrapLongitude } from './coordinates.ts';
import type { Boundary, Bounds, Position, Ring } from './types.ts';

export const SQUARE_METERS_PER_HECTARE = 10_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const EARTH_RADIUS_M = 6_371_008.8;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceM(from: Position, to: Position): number {
  const fromLatitude = from[1] * RADIANS_PER_DEGREE;
  const toLatitude = to[1] * RADIANS_PER_DEGREE;
  const longitudeDelta = (to[0] - from[0]) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((toLatitude - fromLatitude) / 2) ** 2 +
    Math.cos(fromLatitude) * Math.cos(toLatitude) * Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The initial bearing in degrees clockwise from north, in [0, 360). */
export function calculateBearing(from: Position, to: Position): number {
  const fromLatitude = from[1] * RADIANS_PER_DEGREE;
  const toLatitude = to[1] * RADIANS_PER_DEGREE;
  const longitudeDelta = (to[0] - from[0]) * RADIANS_PER_DEGREE;
  const east = Math.sin(longitudeDelta) * Math.cos(toLatitude);
  const north =
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
    Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The distance to the segment on a plane that is tangent at `point`: exact only nearby. */
export function calculateDistanceToSegmentM(
  point: Position,
  start: Position,
  end: Position,
): number {
  const longitudeScale = Math.cos(point[1] * RADIANS_PER_DEGREE);
  const startX = wrapLongitude(start[0] - point[0]) * longitudeScale;
  const startY = start[1] - point[1];
  const deltaX = wrapLongitude(end[0] - start[0]) * longitudeScale;
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection = squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY) * METERS_PER_DEGREE;
}

/** The vertex at `index`, which wraps around in both directions. `ring` must not be empty. */
export function getVertex(ring: Ring, index: number): Position {
  const vertex = ring[(index + ring.length) % ring.length];
  if (!vertex) throw new RangeError(`No vertex at index ${index} in a ring of ${ring.length}`);
  return vertex;
}

/** Includes the closing edge. */
export function calculatePerimeterM(ring: Ring): number {
  return ring.reduce(
    (sum, vertex, index) => sum + calculateDistanceM(vertex, getVertex(ring, index + 1)),
    0,
  );
}

/** Repeats the first vertex at the end, as GeoJSON requires. */
export function closeRing(ring: Ring): Position[] {
  return [...ring, ...ring.slice(0, 1)];
}

/** Drops every vertex that repeats its predecessor, and a closing vertex. Opens a GeoJSON ring. */
export function removeDuplicateVertices(positions: Position[]): Ring {
  const ring = positions.filter(
    (vertex, index) => index === 0 || !arePositionsEqual(vertex, getVertex(positions, index - 1)),
  );
  const isClosed = ring.length > 1 && arePositionsEqual(getVertex(ring, 0), getVertex(ring, -1));
  return isClosed ? ring.slice(0, -1) : ring;
}

/** The box around `positions`, which must not be empty and must span less than 180 degrees. */
export function calculateBounds(positions: Position[]): Bounds {
  const referenceLongitude = getVertex(positions, 0)[0];
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const position of positions) {
    const longitude = unwrapLongitude(position[0], referenceLongitude);
    bounds.west = Math.min(bounds.west, longitude);
    bounds.east = Math.max(bounds.east, longitude);
    bounds.south = Math.min(bounds.south, position[1]);
    bounds.north = Math.max(bounds.north, position[1]);
  }
  return bounds.west < -180
    ? { ...bounds, west: bounds.west + 360, east: bounds.east + 360 }
    : bounds;
}

export function getBoundsCenter({ west, south, east, north }: Bounds): Position {
  return [wrapLongitude((west + east) / 2), (south + north) / 2];
}

/** Each polygon is its closed outer ring, followed by its holes. */
export function listBoundaryPolygons(boundary: Boundary): Position[][][] {
  return boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates;
}

export function calculateBoundaryBounds(boundary: Boundary): Bounds {
  return calculateBounds(listBoundaryPolygons(boundary).flatMap((rings) => rings[0] ?? []));
}
