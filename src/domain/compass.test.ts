import { calculateCourse } from './compass';

it.each([
  ['north', -0.0001, 0.001],
  ['northEast', 0.001, 0.001],
  ['south', 0, -0.001],
  ['west', -0.001, 0],
])('points %s from the origin to %p, %p', (expectedDirection, longitude, latitude) => {
  expect(calculateCourse([0, 0], [longitude, latitude]).direction).toBe(expectedDirection);
});
