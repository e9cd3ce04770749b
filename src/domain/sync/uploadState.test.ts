import fc from 'fast-check';

import { calculateAttemptDelayMs, getStateAfterFailure } from './uploadState';

const NOW_MS = Date.parse('2026-06-15T09:00:00.000Z');
const MINUTE_MS = 60_000;

describe('getStateAfterFailure', () => {
  it.each([
    [0, '2026-06-15T09:01:00.000Z'],
    [1, '2026-06-15T09:05:00.000Z'],
    [2, '2026-06-15T09:30:00.000Z'],
    [3, null],
  ])('after %i earlier failures, schedules a transient failure for %s', (count, nextAttemptAt) => {
    expect(getStateAfterFailure('transient', count, NOW_MS)).toEqual({
      status: 'error',
      attemptCount: count + 1,
      nextAttemptAt,
    });
  });

  it.each(['unreachable', 'unauthorized'] as const)('uses no attempt when %s', (kind) => {
    expect(getStateAfterFailure(kind, 2, NOW_MS)).toEqual({
      status: 'pending',
      attemptCount: 2,
      nextAttemptAt: null,
    });
  });

  it('schedules no retry after a refusal', () => {
    const state = getStateAfterFailure('refused', 0, NOW_MS);

    expect(calculateAttemptDelayMs(state, NOW_MS)).toBe(Infinity);
  });
});

describe('calculateAttemptDelayMs', () => {
  const secondFailure = getStateAfterFailure('transient', 1, NOW_MS);

  it('returns the remaining time before the retry', () => {
    expect(calculateAttemptDelayMs(secondFailure, NOW_MS + MINUTE_MS)).toBe(4 * MINUTE_MS);
  });

  it('returns 0 when the clock was moved back', () => {
    expect(calculateAttemptDelayMs(secondFailure, Date.parse('2010-01-01'))).toBe(0);
  });

  it('stays within the scheduled delay for any clock value', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 2 * NOW_MS }), (clockMs) => {
        const delayMs = calculateAttemptDelayMs(secondFailure, clockMs);
        return delayMs >= 0 && delayMs <= 5 * MINUTE_MS;
      }),
      { seed: 1 },
    );
  });
});
