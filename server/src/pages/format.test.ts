import { expect, it } from 'vitest';

import { formatPercent } from './format.ts';

it.each([
  [0, '0%'],
  [0.0004, '<0.1%'],
  [0.8555, '85.6%'],
  [0.9996, '>99.9%'],
  [1, '100%'],
])('formats the rate %d as %s', (rate, expectedText) => {
  expect(formatPercent(rate)).toBe(expectedText);
});
