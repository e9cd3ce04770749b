import { estimateGrowth } from '../../../common/growth.ts';
import { estimateSurvival, type Survival } from '../../../common/survival.ts';
import { findLatestMeasurement } from '../../../common/treeState.ts';
import { sumTotals } from '../reports/totals.ts';
import type { KeyedTotals, ReportTree, Totals } from '../reports/types.ts';
import {
  formatArea,
  formatCount,
  formatDate,
  formatDeath,
  formatDiameter,
  formatHeight,
  formatPercent,
  formatPercentRange,
  formatRegistrationCount,
  formatTreeCount,
} from './format.ts';

export interface Figure {
  label: string;
  /** Null shows `missingText` in its place. */
  value: string | null;
  missingText?: string;
  notes: string[];
}

export interface TableRow {
  name: string;
  trees: string;
  area: string;
  share: string;
  sharePercent: number;
  survival: { rate: string; sample: string; interval: string } | null;
  growth: string | null;
}

const NOT_REMEASURED = 'Not remeasured yet';

function formatInterval({ interval }: Survival): string {
  return interval ? formatPercentRange(interval) : 'Full count';
}

function createSurvivalFigure(totals: Totals): Figure {
  const survival = estimateSurvival(totals);
  const label = 'Survival';
  if (!survival) return { label, value: null, missingText: NOT_REMEASURED, notes: [] };
  const sample = `n = ${formatCount(survival.remeasuredCount)}`;
  return {
    label,
    value: formatPercent(survival.rate),
    notes: [
      survival.interval ? `95% interval ${formatInterval(survival)}` : 'Full count',
      `${sample}, for ${formatTreeCount(survival.coveredTreeCount)}`,
    ],
  };
}

function createGrowthFigure(totals: Totals): Figure {
  const growth = estimateGrowth(totals);
  const label = 'Growth a year';
  if (!growth) {
    const missingText = totals.remeasuredCount === 0 ? NOT_REMEASURED : 'No figure yet';
    return { label, value: null, missingText, notes: [] };
  }
  return {
    label,
    value: formatHeight(growth.heightMPerYear),
    notes: [
      `${formatDiameter(growth.diameterCmPerYear)} in diameter`,
      `n = ${formatCount(growth.treeCount)}`,
    ],
  };
}

export function createFigures(totals: Totals, speciesCount: number): Figure[] {
  const { registrationCount, treeCount, areaM2 } = totals;
  const area = { label: 'Area planted', value: formatArea(areaM2), notes: [] };
  return [
    {
      label: 'Trees planted',
      value: formatCount(treeCount),
      notes: registrationCount > 1 ? [`in ${formatRegistrationCount(registrationCount)}`] : [],
    },
    ...(areaM2 > 0 ? [area] : []),
    { label: 'Species', value: formatCount(speciesCount), notes: [] },
    createSurvivalFigure(totals),
    createGrowthFigure(totals),
  ];
}

/** The figures of a single tree, for which a count and a rate say nothing. */
export function createTreeFigures(tree: ReportTree, totals: Totals): Figure[] {
  const { alive, deathCause, heightM, diameterCm, visitDate } = findLatestMeasurement(tree)!;
  const state = {
    label: 'Latest visit',
    value: alive ? 'Alive' : formatDeath(deathCause),
    notes: [formatDate(visitDate)],
  };
  if (heightM === null || diameterCm === null) return [state];
  return [
    state,
    { label: 'Height', value: formatHeight(heightM), notes: [] },
    { label: 'Diameter', value: formatDiameter(diameterCm), notes: [] },
    { ...createGrowthFigure(totals), notes: [] },
  ];
}

function createTableRow(name: string, totals: Totals, allTreeCount: number): TableRow {
  const survival = estimateSurvival(totals);
  const growth = estimateGrowth(totals);
  const share = allTreeCount && totals.treeCount / allTreeCount;
  return {
    name,
    trees: formatCount(totals.treeCount),
    area: formatArea(totals.areaM2),
    share: formatPercent(share),
    sharePercent: 100 * share,
    survival: survival && {
      rate: formatPercent(survival.rate),
      sample: `n = ${formatCount(survival.remeasuredCount)}`,
      interval: formatInterval(survival),
    },
    growth: growth && formatHeight(growth.heightMPerYear),
  };
}

/** One row for each group, named by its key. Groups beyond `maxRowCount` share the last row. */
export function createTableRows(groups: KeyedTotals[], maxRowCount: number): TableRow[] {
  const allTreeCount = sumTotals(groups).treeCount;
  const shown = groups.length > maxRowCount ? groups.slice(0, maxRowCount - 1) : groups;
  const others = groups.slice(shown.length);
  const rows = shown.map((totals) => createTableRow(totals.key, totals, allTreeCount));
  if (others.length === 0) return rows;
  const name = `${formatCount(others.length)} others`;
  return [...rows, createTableRow(name, sumTotals(others), allTreeCount)];
}
