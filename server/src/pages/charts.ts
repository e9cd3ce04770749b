import type { KeyedTotals, Month } from '../reports/types.ts';
import {
  formatCompactCount,
  formatCount,
  formatHeight,
  formatMonth,
  formatTreeCount,
} from './format.ts';

// Positions are percentages of the plot from its top left, so that text keeps its size at any width.

export interface BarChart {
  unit: string;
  gridLines: { y: number; label: string }[];
  bars: { x: number; width: number; y: number; title: string; label: string | null }[];
}

export interface LineChart {
  points: { x: number; y: number; value: string; age: string; count: string }[];
}

interface Bucket {
  label: string;
  treeCount: number;
}

const MAX_BAR_COUNT = 24;
const MAX_BAR_LABEL_COUNT = 4;
const MAX_POINT_COUNT = 5;

const TIME_UNITS = [
  { name: 'month', monthCount: 1, formatLabel: formatMonth },
  {
    name: 'quarter',
    monthCount: 3,
    formatLabel: (month: Month) => `Q${Math.ceil(Number(month.slice(5)) / 3)} ${month.slice(0, 4)}`,
  },
  { name: 'year', monthCount: 12, formatLabel: (month: Month) => month.slice(0, 4) },
];

function convertToMonthIndex(month: Month): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1;
}

function convertToMonth(monthIndex: number): Month {
  const year = String(Math.floor(monthIndex / 12)).padStart(4, '0');
  return `${year}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}

function groupByUnit(byMonth: KeyedTotals[], unit: (typeof TIME_UNITS)[number]): Bucket[] {
  const getBucketIndex = ({ key }: KeyedTotals): number =>
    Math.floor(convertToMonthIndex(key) / unit.monthCount);
  const lastIndex = getBucketIndex(byMonth.at(-1)!);
  const firstIndex = Math.max(getBucketIndex(byMonth[0]!), lastIndex - MAX_BAR_COUNT + 1);

  const buckets = Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => ({
    label: unit.formatLabel(convertToMonth((firstIndex + offset) * unit.monthCount)),
    treeCount: 0,
  }));
  for (const totals of byMonth) {
    const offset = getBucketIndex(totals) - firstIndex;
    const bucket = buckets[Math.max(0, offset)]!;
    bucket.treeCount += totals.treeCount;
    if (offset < 0 && !bucket.label.startsWith('≤')) bucket.label = `≤${bucket.label}`;
  }
  return buckets;
}

/** Twice a round whole number, so that the middle grid line has a round label too. */
function roundUpAxis(maxValue: number): number {
  const half = Math.ceil(maxValue / 2);
  const step = Math.ceil(10 ** Math.floor(Math.log10(half)) / 2);
  return 2 * Math.ceil(half / step) * step;
}

/** `byMonth` must be sorted. Gaps between plantings stay visible. */
export function createPlantingChart(byMonth: KeyedTotals[]): BarChart | null {
  const [first, last] = [byMonth[0], byMonth.at(-1)];
  if (!first || !last) return null;
  const monthSpan = convertToMonthIndex(last.key) - convertToMonthIndex(first.key);
  const unit =
    TIME_UNITS.find(({ monthCount }) => monthSpan < monthCount * (MAX_BAR_COUNT - 1)) ??
    TIME_UNITS.at(-1)!;
  const buckets = groupByUnit(byMonth, unit);

  const axisMax = roundUpAxis(Math.max(...buckets.map((bucket) => bucket.treeCount)));
  const slotWidth = 100 / buckets.length;
  const labelStep = Math.ceil(buckets.length / MAX_BAR_LABEL_COUNT);
  return {
    unit: unit.name,
    gridLines: [0, 0.5, 1].map((fraction) => ({
      y: 100 * (1 - fraction),
      label: formatCompactCount(axisMax * fraction),
    })),
    bars: buckets.map(({ label, treeCount }, index) => ({
      x: (index + 0.5) * slotWidth,
      width: Math.min(12, slotWidth * 0.7),
      y: treeCount === 0 ? 100 : Math.min(99, 100 * (1 - treeCount / axisMax)),
      title: `${label}: ${formatTreeCount(treeCount)}`,
      label: index % labelStep === 0 ? label : null,
    })),
  };
}

function formatAge(ageMonths: number): string {
  if (ageMonths === 0) return 'Planting';
  if (ageMonths < 12) return `${ageMonths} months`;
  return ageMonths === 12 ? '1 year' : `${ageMonths / 12} years`;
}

/** Null until trees were measured at two ages. Long series are thinned to evenly spread ages. */
export function createGrowthChart(
  byAge: Pick<KeyedTotals, 'key' | 'treeCount' | 'heightSum'>[],
): LineChart | null {
  if (byAge.length < 2) return null;
  const sorted = byAge.toSorted((first, second) => Number(first.key) - Number(second.key));
  const pointCount = Math.min(MAX_POINT_COUNT, sorted.length);
  const series = Array.from({ length: pointCount }, (_, index) => {
    const totals = sorted[Math.round((index * (sorted.length - 1)) / (pointCount - 1))]!;
    return { ...totals, heightM: totals.heightSum / totals.treeCount };
  });

  const maxHeightM = Math.max(...series.map(({ heightM }) => heightM));
  return {
    points: series.map(({ key, heightM, treeCount }, index) => ({
      x: (100 * index) / (pointCount - 1),
      y: 100 * (1 - heightM / maxHeightM),
      value: formatHeight(heightM),
      age: formatAge(Number(key)),
      count: `n = ${formatCount(treeCount)}`,
    })),
  };
}
