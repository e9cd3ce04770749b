import fc from 'fast-check';

import { roundDiameter, roundHalfUp, roundHeight } from './rounding.ts';

it.each([
  [1.236, 1.24],
  [1.005, 1.01],
  [1.004, 1],
  [1e-7, 0],
])('rounds a height of %p to %p', (heightM, expectedHeightM) => {
  expect(roundHeight(heightM)).toBe(expectedHeightM);
});

it('rounds a diameter of 1.45 up although its binary value is below the tie', () => {
  expect(roundDiameter(1.45)).toBe(1.5);
});

it('rounds a tie up when earlier arithmetic left it just below', () => {
  expect(roundHeight((1.01 + 1.02) / 2)).toBe(1.02);
});

it('returns 0, not -0, for a small negative value', () => {
  expect(roundHalfUp(-0.001, 2)).toBe(0);
});

it('agrees with integer arithmetic on every height in millimeters', () => {
  fc.assert(
    fc.property(fc.nat(150_000), (heightMm) => {
      expect(roundHeight(heightMm / 1000)).toBe(Math.floor((heightMm + 5) / 10) / 100);
    }),
    { seed: 1 },
  );
});

it('agrees with integer arithmetic on coordinates with 8 decimals, ties included', () => {
  fc.assert(
    fc.property(fc.nat(1_800_000_000), fc.nat(9), (leadingDigits, lastDigit) => {
      const longitude = (leadingDigits * 10 + lastDigit) / 1e8;
      const expectedLongitude = (leadingDigits + (lastDigit >= 5 ? 1 : 0)) / 1e7;
      expect(roundHalfUp(longitude, 7)).toBe(expectedLongitude);
    }),
    { seed: 1, numRuns: 500 },
  );
});
