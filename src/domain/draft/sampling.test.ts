import fc from 'fast-check';

import type { Ring } from '@common/types.ts';

import { isPointInRing } from '../geometry';
import { generateSamplePositions, suggestSampleCount } from './sampling';

const ANTIMERIDIAN_TRIANGLE: Ring = [
  [179.999, 0],
  [-179.999, 0],
  [180, 0.002],
];

it.each([
  [3, 3],
  [100, 5],
  [1200, 12],
  [1_000_000, 50],
])('suggests for %i planted trees a sample of %i', (plantedCount, expectedCount) => {
  expect(suggestSampleCount(plantedCount)).toBe(expectedCount);
});

it('generates the requested number of positions inside the ring for any seed', () => {
  fc.assert(
    fc.property(fc.uuid(), (seed) => {
      const positions = generateSamplePositions(ANTIMERIDIAN_TRIANGLE, 5, seed);
      expect(positions.filter((point) => isPointInRing(point, ANTIMERIDIAN_TRIANGLE))).toHaveLength(
        5,
      );
    }),
    { seed: 1 },
  );
});

it('keeps the earlier positions when the count grows', () => {
  expect(generateSamplePositions(ANTIMERIDIAN_TRIANGLE, 8, 'seed').slice(0, 3)).toEqual(
    generateSamplePositions(ANTIMERIDIAN_TRIANGLE, 3, 'seed'),
  );
});

it('puts a quarter of the positions in the quarter of the area at the apex', () => {
  const positions = generateSamplePositions(ANTIMERIDIAN_TRIANGLE, 2000, 'seed');

  expect(positions.filter(([, latitude]) => latitude > 0.001).length / 2000).toBeCloseTo(0.25, 1);
});
