import type { GrowthTotals } from './growth.ts';
import type { SurvivalTotals } from './survival.ts';

/** The sums that the app's progress report and the server's pages both keep. */
export interface ReportTotals extends SurvivalTotals, GrowthTotals {
  registrationCount: number;
  areaM2: number;
}

export const ZERO_REPORT_TOTALS: ReportTotals = {
  registrationCount: 0,
  areaM2: 0,
  coveredTreeCount: 0,
  remeasuredCount: 0,
  aliveCount: 0,
  weightedAliveSum: 0,
  squaredWeightSum: 0,
  growthTreeCount: 0,
  heightRateSum: 0,
  diameterRateSum: 0,
};

/** Sums each property of `zeros` over `items`. A property that an item lacks counts as 0. */
export function sumProperties<Name extends string>(
  zeros: Record<Name, number>,
  items: readonly Partial<Record<NoInfer<Name>, number>>[],
): Record<Name, number> {
  const sums = { ...zeros };
  const names = Object.keys(zeros) as Name[];
  for (const item of items) {
    for (const name of names) sums[name] += item[name] ?? 0;
  }
  return sums;
}
