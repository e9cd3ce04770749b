import type { Totals } from './types.ts';

const ZERO_TOTALS: Totals = {
  registrationCount: 0,
  treeCount: 0,
  areaM2: 0,
  coveredTreeCount: 0,
  remeasuredCount: 0,
  aliveCount: 0,
  weightedAliveSum: 0,
  squaredWeightSum: 0,
  growthTreeCount: 0,
  heightRateSum: 0,
  diameterRateSum: 0,
  heightSum: 0,
};

export const TOTAL_NAMES = Object.keys(ZERO_TOTALS) as (keyof Totals)[];

/** Returns zeros for an empty list. */
export function addTotals(totalsList: Partial<Totals>[]): Totals {
  const sums = { ...ZERO_TOTALS };
  for (const totals of totalsList) {
    for (const name of TOTAL_NAMES) sums[name] += totals[name] ?? 0;
  }
  return sums;
}
