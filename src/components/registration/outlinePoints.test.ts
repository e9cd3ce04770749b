import { buildOutlinePoints } from './outlinePoints';

it('draws north at the top and centers the shorter side', () => {
  expect(
    buildOutlinePoints(
      [
        [0, 0],
        [0.002, 0],
        [0.002, 0.001],
      ],
      100,
    ),
  ).toBe('0,75 100,75 100,25');
});

it('keeps the shape of a ring that crosses the antimeridian', () => {
  expect(
    buildOutlinePoints(
      [
        [179.999, 0],
        [-179.999, 0],
        [-179.999, 0.001],
      ],
      100,
    ),
  ).toBe('0,75 100,75 100,25');
});

it('gives finite points when all vertices coincide', () => {
  expect(
    buildOutlinePoints(
      [
        [1, 1],
        [1, 1],
        [1, 1],
      ],
      100,
    ),
  ).toBe('50,50 50,50 50,50');
});
