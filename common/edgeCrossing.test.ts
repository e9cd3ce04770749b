import fc from 'fast-check';

import { findEdgeCrossing, findEdgeCrossingAtVertex } from './edgeCrossing.ts';
import type { Position, Ring } from './types.ts';

/** Reads `x,y x,y ...`. */
function parseRing(text: string): Ring {
  return text.split(' ').map((pair) => pair.split(',').map(Number) as Position);
}

it('locates the crossing of a bow tie', () => {
  expect(findEdgeCrossing(parseRing('0,0 2,2 2,0 0,2'))).toEqual({
    position: [1, 1],
    edgeIndexes: [0, 2],
  });
});

it('finds a crossing of the closing edge', () => {
  expect(findEdgeCrossing(parseRing('0,0 2,0 0,2 2,2'))?.edgeIndexes).toEqual([1, 3]);
});

it('locates a crossing east of the antimeridian', () => {
  expect(findEdgeCrossing(parseRing('179,0 -177,2 -177,0 179,2'))?.position).toEqual([-179, 1]);
});

it('finds a vertex that touches another edge', () => {
  expect(findEdgeCrossing(parseRing('0,0 4,0 4,2 2,0 0,2'))?.position).toEqual([2, 0]);
});

it('finds an edge that overlaps the previous one in reverse', () => {
  expect(findEdgeCrossing(parseRing('0,0 4,0 2,0 2,2'))).not.toBeNull();
});

it('finds no crossing at a repeated vertex', () => {
  expect(findEdgeCrossing(parseRing('0,0 2,0 2,0 2,2 0,2 0,0'))).toBeNull();
});

it('finds no crossing between separate edges on one line', () => {
  expect(findEdgeCrossing(parseRing('0,0 1,0 1,1 2,1 2,0 3,0 3,2 0,2'))).toBeNull();
});

it('ignores a crossing away from the dragged vertex', () => {
  expect(findEdgeCrossingAtVertex(parseRing('0,0 2,2 2,0 0,2 -1,1'), 4)).toBeNull();
});

it('finds a crossing by sweeping exactly when some vertex check finds one', () => {
  const rings = fc.array(fc.tuple(fc.nat(8), fc.nat(8)), { minLength: 3, maxLength: 7 });
  fc.assert(
    fc.property(rings, (ring) => {
      const isCrossed = ring.some((_vertex, index) => findEdgeCrossingAtVertex(ring, index));
      expect(findEdgeCrossing(ring) !== null).toBe(isCrossed);
    }),
    { seed: 1, numRuns: 500 },
  );
});
