import type { FeedMeasurement } from '../schemas/changeFeed.ts';
import type { Queryable, Transaction } from './pool.ts';

export interface TreeMeasurement extends FeedMeasurement {
  plantLocationId: string;
}

export interface TreeOwner {
  registrationId: string;
  isWithdrawn: boolean;
}

/** The SQL that formats a timestamptz column as `Date.toISOString` does. */
export function formatInstantSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The select list that makes a FeedMeasurement of a `measurements` row. */
export const MEASUREMENT_COLUMNS = `
  measurements.id, ${formatInstantSql('taken_at')} AS "takenAt", visit_date AS "visitDate", alive,
  height_m AS "heightM", diameter_cm AS "diameterCm", death_cause AS "deathCause",
  ARRAY (
    SELECT photo_id FROM measurement_photos WHERE measurement_id = measurements.id
    ORDER BY measurement_photos.position
  ) AS "photoKeys"`;

export async function selectMeasurements(
  database: Queryable,
  ids: string[],
): Promise<TreeMeasurement[]> {
  const { rows } = await database.query<TreeMeasurement>(
    `SELECT ${MEASUREMENT_COLUMNS}, plant_location_id AS "plantLocationId"
     FROM measurements WHERE id = ANY ($1)`,
    [ids],
  );
  return rows;
}

/**
 * The common table expressions that insert a JSON array of measurements and their photos.
 * Inserting in ID order keeps two transactions with overlapping IDs from deadlocking.
 */
export function createMeasurementInsertSql(jsonExpression: string, conflictClause = ''): string {
  return `
    measurement_item AS (
      SELECT * FROM json_to_recordset(${jsonExpression}) AS item (
        id uuid, "plantLocationId" uuid, "isInitial" boolean, "takenAt" timestamptz,
        "visitDate" date, alive boolean, "heightM" numeric, "diameterCm" numeric,
        "deathCause" text, "photoKeys" uuid[]
      )
    ), measurement_rows AS (
      INSERT INTO measurements (
        id, plant_location_id, is_initial, taken_at, visit_date, alive,
        height_m, diameter_cm, death_cause
      )
      SELECT id, "plantLocationId", "isInitial", "takenAt", "visitDate", alive,
        "heightM", "diameterCm", "deathCause"
      FROM measurement_item ORDER BY id
      ${conflictClause}
      RETURNING id
    ), photo_rows AS (
      INSERT INTO measurement_photos (measurement_id, photo_id, position)
      SELECT id, photo.* FROM measurement_rows JOIN measurement_item USING (id),
        unnest("photoKeys") WITH ORDINALITY AS photo
    )`;
}

/** Inserts the remeasurements whose IDs are free, and returns those IDs. */
export async function insertRemeasurements(
  transaction: Transaction,
  measurements: TreeMeasurement[],
): Promise<Set<string>> {
  const { rows } = await transaction.query<{ id: string }>(
    `WITH ${createMeasurementInsertSql('$1', 'ON CONFLICT (id) DO NOTHING')}
     SELECT id FROM measurement_rows`,
    [JSON.stringify(measurements.map((measurement) => ({ ...measurement, isInitial: false })))],
  );
  return new Set(rows.map((row) => row.id));
}

/**
 * Maps each of the organization's trees to its registration. It locks those registrations in ID
 * order, so that simultaneous batches run one after the other without a deadlock.
 */
export async function lockTreeOwners(
  transaction: Transaction,
  organizationId: string,
  plantLocationIds: string[],
): Promise<Map<string, TreeOwner>> {
  const { rows } = await transaction.query<TreeOwner & { id: string }>(
    `SELECT plant_locations.id, registration_id AS "registrationId",
       withdrawn_at IS NOT NULL AS "isWithdrawn"
     FROM plant_locations JOIN registrations ON registrations.id = registration_id
     WHERE plant_locations.id = ANY ($1) AND organization_id = $2
     ORDER BY registration_id FOR NO KEY UPDATE OF registrations`,
    [plantLocationIds, organizationId],
  );
  return new Map(rows.map((row) => [row.id, row]));
}
