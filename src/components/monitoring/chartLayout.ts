import { countDaysBetween } from '@/domain/calendarDate';
import type { HeightPoint } from '@/domain/monitoring/visit';

export const CHART_HEIGHT = 132;
export const BASELINE_Y = 108;
const TOP_Y = 26;

interface PlottedPoint extends HeightPoint {
  x: number;
  y: number;
  hasLabel: boolean;
}

/**
 * Scales time along x and height from 0 along y. `points` are on different dates, oldest first.
 * Half of `labelWidth` is the margin on each side.
 */
export function layOutChart(
  points: HeightPoint[],
  width: number,
  labelWidth: number,
): PlottedPoint[] {
  const days = points.map(({ date }) => countDaysBetween(points[0]?.date ?? date, date));
  const dayCount = Math.max(...days);
  const maxHeightM = Math.max(...points.map(({ heightM }) => heightM));
  const plotted = points.map((point, index) => ({
    ...point,
    x: labelWidth / 2 + ((days[index] ?? 0) / dayCount) * (width - labelWidth),
    y: BASELINE_Y - (point.heightM / maxHeightM || 0) * (BASELINE_Y - TOP_Y),
    hasLabel: false,
  }));

  // Newest first, so that the latest visit always has a label.
  let labelX = Infinity;
  for (const point of [...plotted].reverse()) {
    point.hasLabel = labelX - point.x >= labelWidth;
    if (point.hasLabel) labelX = point.x;
  }
  return plotted;
}
