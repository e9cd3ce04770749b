import fc from 'fast-check';

import { roundHalfUp } from './rounding.ts';
import { type SurvivalCounts, calculateSurvival, countSurvivors } from './survival.ts';
import type { Observation, ObservedTree } from './treeState.ts';

function buildCounts(plantedCount: number, aliveCount: number, remeasuredCount = 10) {
  return { plantedCount, aliveCount, remeasuredCount };
}

function buildObservation(id: string, date: string, alive: boolean): Observation {
  return { id, takenAt: `${date}T09:00:00.000Z`, alive, heightM: null, diameterCm: null };
}

function buildTree(...remeasurements: Observation[]): ObservedTree {
  return { measurements: [buildObservation('initial', '2026-01-01', true), ...remeasurements] };
}

/** The rate, and the low and high ends of its interval. */
function calculatePercentages(...counts: SurvivalCounts[]): number[] {
  const survival = calculateSurvival(counts);
  const rates = [survival?.rate, survival?.interval?.low, survival?.interval?.high];
  return rates.map((rate = NaN) => roundHalfUp(rate * 100, 1));
}

it.each([
  [8, [80, 49, 94.3]],
  [10, [100, 72.2, 100]],
  [0, [0, 0, 27.8]],
])('gives %i of 10 living samples the rate and interval %j', (aliveCount, expectedPercentages) => {
  expect(calculatePercentages(buildCounts(1000, aliveCount))).toEqual(expectedPercentages);
});

it('leaves out trees that were never remeasured', () => {
  const counts = countSurvivors(1000, [
    ...Array(7).fill(buildTree(buildObservation('a', '2026-07-01', true))),
    ...Array(3).fill(buildTree(buildObservation('a', '2026-07-01', false))),
    ...Array(2).fill(buildTree()),
  ]);

  expect(calculatePercentages(counts)).toEqual([70, 39.7, 89.2]);
});

it('weights registrations by planted count, with the Kish sample size', () => {
  expect(calculatePercentages(buildCounts(9000, 9), buildCounts(1000, 5))).toEqual([
    86, 58.3, 96.4,
  ]);
});

it('gives no figure without a remeasurement', () => {
  expect(calculateSurvival([buildCounts(1000, 0, 0)])).toBeNull();
});

it('covers only the registrations that have a figure', () => {
  const survival = calculateSurvival([buildCounts(300, 9), buildCounts(1000, 0, 0)]);

  expect(survival?.coveredTreeCount).toBe(300);
});

it('gives a full count no interval', () => {
  expect(calculateSurvival([buildCounts(1, 1, 1), buildCounts(10, 4)])?.interval).toBeNull();
});

it('takes the state from the latest takenAt, not from the order of arrival', () => {
  const tree = buildTree(
    buildObservation('a', '2026-12-01', false),
    buildObservation('b', '2026-07-01', true),
  );

  expect(countSurvivors(1, [tree]).aliveCount).toBe(0);
});

it('takes the state from the higher ID when takenAt is equal', () => {
  const tree = buildTree(
    buildObservation('b', '2026-07-01', true),
    buildObservation('a', '2026-07-01', false),
  );

  expect(countSurvivors(1, [tree]).aliveCount).toBe(1);
});

it('keeps the rate within its interval for any sampled registrations', () => {
  const counts = fc
    .tuple(fc.integer({ min: 11, max: 1e6 }), fc.nat(10))
    .map(([plantedCount, aliveCount]) => buildCounts(plantedCount, aliveCount));
  fc.assert(
    fc.property(fc.array(counts, { minLength: 1 }), (registrations) => {
      const [rate = NaN, low = NaN, high = NaN] = calculatePercentages(...registrations);
      expect(0 <= low && low <= rate && rate <= high && high <= 100).toBe(true);
    }),
    { seed: 1 },
  );
});
