import { MS_PER_DAY, calculateGrowth, calculateMeanHeightM } from './growth.ts';
import type { ObservedTree } from './treeState.ts';

/** A null height is a dead tree. */
function buildTree(...visits: [day: number, heightM: number | null][]): ObservedTree {
  return {
    measurements: visits.map(([day, heightM]) => ({
      id: String(day),
      takenAt: new Date(day * MS_PER_DAY).toISOString(),
      alive: heightM !== null,
      heightM,
      diameterCm: heightM && heightM * 2,
    })),
  };
}

it('scales the change since the initial measurement to a year', () => {
  const tree = buildTree([0, 1], [100, 1.1], [730.5, 4]);

  expect(calculateGrowth([tree])).toEqual({
    heightMPerYear: 1.5,
    diameterCmPerYear: 3,
    treeCount: 1,
  });
});

it('shows no growth when only the small trees died', () => {
  const trees = [buildTree([0, 2], [365, 2]), buildTree([0, 0.2], [365, null])];

  expect(calculateGrowth(trees)?.heightMPerYear).toBe(0);
});

it.each([29, -400])('gives no growth figure for an interval of %i days', (day) => {
  expect(calculateGrowth([buildTree([0, 1], [day, 2])])).toBeNull();
});

it('leaves a dead tree out of the mean height', () => {
  const trees = [buildTree([0, 1], [90, 2]), buildTree([0, 1]), buildTree([0, 9], [90, null])];

  expect(calculateMeanHeightM(trees)).toBe(1.5);
});

it('gives no mean height when every tree is dead', () => {
  expect(calculateMeanHeightM([buildTree([0, 1], [90, null])])).toBeNull();
});
