import turfArea from '@turf/area';
import fc from 'fast-check';

import { calculateAreaM2, calculateBoundaryAreaM2 } from '../area.ts';
import { wrapLongitude } from '../coordinates.ts';
import { listBoundaryPolygons } from '../geometry.ts';
import { findRingProblem } from '../polygonRules.ts';
import type { Position, Ring } from '../types.ts';
import { createPolygonGeometry, isCounterClockwise } from './polygonGeometry.ts';

function buildRing(...coordinates: number[]): Ring {
  return coordinates.flatMap((x, index): Ring => (index % 2 ? [] : [[x, coordinates[index + 1]!]]));
}

/** Star-shaped rings, mostly concave, that lie on or near the antimeridian. */
const antimeridianRing = fc
  .tuple(
    fc.integer({ min: -20, max: 20 }),
    fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 5 }),
  )
  .map(([offset, radii]) =>
    radii.map((radius, index): Position => {
      const angle = (-2 * Math.PI * index) / radii.length;
      const longitude = 180 + (offset + 0.5 + radius * Math.cos(angle)) / 1e4;
      return [wrapLongitude(longitude), -16.8 + (radius * Math.sin(angle)) / 1e4];
    }),
  );

describe('createPolygonGeometry', () => {
  it('closes a clockwise ring and reverses it', () => {
    expect(createPolygonGeometry(buildRing(0, 0, 0, 1, 1, 0))).toEqual({
      type: 'Polygon',
      coordinates: [buildRing(1, 0, 0, 1, 0, 0, 1, 0)],
    });
  });

  it('returns one part for a ring that only touches the antimeridian', () => {
    const geometry = createPolygonGeometry(buildRing(180, 0, -179, 0, -179, 1, 180, 1));
    expect(listBoundaryPolygons(geometry)).toHaveLength(1);
  });

  it('returns valid counter-clockwise parts on one side of the antimeridian each', () => {
    const property = fc.property(antimeridianRing, (ring) => {
      for (const [part = []] of listBoundaryPolygons(createPolygonGeometry(ring))) {
        expect(isCounterClockwise(part)).toBe(true);
        expect(findRingProblem(part)?.code).not.toBe('edges_cross');
        expect(new Set(part.map(([longitude]) => Math.sign(longitude))).size).toBe(1);
      }
    });
    fc.assert(property, { seed: 1 });
  });

  it('preserves the area when it cuts a ring', () => {
    const property = fc.property(antimeridianRing, (ring) => {
      const areaM2 = calculateBoundaryAreaM2(turfArea, createPolygonGeometry(ring));
      expect(areaM2 / calculateAreaM2(turfArea, ring)).toBeCloseTo(1, 3);
    });
    fc.assert(property, { seed: 1 });
  });
});
