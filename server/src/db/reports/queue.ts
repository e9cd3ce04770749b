import type { ReportEntry } from '../../reports/types.ts';
import type { Queryable, Transaction } from '../pool.ts';
import { listTotalColumns } from './fragments.ts';

/** Returns null when the queue is empty. */
export async function selectLastQueueId(database: Queryable): Promise<number | null> {
  const { rows } = await database.query<{ id: number | null }>(
    'SELECT max(id) AS id FROM report_queue',
  );
  return rows[0]?.id ?? null;
}

/** Takes the lock on the report tables, then dequeues registration IDs, repeats included. */
export async function dequeueRegistrationIds(
  transaction: Transaction,
  lastQueueId: number,
  limit: number,
): Promise<string[]> {
  await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('report_totals'))`);
  const { rows } = await transaction.query<{ id: string }>(
    `DELETE FROM report_queue
     WHERE id = ANY (ARRAY(SELECT id FROM report_queue WHERE id <= $1 ORDER BY id LIMIT $2))
     RETURNING registration_id AS id`,
    [lastQueueId, limit],
  );
  return rows.map((row) => row.id);
}

/** Adds the contributions of the rows of a CTE named `entries`, multiplied by `sign`. */
function createTotalsUpdate(sign: 1 | -1): string {
  return `
    INSERT INTO report_totals
      (dimension, organization_id, project_id, plant_date, key,
       ${listTotalColumns((column) => column)})
    SELECT dimension, organization_id, project_id,
      CASE dimension WHEN 'allTimeCell' THEN '-infinity' ELSE date_trunc('month', plant_date)::date END,
      key,
      ${listTotalColumns((_, property) => `${sign} * coalesce(sum(${property}), 0)`)}
    FROM entries, jsonb_to_recordset(contributions) AS contribution
      (dimension text, key text, ${listTotalColumns((_, property) => `${property} numeric`)})
    GROUP BY 1, 2, 3, 4, 5
    ON CONFLICT (dimension, organization_id, project_id, plant_date, key) DO UPDATE
    SET ${listTotalColumns((column) => `${column} = report_totals.${column} + excluded.${column}`)}`;
}

export async function deleteReportEntries(
  transaction: Transaction,
  registrationIds: string[],
): Promise<void> {
  await transaction.query(
    `WITH entries AS (DELETE FROM report_entries WHERE registration_id = ANY ($1) RETURNING *)
     ${createTotalsUpdate(-1)}`,
    [registrationIds],
  );
}

export async function insertReportEntries(
  transaction: Transaction,
  entries: ReportEntry[],
): Promise<void> {
  const rows = entries.map(({ bounds, latestPhoto, ...entry }) => ({
    registration_id: entry.registrationId,
    organization_id: entry.organizationId,
    project_id: entry.projectId,
    plant_date: entry.plantDate,
    tree_count: entry.treeCount,
    bounds: [bounds.west, bounds.south, bounds.east, bounds.north].join(),
    latest_photo_id: latestPhoto?.photoId,
    latest_photo_date: latestPhoto?.visitDate,
    contributions: entry.contributions,
  }));
  await transaction.query(
    `WITH entries AS (
       INSERT INTO report_entries
       SELECT * FROM jsonb_populate_recordset(NULL::report_entries, $1) RETURNING *
     ) ${createTotalsUpdate(1)}`,
    [JSON.stringify(rows)],
  );
}
