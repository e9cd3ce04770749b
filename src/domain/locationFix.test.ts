import { getFixState, isCurrentFix } from './locationFix';

const buildFix = (overrides) => ({ point: [0, 0], accuracyM: 5, timestampMs: 0, ...overrides });

it.each([
  [30, 'good'],
  [30.1, 'weak'],
  [0, 'weak'],
  [-1, 'weak'],
  [null, 'weak'],
])('rates an accuracy of %p m as %s', (accuracyM, expectedQuality) => {
  expect(getFixState(buildFix({ accuracyM })).quality).toBe(expectedQuality);
});

it('rejects a cached fix that is older than the limit', () => {
  expect(isCurrentFix(buildFix({ timestampMs: 0 }), null, 60_000)).toBe(false);
});

it('accepts consecutive fixes although the clock is years off', () => {
  const previousFix = buildFix({ timestampMs: 1000 });
  expect(isCurrentFix(buildFix({ timestampMs: 2000 }), previousFix, 1e12)).toBe(true);
});
