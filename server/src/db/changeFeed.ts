import { runTransaction, type Pool, type Queryable, type Transaction } from './pool.ts';

export interface Change {
  registrationId: string;
  position: number;
}

/** Moves registrations to the end of the feed. The map holds the bytes that each item gains. */
export async function recordChanges(
  transaction: Transaction,
  addedByteCounts: Map<string, number>,
): Promise<void> {
  await transaction.query(
    `UPDATE registration_changes
     SET position = NULL, changed_at = clock_timestamp(), byte_count = byte_count + added_count
     FROM unnest($1::uuid[], $2::integer[]) AS change (id, added_count)
     WHERE registration_id = change.id`,
    [[...addedByteCounts.keys()], [...addedByteCounts.values()]],
  );
}

/**
 * Numbers the organization's committed changes. Readers do this one at a time, so positions become
 * visible in ascending order while writers never wait for each other.
 *
 * Positions start no lower than the clock in microseconds. After a restore of an older backup,
 * new changes therefore still sort after the cursors that phones hold.
 */
export async function assignFeedPositions(pool: Pool, organizationId: string): Promise<void> {
  const { rowCount: pendingCount } = await pool.query(
    'SELECT FROM registration_changes WHERE organization_id = $1 AND position IS NULL LIMIT 1',
    [organizationId],
  );
  if (pendingCount === 0) return;

  await runTransaction(pool, async (transaction) => {
    const { rows } = await transaction.query<{ basePosition: number }>(
      `SELECT greatest(feed_position, (extract(epoch FROM now()) * 1e6)::bigint) AS "basePosition"
       FROM organizations WHERE id = $1 FOR NO KEY UPDATE`,
      [organizationId],
    );
    await transaction.query(
      `WITH pending AS (
         SELECT registration_id, changed_at FROM registration_changes
         WHERE organization_id = $1 AND position IS NULL FOR NO KEY UPDATE SKIP LOCKED
       ), numbered AS (
         UPDATE registration_changes SET position = $2 + ordered.number
         FROM (
           SELECT registration_id, row_number() OVER (ORDER BY changed_at) AS number FROM pending
         ) AS ordered
         WHERE registration_changes.registration_id = ordered.registration_id
       )
       UPDATE organizations SET feed_position = $2 + (SELECT count(*) FROM pending) WHERE id = $1`,
      [organizationId, rows[0]?.basePosition],
    );
  });
}

/** The changes after `afterPosition`, up to and including the one that reaches either limit. */
export async function selectChanges(
  database: Queryable,
  organizationId: string,
  afterPosition: number,
  limits: { itemCount: number; byteCount: number },
): Promise<Change[]> {
  const { rows } = await database.query<Change>(
    `SELECT registration_id AS "registrationId", position FROM (
       SELECT registration_id, position,
         sum(byte_count) OVER (ORDER BY position) - byte_count AS preceding_byte_count
       FROM registration_changes WHERE organization_id = $1 AND position > $2
       ORDER BY position LIMIT $3
     ) AS candidates WHERE preceding_byte_count < $4 ORDER BY position`,
    [organizationId, afterPosition, limits.itemCount, limits.byteCount],
  );
  return rows;
}

export async function countChanges(
  database: Queryable,
  organizationId: string,
  afterPosition: number,
): Promise<number> {
  const { rows } = await database.query<{ count: number }>(
    'SELECT count(*) FROM registration_changes WHERE organization_id = $1 AND position > $2',
    [organizationId, afterPosition],
  );
  return rows[0]?.count ?? 0;
}
