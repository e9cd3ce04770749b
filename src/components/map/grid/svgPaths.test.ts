import type { Ring } from '@common/types.ts';

import { SQUARE } from '../../../../test/builders';
import { createProjection } from '../projection';
import { createAreaPath } from './svgPaths';

const SIZE = { width: 400, height: 800 };

function getLargestCoordinate(path: string): number {
  return Math.max(...(path.match(/[\d.]+/g) ?? []).map(Number));
}

it('draws a ring across the antimeridian as one small shape', () => {
  const ring: Ring = [
    [179.9995, -16.8],
    [-179.9995, -16.8],
    [-179.9995, -16.799],
    [179.9995, -16.799],
  ];
  const projection = createProjection({ center: [-180, -16.7995], zoom: 17 }, SIZE);

  expect(createAreaPath(projection, [ring])).toBe(
    'M153.4 448.7L246.6 448.7L246.6 351.3L153.4 351.3Z',
  );
});

it('clips a ring that is far larger than the screen', () => {
  const ring: Ring = [
    [30, -5],
    [40, -5],
    [35, 5],
  ];
  const projection = createProjection({ center: [35, 0], zoom: 20 }, SIZE);

  expect(getLargestCoordinate(createAreaPath(projection, [ring]))).toBe(904);
});

it('leaves out a ring that is off the screen', () => {
  const projection = createProjection({ center: [0, 0], zoom: 17 }, SIZE);

  expect(createAreaPath(projection, [SQUARE])).toBe('');
});
