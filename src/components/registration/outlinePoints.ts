import { fitRingToSquare } from '@common/outlineThumbnail.ts';
import type { Ring } from '@common/types.ts';

/** More vertices than this make no visible difference in a thumbnail. */
const MAX_VERTEX_COUNT = 100;

/** Fits `ring` into a square of `size`, centered and north up, as an SVG `points` value. */
export function buildOutlinePoints(ring: Ring, size: number): string {
  const stride = Math.ceil(ring.length / MAX_VERTEX_COUNT);
  const vertices = ring.filter((_, index) => index % stride === 0);
  return fitRingToSquare(vertices)
    .map((point) => point.map((offset) => Math.round(((offset + 1) * size) / 2)).join(','))
    .join(' ');
}
