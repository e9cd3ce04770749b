import type { Transaction } from '../database';
import { toGeometryColumns } from './registrationRows';
import { refreshRegistrationSummaries } from './registrationSummaries';
import { parseStoredPoint, parseStoredRing } from './storedGeometry';

const GEOMETRY_COLUMNS = Object.keys(toGeometryColumns({ point: null, polygon: null }));
const COLUMN_LIST = GEOMETRY_COLUMNS.join(', ');
const VALUE_LIST = GEOMETRY_COLUMNS.map((name) => `value ->> '${name}'`).join(', ');

// The expressions below equal those of the triggers in migration 004.
const REBUILD_SITE_TOTALS_SQL = `
  DELETE FROM site_totals;
  INSERT INTO site_totals
    SELECT coalesce(project_id, ''), coalesce(site_id, ''), coalesce(owner_id, ''), count(*),
      total(tree_count), total(round(area_m2 * 1e4))
    FROM registrations WHERE status != 'draft' GROUP BY 1, 2, 3`;

/** Returns a row when the totals do not add up to the registrations. */
const INCONSISTENT_TOTALS_SQL = `
  SELECT 1 WHERE (
    SELECT total(registration_count), total(tree_count), total(area_cm2) FROM site_totals
  ) != (
    SELECT count(*), total(tree_count), total(round(area_m2 * 1e4))
    FROM registrations WHERE status != 'draft'
  )`;

const CENTERS_SQL = `
  SELECT center_longitude AS longitude, center_latitude AS latitude, owner_id FROM registrations
  WHERE center_longitude IS NOT NULL AND center_latitude IS NOT NULL`;

const REBUILD_MAP_CELLS_SQL = `
  DELETE FROM map_cells;
  INSERT INTO map_cells
    SELECT level, CAST((longitude + 180) / 360 * (1 << level) AS INTEGER) % (1 << level),
      CAST((latitude + 90) / 360 * (1 << level) AS INTEGER), coalesce(owner_id, ''), count(*),
      total(round(longitude * 1e7)), total(round(latitude * 1e7))
    FROM map_cell_levels, (${CENTERS_SQL}) GROUP BY 1, 2, 3, 4`;

/** Returns a row when the cells of some level do not add up to the registrations. */
const INCONSISTENT_LEVEL_SQL = `
  SELECT level FROM map_cell_levels AS levels
  WHERE (
    SELECT total(registration_count), total(longitude_sum), total(latitude_sum)
    FROM map_cells WHERE level = levels.level
  ) != (
    SELECT count(*), total(round(longitude * 1e7)), total(round(latitude * 1e7))
    FROM (${CENTERS_SQL})
  ) LIMIT 1`;

/** Unreadable geometry keeps its derived columns, so that the record stays on the map. */
async function rebuildGeometryColumns(transaction: Transaction, ids: string[]): Promise<void> {
  const rows = await transaction.selectRows<{
    id: string;
    point: string | null;
    polygon: string | null;
  }>('SELECT id, point, polygon FROM registrations WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
  const derivedRows = rows.flatMap(({ id, point, polygon }) => {
    const geometry = { point: parseStoredPoint(point), polygon: parseStoredRing(polygon) };
    const columns = toGeometryColumns(geometry);
    return columns.west === null ? [] : [{ ...columns, id }];
  });
  await transaction.runStatement(
    `UPDATE registrations SET (${COLUMN_LIST}) = (${VALUE_LIST}) FROM json_each(?)
     WHERE registrations.id = value ->> 'id' AND (${COLUMN_LIST}) IS NOT (${VALUE_LIST})`,
    [JSON.stringify(derivedRows)],
  );
}

/** Recomputes the columns of `ids` that are derived from their geometry and child rows. */
export async function rebuildDerivedColumns(
  transaction: Transaction,
  ids: string[],
): Promise<void> {
  await rebuildGeometryColumns(transaction, ids);
  await refreshRegistrationSummaries(transaction, ids);
}

/** Triggers only add differences to these tables, so an error in them is otherwise permanent. */
export async function rebuildRunningSums(transaction: Transaction): Promise<void> {
  // Comparing first is faster: a rebuild holds the queue for over a second at 50,000 registrations.
  if (await transaction.selectFirstRow(INCONSISTENT_TOTALS_SQL)) {
    await transaction.executeScript(REBUILD_SITE_TOTALS_SQL);
  }
  if (await transaction.selectFirstRow(INCONSISTENT_LEVEL_SQL)) {
    await transaction.executeScript(REBUILD_MAP_CELLS_SQL);
  }
}
