import { unwrapLongitude } from '@common/coordinates.ts';
import { calculateBounds, RADIANS_PER_DEGREE } from '@common/geometry.ts';
import type { Ring } from '@common/types.ts';

/** More vertices than this make no visible difference in a thumbnail. */
const MAX_VERTEX_COUNT = 100;

/** Fits `ring` into a square of `size`, centred and north up, as an SVG `points` value. */
export function buildOutlinePoints(ring: Ring, size: number): string {
  const stride = Math.ceil(ring.length / MAX_VERTEX_COUNT);
  const vertices = ring.filter((_, index) => index % stride === 0);
  const { west, south, east, north } = calculateBounds(vertices);
  const centerLongitude = (west + east) / 2;
  const centerLatitude = (south + north) / 2;
  const longitudeScale = Math.cos(centerLatitude * RADIANS_PER_DEGREE);
  const scale = size / (Math.max((east - west) * longitudeScale, north - south) || 1);

  return vertices
    .map(([longitude, latitude]) => {
      const x = (unwrapLongitude(longitude, centerLongitude) - centerLongitude) * longitudeScale;
      const y = centerLatitude - latitude;
      return [x, y].map((offset) => Math.round(size / 2 + offset * scale)).join(',');
    })
    .join(' ');
}
