import { isDiameterInRange, isHeightInRange, isTallAndThin } from './measurementRules.ts';

it.each([0.005, 150])('accepts a height of %p m', (heightM) => {
  expect(isHeightInRange(heightM)).toBe(true);
});

it.each([0.004, 150.005, -1, NaN, Infinity])('rejects a height of %p m', (heightM) => {
  expect(isHeightInRange(heightM)).toBe(false);
});

it.each([0.04, 1000.05])('rejects a diameter of %p cm', (diameterCm) => {
  expect(isDiameterInRange(diameterCm)).toBe(false);
});

it('flags a tree above 5 m and below 1 cm', () => {
  expect(isTallAndThin(5.01, 0.9)).toBe(true);
});

it.each([
  [5, 0.9],
  [6, 1],
])('does not flag a tree of %p m and %p cm', (heightM, diameterCm) => {
  expect(isTallAndThin(heightM, diameterCm)).toBe(false);
});
