import { ZERO_REPORT_TOTALS, sumProperties } from '../../../common/totals.ts';
import type { Totals } from './types.ts';

const ZERO_TOTALS: Totals = { ...ZERO_REPORT_TOTALS, treeCount: 0, heightSum: 0 };

export const TOTAL_NAMES = Object.keys(ZERO_TOTALS) as (keyof Totals)[];

/** Returns zeros for an empty list. */
export function sumTotals(totalsList: Partial<Totals>[]): Totals {
  return sumProperties(ZERO_TOTALS, totalsList);
}
