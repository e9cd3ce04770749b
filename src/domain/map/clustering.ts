import type { Bounds, Position } from '@common/types.ts';

import { getPlaneDistance, getWorldSize, projectToWorld, type PlanePoint } from './mercator';

/** The registrations whose centers lie in one square of 360 / 2^level degrees. */
export interface Cell {
  x: number;
  y: number;
  count: number;
  /** The sums of the centers, in degrees. */
  longitudeSum: number;
  latitudeSum: number;
}

export interface CellGroup {
  id: string;
  count: number;
  /** The mean of the centers. */
  point: Position;
  /** Encloses the group's cells. */
  bounds: Bounds;
}

export interface CellRange {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

const MAX_CELL_LEVEL = 22;
const MAX_CELL_COUNT = 240;
/** Nearer symbols, in screen points, would cover each other. */
const MIN_GROUP_SPACING = 40;

function getCellIndexes([longitude, latitude]: Position, level: number): PlanePoint {
  return {
    x: Math.floor(((longitude + 180) / 360) * 2 ** level),
    y: Math.floor(((latitude + 90) / 360) * 2 ** level),
  };
}

/** One range, or two when `bounds` crosses the antimeridian. */
export function getCellRanges(bounds: Bounds, level: number): CellRange[] {
  const columnCount = 2 ** level;
  const { x: minX, y: minY } = getCellIndexes([bounds.west, bounds.south], level);
  const { x: maxX, y: maxY } = getCellIndexes([bounds.east, bounds.north], level);
  if (maxX < columnCount) return [{ minX, maxX, minY, maxY }];
  return [
    { minX, maxX: columnCount - 1, minY, maxY },
    { minX: 0, maxX: Math.min(maxX - columnCount, minX - 1), minY, maxY },
  ];
}

function countCells(bounds: Bounds, level: number): number {
  return getCellRanges(bounds, level).reduce(
    (sum, range) => sum + (range.maxX - range.minX + 1) * (range.maxY - range.minY + 1),
    0,
  );
}

/** Cells 32 to 64 points wide, or wider where the viewport would hold too many of them. */
export function chooseCellLevel(bounds: Bounds, zoom: number): number {
  let level = Math.min(Math.floor(zoom) + 3, MAX_CELL_LEVEL);
  while (countCells(bounds, level) > MAX_CELL_COUNT) level -= 1;
  return level;
}

/** Takes the registrations at `centers` out of their cells, because they are drawn as polygons. */
export function subtractCenters(cells: Cell[], centers: Position[], level: number): Cell[] {
  const cellsByKey = new Map(cells.map((cell) => [`${cell.x}/${cell.y}`, { ...cell }]));
  for (const center of centers) {
    const { x, y } = getCellIndexes(center, level);
    const cell = cellsByKey.get(`${x % 2 ** level}/${y}`);
    if (!cell) continue;
    cell.count -= 1;
    cell.longitudeSum -= center[0];
    cell.latitudeSum -= center[1];
  }
  return [...cellsByKey.values()].filter((cell) => cell.count > 0);
}

function getMeanCenter(cells: Cell[], count: number): Position {
  return [
    cells.reduce((sum, cell) => sum + cell.longitudeSum, 0) / count,
    cells.reduce((sum, cell) => sum + cell.latitudeSum, 0) / count,
  ];
}

function createGroup(cells: Cell[], level: number): CellGroup {
  const cellDegrees = 360 / 2 ** level;
  const count = cells.reduce((sum, cell) => sum + cell.count, 0);
  const columns = cells.map((cell) => cell.x);
  const rows = cells.map((cell) => cell.y);
  return {
    id: `${level}/${columns[0]}/${rows[0]}`,
    count,
    point: getMeanCenter(cells, count),
    bounds: {
      west: Math.min(...columns) * cellDegrees - 180,
      east: (Math.max(...columns) + 1) * cellDegrees - 180,
      south: Math.min(...rows) * cellDegrees - 90,
      north: (Math.max(...rows) + 1) * cellDegrees - 90,
    },
  };
}

/** Merges each cell into a nearby denser one, so that a cell border splits no planting. */
export function groupCells(cells: Cell[], level: number, zoom: number): CellGroup[] {
  const minWorldSpacing = MIN_GROUP_SPACING / getWorldSize(zoom);
  const groups: { anchor: PlanePoint; cells: Cell[] }[] = [];
  for (const cell of [...cells].sort((first, second) => second.count - first.count)) {
    const anchor = projectToWorld(getMeanCenter([cell], cell.count));
    const nearby = groups.find((group) => getPlaneDistance(group.anchor, anchor) < minWorldSpacing);
    if (nearby) nearby.cells.push(cell);
    else groups.push({ anchor, cells: [cell] });
  }
  return groups.map((group) => createGroup(group.cells, level));
}
