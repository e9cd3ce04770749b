import { buildCircle, POINT_INSIDE_SQUARE } from '../../../test/builders';
import { MAX_VERTEX_HANDLE_COUNT, selectHandles } from './handles';
import { createProjection } from './projection';

const projection = createProjection(
  { center: POINT_INSIDE_SQUARE, zoom: 18 },
  { width: 400, height: 800 },
);
const ring = { vertices: buildCircle(2000), selectedIndex: null, hasMidpoints: true };

it('thins the handles of a ring of 2,000 vertices', () => {
  const { vertices } = selectHandles(projection, ring);

  expect(vertices.length).toBeGreaterThan(20);
  expect(vertices.length).toBeLessThanOrEqual(MAX_VERTEX_HANDLE_COUNT);
});

it('keeps the handle of the selected vertex', () => {
  const { vertices } = selectHandles(projection, { ...ring, selectedIndex: 1 });

  expect(vertices.map((handle) => handle.index)).toContain(1);
});

it('puts no midpoint on an edge that is too short to tap', () => {
  expect(selectHandles(projection, ring).midpoints).toEqual([]);
});
