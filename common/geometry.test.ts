import {
  calculateBounds,
  calculateDistanceM,
  calculatePerimeterM,
  getBoundsCenter,
  removeDuplicateVertices,
} from './geometry.ts';
import type { Position } from './types.ts';

const ORIGIN: Position = [0, 0];
const EAST: Position = [0.001, 0];
const NORTH: Position = [0, 0.001];
const WEST_OF_ANTIMERIDIAN: Position = [179.9, 0];
const EAST_OF_ANTIMERIDIAN: Position = [-179.7, 1];

it('measures the short way across the antimeridian', () => {
  expect(calculateDistanceM([179.9995, 0], [-179.9995, 0])).toBeCloseTo(111.2, 1);
});

it('includes the closing edge in the perimeter', () => {
  expect(calculatePerimeterM([ORIGIN, EAST, NORTH])).toBeCloseTo(379.6, 1);
});

it('keeps one vertex when the same fix is added twice', () => {
  expect(removeDuplicateVertices([ORIGIN, EAST, EAST, NORTH])).toEqual([ORIGIN, EAST, NORTH]);
});

it('drops the closing vertex of a closed ring', () => {
  expect(removeDuplicateVertices([ORIGIN, EAST, NORTH, ORIGIN])).toEqual([ORIGIN, EAST, NORTH]);
});

it.each([
  [WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN],
  [EAST_OF_ANTIMERIDIAN, WEST_OF_ANTIMERIDIAN],
])('extends the bounds of %j and %j beyond 180 degrees east', (first, second) => {
  expect(calculateBounds([first, second])).toEqual({
    west: expect.closeTo(179.9),
    south: 0,
    east: expect.closeTo(180.3),
    north: 1,
  });
});

it('wraps the center of bounds that cross the antimeridian', () => {
  expect(getBoundsCenter({ west: 179, south: 0, east: 183, north: 2 })).toEqual([-179, 1]);
});
