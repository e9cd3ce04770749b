import fc from 'fast-check';

import { wrapLongitude } from '@common/coordinates.ts';
import { closeRing } from '@common/geometry.ts';
import type { Boundary, Position, Ring } from '@common/types.ts';

import { calculateAreaM2, findPolygonProblem, isPointInBoundary, isPointInRing } from './geometry';

/** Reads `longitude,latitude longitude,latitude ...`. */
function parseRing(text: string): Ring {
  return text.split(' ').map((pair) => pair.split(',').map(Number) as Position);
}

function buildBox(west: number, south: number, east: number, north: number): Ring {
  return parseRing(`${west},${south} ${east},${south} ${east},${north} ${west},${north}`);
}

/** One vertex per radius, at equal angles, so no edges cross. */
function buildStar([longitude, latitude]: Position, radii: number[]): Ring {
  return radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return [
      wrapLongitude(longitude + radius * Math.cos(angle)),
      latitude + radius * Math.sin(angle),
    ];
  });
}

const ANTIMERIDIAN_BOX = buildBox(179.9995, -16.8, -179.9995, -16.799);

describe('calculateAreaM2', () => {
  it.each([
    [12_309.1, buildBox(0, 0, 0.001, 0.001)],
    [12_433.4, buildBox(25, 60, 25.002, 60.001)],
    [11_796.9, ANTIMERIDIAN_BOX],
    [99_703_000, buildBox(30, 0, 30.09, 0.09)],
    [100_811_000, buildBox(30, 0, 30.091, 0.09)],
  ])('is within a ten-thousandth of the WGS84 area of %p m²', (expectedAreaM2, ring) => {
    expect(Math.abs(calculateAreaM2(ring) / expectedAreaM2 - 1)).toBeLessThan(0.0001);
  });
});

describe('findPolygonProblem', () => {
  it('accepts 9,970 ha', () => {
    expect(findPolygonProblem(buildBox(30, 0, 30.09, 0.09))).toBeNull();
  });

  it('accepts the same fix added twice', () => {
    expect(findPolygonProblem(parseRing('0,0 0.001,0 0.001,0 0,0.001'))).toBeNull();
  });

  it('accepts 2,000 vertices', () => {
    expect(findPolygonProblem(buildStar([36, -1], Array(2000).fill(0.01)))).toBeNull();
  });

  it.each([
    ['area_too_large', '10,081 ha', buildBox(30, 0, 30.091, 0.09)],
    ['too_few_vertices', 'two vertices', parseRing('0,0 1,1')],
    ['too_few_vertices', 'three vertices with a repeat', parseRing('0,0 1,1 1,1')],
    ['too_many_vertices', '2,001 vertices', buildStar([36, -1], Array(2001).fill(0.01))],
    ['zero_area', 'points on a diagonal', parseRing('25.01,60.01 25,60 25.03,60.03')],
    ['edges_cross', 'a bow tie', parseRing('0,0 0.001,0.001 0.001,0 0,0.001')],
    ['invalid_vertex', 'a latitude of 91', parseRing('0,0 1,0 1,91')],
  ])('reports %s for %s', (expectedCode, _description, ring) => {
    expect(findPolygonProblem(ring)?.code).toBe(expectedCode);
  });
});

describe('isPointInRing', () => {
  it.each([179.9999, -179.9999])('finds %p inside a ring on the antimeridian', (longitude) => {
    expect(isPointInRing([longitude, -16.7995], ANTIMERIDIAN_BOX)).toBe(true);
  });

  it('finds the far side of the globe outside a ring on the antimeridian', () => {
    expect(isPointInRing([0, -16.7995], ANTIMERIDIAN_BOX)).toBe(false);
  });

  it('finds every point of a slanted edge inside', () => {
    const triangle = parseRing('36.8,-1.3 36.803,-1.293 36.8,-1.29');
    fc.assert(
      fc.property(fc.double({ min: 0, max: 1, noNaN: true }), (fraction) =>
        isPointInRing([36.8 + 0.003 * fraction, -1.3 + 0.007 * fraction], triangle),
      ),
      { seed: 1 },
    );
  });

  it('finds a point 10 cm beyond an edge outside', () => {
    expect(isPointInRing([0.001001, 0.0005], buildBox(0, 0, 0.001, 0.001))).toBe(false);
  });
});

describe('isPointInBoundary', () => {
  const boundary: Boundary = {
    type: 'MultiPolygon',
    coordinates: [
      [closeRing(buildBox(0, 0, 4, 4)), closeRing(buildBox(1, 1, 2, 2))],
      [closeRing(buildBox(10, 10, 11, 11))],
    ],
  };

  it('finds a point in the second polygon inside', () => {
    expect(isPointInBoundary([10.5, 10.5], boundary)).toBe(true);
  });

  it('finds a point in a hole outside', () => {
    expect(isPointInBoundary([1.5, 1.5], boundary)).toBe(false);
  });

  it('finds a point on the edge of a hole inside', () => {
    expect(isPointInBoundary([1, 1.5], boundary)).toBe(true);
  });
});

describe('any star-shaped polygon', () => {
  const centers = fc.tuple(fc.integer({ min: -180, max: 180 }), fc.integer({ min: -80, max: 80 }));
  const radii = fc.array(fc.double({ min: 0.0001, max: 0.01, noNaN: true }), { minLength: 3 });

  it('is valid', () => {
    fc.assert(
      fc.property(centers, radii, (center, starRadii) => {
        expect(findPolygonProblem(buildStar(center, starRadii))).toBeNull();
      }),
      { seed: 1 },
    );
  });

  it('contains its center', () => {
    fc.assert(
      fc.property(centers, radii, (center, starRadii) =>
        isPointInRing(center, buildStar(center, starRadii)),
      ),
      { seed: 1 },
    );
  });

  it('has the same area in either winding', () => {
    fc.assert(
      fc.property(centers, radii, (center, starRadii) => {
        const ring = buildStar(center, starRadii);
        expect(calculateAreaM2([...ring].reverse())).toBeCloseTo(calculateAreaM2(ring), 0);
      }),
      { seed: 1 },
    );
  });
});
