import type { SurvivalCounts } from '../../../common/survival.ts';
import type { Position } from '../../../common/types.ts';
import type { FeedPlantLocation, FeedRegistration } from '../schemas/changeFeed.ts';
import { createMeasurementInsertSql } from './measurements.ts';
import type { Queryable, Transaction } from './pool.ts';
import type { StoredRegistration } from './registrationLookup.ts';

/** A validated upload, without the values that the server assigns. */
export type RegistrationContent = Omit<
  FeedRegistration,
  'platformId' | 'authorId' | 'withdrawn' | 'point' | 'plantLocations'
> & { plantLocations: Omit<FeedPlantLocation, 'platformId'>[] };

/** The values derived from the content, which spare reports a scan of the child rows. */
export interface RegistrationSummary extends SurvivalCounts {
  center: Position;
  areaM2: number | null;
  /** The planted species, or the species of the single tree. */
  speciesCounts: RegistrationContent['plantedSpecies'];
  /** The approximate size of the feed item. */
  byteCount: number;
}

const INSERT_REGISTRATION = `
  WITH registration AS (
    INSERT INTO registrations (
      id, platform_id, organization_id, author_id, content_hash, type, on_site, project_id, site_id,
      plant_date, created_at, polygon, longitude, latitude, area_m2, tree_count,
      plant_location_count, remeasured_count, alive_count
    ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)
    ON CONFLICT DO NOTHING
    RETURNING id, organization_id
  ), feed_entry AS (
    INSERT INTO registration_changes (registration_id, organization_id, byte_count)
    SELECT id, organization_id, $20 FROM registration
  ), species_rows AS (
    INSERT INTO planted_species (registration_id, species_id, species_name, tree_count, position)
    SELECT registration.id, item.* FROM registration, ROWS FROM (
      json_to_recordset($21) AS ("speciesId" text, "speciesName" text, "treeCount" integer)
    ) WITH ORDINALITY AS item
  ), tree_rows AS (
    INSERT INTO plant_locations (
      registration_id, id, longitude, latitude, accuracy_m, species_id, species_name, tag, position
    )
    SELECT registration.id, item.* FROM registration, ROWS FROM (
      json_to_recordset($22) AS (
        id uuid, longitude float8, latitude float8, "accuracyM" float8,
        "speciesId" text, "speciesName" text, tag text
      )
    ) WITH ORDINALITY AS item
  ), field_rows AS (
    INSERT INTO field_values (
      registration_id, field_id, key, label, type, value, is_private, position
    )
    SELECT registration.id, item.* FROM registration, ROWS FROM (
      json_to_recordset($23) AS (
        "fieldId" uuid, key text, label text, type text, value text, "isPrivate" boolean
      )
    ) WITH ORDINALITY AS item
  ), ${createMeasurementInsertSql('(SELECT $24::json FROM registration)')}
  SELECT FROM registration`;

/**
 * Inserts the registration and its child rows in one atomic statement. Returns false, having
 * inserted nothing, when the ID or the platform ID is taken; it first waits for a simultaneous
 * insert of the same ID to end.
 */
export async function insertRegistration(
  database: Queryable,
  identity: StoredRegistration,
  content: RegistrationContent,
  summary: RegistrationSummary,
): Promise<boolean> {
  const trees = content.plantLocations.map(
    ({ id, point: [longitude, latitude], accuracyM, speciesId, speciesName, tag }) => ({
      id,
      longitude,
      latitude,
      accuracyM,
      speciesId,
      speciesName,
      tag,
    }),
  );
  const measurements = content.plantLocations.flatMap((tree) =>
    tree.measurements.map((measurement, index) => ({
      plantLocationId: tree.id,
      isInitial: index === 0,
      ...measurement,
    })),
  );
  const { rowCount } = await database.query({
    name: 'insertRegistration',
    text: INSERT_REGISTRATION,
    values: [
      identity.id,
      identity.platformId,
      identity.organizationId,
      identity.authorId,
      identity.contentHash,
      content.type,
      content.onSite,
      content.projectId,
      content.siteId,
      content.plantDate,
      content.createdAt,
      content.polygon && JSON.stringify(content.polygon),
      ...summary.center,
      summary.areaM2,
      summary.plantedCount,
      trees.length,
      summary.remeasuredCount,
      summary.aliveCount,
      summary.byteCount,
      JSON.stringify(summary.speciesCounts),
      JSON.stringify(trees),
      JSON.stringify(content.fieldValues),
      JSON.stringify(measurements),
    ],
  });
  return rowCount === 1;
}

/** Recounts survivors after a remeasurement, as `countSurvivors` in common/ does. */
export async function updateSurvivalCounts(
  transaction: Transaction,
  registrationIds: string[],
): Promise<void> {
  await transaction.query(
    `UPDATE registrations SET (remeasured_count, alive_count) = (
       SELECT count(*), count(*) FILTER (WHERE latest.alive)
       FROM plant_locations, LATERAL (
         SELECT alive FROM measurements
         WHERE plant_location_id = plant_locations.id AND NOT is_initial
         ORDER BY taken_at DESC, id DESC LIMIT 1
       ) AS latest
       WHERE registration_id = registrations.id
     ) WHERE id = ANY ($1)`,
    [registrationIds],
  );
}

/** Returns false when the registration is already in that state. */
export async function updateWithdrawal(
  transaction: Transaction,
  id: string,
  isWithdrawn: boolean,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `UPDATE registrations SET withdrawn_at = CASE WHEN $2 THEN now() END
     WHERE id = $1 AND (withdrawn_at IS NOT NULL) <> $2`,
    [id, isWithdrawn],
  );
  return rowCount === 1;
}
