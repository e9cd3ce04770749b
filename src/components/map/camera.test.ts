import fc from 'fast-check';

import type { Position } from '@common/types.ts';

import { getViewport, NO_PADDING, resolveCameraTarget, zoomCamera } from './camera';
import { createProjection, projectToScreen, unprojectFromScreen } from './projection';

const SIZE = { width: 400, height: 800 };
const positions = fc.tuple(
  fc.double({ min: -180, max: 180, noNaN: true }),
  fc.double({ min: -70, max: 70, noNaN: true }),
);
const screenPoints = fc.record({ x: fc.nat(SIZE.width), y: fc.nat(SIZE.height) });
const projections = fc
  .record({ center: positions, zoom: fc.integer({ min: 6, max: 19 }) })
  .map((camera) => createProjection(camera, SIZE));

it('returns to the same screen point after unprojecting it', () => {
  fc.assert(
    fc.property(projections, screenPoints, (projection, { x, y }) => {
      const result = projectToScreen(projection, unprojectFromScreen(projection, { x, y }));

      expect(result).toEqual({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });
    }),
    { seed: 1 },
  );
});

it('keeps the position under the anchor in place when zooming', () => {
  fc.assert(
    fc.property(projections, screenPoints, (projection, { x, y }) => {
      const position = unprojectFromScreen(projection, { x, y });
      const zoomed = createProjection(zoomCamera(projection, { x, y }, 1), SIZE);

      expect(projectToScreen(zoomed, position)).toEqual({
        x: expect.closeTo(x, 3),
        y: expect.closeTo(y, 3),
      });
    }),
    { seed: 1 },
  );
});

it('fits bounds between the floating panels', () => {
  const bounds = { west: 36.8, south: -1.31, east: 36.801, north: -1.3 };
  const padding = { ...NO_PADDING, top: 100, bottom: 300 };

  const projection = createProjection(resolveCameraTarget({ bounds }, SIZE, padding), SIZE);

  expect(projectToScreen(projection, [36.8, bounds.north]).y).toBeCloseTo(128);
  expect(projectToScreen(projection, [36.8, bounds.south]).y).toBeCloseTo(472);
});

it('stops at the highest zoom when the bounds are one point', () => {
  const bounds = { west: 10, south: 50, east: 10, north: 50 };

  expect(resolveCameraTarget({ bounds }, SIZE, NO_PADDING).zoom).toBe(20);
});

it('reports an east edge above 180 when the viewport crosses the antimeridian', () => {
  const center: Position = [-179.9999, -16.8];

  const { bounds } = getViewport(createProjection({ center, zoom: 16 }, SIZE), NO_PADDING);

  expect(bounds.west).toBeCloseTo(179.9958, 3);
  expect(bounds.east).toBeCloseTo(180.0044, 3);
});
