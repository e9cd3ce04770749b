import { type ObservedTree, findLatestRemeasurement } from './treeState.ts';

/** The counts of one registration, or of one species within a registration. */
export interface SurvivalCounts {
  plantedCount: number;
  remeasuredCount: number;
  aliveCount: number;
}

/**
 * Sums over the counts whose `remeasuredCount` is above 0, so that SQL can produce them too.
 * The weight of each is `max(plantedCount, remeasuredCount)`.
 */
export interface SurvivalTotals {
  /** Sum of weight. */
  coveredTreeCount: number;
  remeasuredCount: number;
  aliveCount: number;
  /** Sum of weight * aliveCount / remeasuredCount. */
  weightedAliveSum: number;
  /** Sum of weight * weight / remeasuredCount. */
  squaredWeightSum: number;
}

export interface Interval {
  low: number;
  high: number;
}

export interface Survival {
  /** Between 0 and 1. */
  rate: number;
  /** The 95% interval of `rate`. Null for a full count. */
  interval: Interval | null;
  /** The sample size, n. */
  remeasuredCount: number;
  aliveCount: number;
  /** How many planted trees the figure stands for. */
  coveredTreeCount: number;
}

const Z_95 = 1.959963984540054;

function calculateWilsonInterval(rate: number, sampleSize: number): Interval {
  const correction = Z_95 ** 2 / sampleSize;
  const center = (rate + correction / 2) / (1 + correction);
  const margin =
    (Z_95 * Math.sqrt((rate * (1 - rate) + correction / 4) / sampleSize)) / (1 + correction);
  return { low: Math.max(0, center - margin), high: Math.min(1, center + margin) };
}

export function countSurvivors(
  plantedCount: number,
  trees: readonly ObservedTree[],
): SurvivalCounts {
  const states = trees.flatMap((tree) => findLatestRemeasurement(tree) ?? []);
  return {
    plantedCount,
    remeasuredCount: states.length,
    aliveCount: states.filter((state) => state.alive).length,
  };
}

export function sumSurvivalCounts(counts: readonly SurvivalCounts[]): SurvivalTotals {
  const totals = {
    coveredTreeCount: 0,
    remeasuredCount: 0,
    aliveCount: 0,
    weightedAliveSum: 0,
    squaredWeightSum: 0,
  };
  for (const { plantedCount, remeasuredCount, aliveCount } of counts) {
    if (remeasuredCount === 0) continue;
    const weight = Math.max(plantedCount, remeasuredCount);
    totals.coveredTreeCount += weight;
    totals.remeasuredCount += remeasuredCount;
    totals.aliveCount += aliveCount;
    totals.weightedAliveSum += (weight * aliveCount) / remeasuredCount;
    totals.squaredWeightSum += (weight * weight) / remeasuredCount;
  }
  return totals;
}

/** Null when no tree was remeasured. */
export function estimateSurvival(totals: SurvivalTotals): Survival | null {
  const { coveredTreeCount, remeasuredCount, aliveCount } = totals;
  if (remeasuredCount === 0) return null;
  const rate = totals.weightedAliveSum / coveredTreeCount;
  const kishSampleSize = coveredTreeCount ** 2 / totals.squaredWeightSum;
  const isFullCount = remeasuredCount === coveredTreeCount;
  const interval = isFullCount ? null : calculateWilsonInterval(rate, kishSampleSize);
  return { rate, interval, remeasuredCount, aliveCount, coveredTreeCount };
}

/** Survival weighted by planted count. Null when no tree was remeasured. */
export function calculateSurvival(counts: readonly SurvivalCounts[]): Survival | null {
  return estimateSurvival(sumSurvivalCounts(counts));
}
