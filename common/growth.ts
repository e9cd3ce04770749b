import { type ObservedTree, findLatestMeasurement, findLatestRemeasurement } from './treeState.ts';
import type { Instant } from './types.ts';

export const MIN_GROWTH_INTERVAL_DAYS = 30;
export const DAYS_PER_YEAR = 365.25;
export const MS_PER_DAY = 24 * 60 * 60 * 1000;

export interface Growth {
  heightMPerYear: number;
  diameterCmPerYear: number;
  /** How many trees the means are taken over. */
  treeCount: number;
}

/** Sums of yearly rates. The totals of two sets of trees add up property by property. */
export interface GrowthTotals {
  heightRateSum: number;
  diameterRateSum: number;
  growthTreeCount: number;
}

/** Fractional, and negative when `to` precedes `from`. */
export function calculateElapsedDays(from: Instant, to: Instant): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

/** From the initial measurement to the latest remeasurement. A dead tree has no sizes. */
function calculateTreeGrowth(tree: ObservedTree): Growth | null {
  const initial = tree.measurements[0];
  const latest = findLatestRemeasurement(tree);
  if (!initial || initial.heightM === null || initial.diameterCm === null) return null;
  if (!latest?.alive || latest.heightM === null || latest.diameterCm === null) return null;

  const elapsedDays = calculateElapsedDays(initial.takenAt, latest.takenAt);
  if (!(elapsedDays >= MIN_GROWTH_INTERVAL_DAYS)) return null;
  const elapsedYears = elapsedDays / DAYS_PER_YEAR;
  return {
    heightMPerYear: (latest.heightM - initial.heightM) / elapsedYears,
    diameterCmPerYear: (latest.diameterCm - initial.diameterCm) / elapsedYears,
    treeCount: 1,
  };
}

export function sumGrowthRates(trees: readonly ObservedTree[]): GrowthTotals {
  const totals = { heightRateSum: 0, diameterRateSum: 0, growthTreeCount: 0 };
  for (const tree of trees) {
    const growth = calculateTreeGrowth(tree);
    if (!growth) continue;
    totals.heightRateSum += growth.heightMPerYear;
    totals.diameterRateSum += growth.diameterCmPerYear;
    totals.growthTreeCount += 1;
  }
  return totals;
}

/** Null when no tree qualifies. */
export function estimateGrowth(totals: GrowthTotals): Growth | null {
  const treeCount = totals.growthTreeCount;
  if (treeCount === 0) return null;
  return {
    heightMPerYear: totals.heightRateSum / treeCount,
    diameterCmPerYear: totals.diameterRateSum / treeCount,
    treeCount,
  };
}

/** The unweighted mean of each living tree's yearly change. Null when no tree qualifies. */
export function calculateGrowth(trees: readonly ObservedTree[]): Growth | null {
  return estimateGrowth(sumGrowthRates(trees));
}

/** The mean latest height of the living trees. Null when none is alive. */
export function calculateMeanHeightM(trees: readonly ObservedTree[]): number | null {
  const heights = trees.flatMap((tree) => {
    const state = findLatestMeasurement(tree);
    return state?.alive && state.heightM !== null ? [state.heightM] : [];
  });
  if (heights.length === 0) return null;
  return heights.reduce((sum, heightM) => sum + heightM, 0) / heights.length;
}
