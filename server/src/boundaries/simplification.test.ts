import { expect, it } from 'vitest';

import type { Position } from '../../../common/types.ts';
import { simplifyBoundary, simplifyRing } from './simplification.ts';

const NORTH_CORNERS: Position[] = [
  [-179, 1],
  [179, 1],
];

it('removes a collinear vertex of a ring that crosses the antimeridian', () => {
  const ring: Position[] = [[179, 0], [179.5, 0], [-179, 0], ...NORTH_CORNERS];
  expect(simplifyRing(ring)).toEqual([[179, 0], [-179, 0], ...NORTH_CORNERS]);
});

it('keeps a ring that is narrower than the tolerance', () => {
  const ring: Position[] = [
    [0, 0],
    [1, 0],
    [1, 0.00001],
    [0, 0.00001],
    [0, 0],
  ];
  expect(simplifyRing(ring)).toEqual(ring);
});

it('returns null for a boundary without a removable vertex', () => {
  const ring: Position[] = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
    [0, 0],
  ];
  expect(simplifyBoundary({ type: 'Polygon', coordinates: [ring] })).toBeNull();
});
