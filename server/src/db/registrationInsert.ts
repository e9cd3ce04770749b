import type { SurvivalCounts } from '../../../common/survival.ts';
import type { Position } from '../../../common/types.ts';
import type { FeedPlantLocation, FeedRegistration } from '../schemas/changeFeed.ts';
import { createMeasurementInsertSql } from './measurements.ts';
import type { Queryable } from './pool.ts';
import type { StoredRegistration } from './registrationLookup.ts';

/** A validated upload, without the values that the server assigns. */
export type RegistrationContent = Omit<
  FeedRegistration,
  'platformId' | 'authorId' | 'withdrawn' | 'point' | 'plantLocations'
> & { plantLocations: Omit<FeedPlantLocation, 'platformId'>[] };

/** The values derived from the content, so that reports need not scan the child rows. */
export interface RegistrationSummary extends SurvivalCounts {
  center: Position;
  areaM2: number | null;
  /** The planted species, or the species of the single tree. */
  speciesCounts: RegistrationContent['plantedSpecies'];
  /** The approximate size of the feed item. */
  byteCount: number;
  /** The distinct species and photos that the content refers to. */
  speciesIds: string[];
  photoKeys: string[];
}

/** Whether the registration was inserted, and the facts that explain a refusal. */
export interface InsertOutcome {
  isInserted: boolean;
  /** True for a null project, and for one of the organization. */
  isProjectValid: boolean;
  /** True for a null site, and for one of the project. */
  isSiteValid: boolean;
  knownSpeciesIds: string[];
  /** Whether phones already receive every known species in the catalogue feed. */
  areSpeciesInFeed: boolean;
  knownPhotoKeys: string[];
}

// The arrays are read through subqueries, or PostgreSQL would plan again for every array length.
const INSERT_REGISTRATION = `
  WITH known_species AS (
    SELECT id, feed_position FROM species WHERE id = ANY ((SELECT $25::text[])::text[])
  ), checks AS (
    SELECT
      $8::uuid IS NULL OR EXISTS (
        SELECT FROM projects WHERE id = $8 AND organization_id = $3
      ) AS "isProjectValid",
      $9::uuid IS NULL OR EXISTS (
        SELECT FROM sites WHERE id = $9 AND project_id = $8
      ) AS "isSiteValid",
      ARRAY (SELECT id FROM known_species) AS "knownSpeciesIds",
      NOT EXISTS (SELECT FROM known_species WHERE feed_position IS NULL) AS "areSpeciesInFeed",
      ARRAY (
        SELECT id FROM photos WHERE id = ANY ((SELECT $26::uuid[])::uuid[]) AND organization_id = $3
      ) AS "knownPhotoKeys"
  ), registration AS (
    INSERT INTO registrations (
      id, platform_id, organization_id, author_id, content_hash, type, on_site, project_id, site_id,
      plant_date, created_at, polygon, longitude, latitude, area_m2, tree_count,
      plant_location_count, remeasured_count, alive_count
    )
    SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19
    FROM checks
    WHERE "isProjectValid" AND "isSiteValid" AND "areSpeciesInFeed"
      AND cardinality("knownSpeciesIds") = cardinality($25)
      AND cardinality("knownPhotoKeys") = cardinality($26)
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
  SELECT checks.*, EXISTS (SELECT FROM registration) AS "isInserted" FROM checks`;

/**
 * Inserts the registration and its child rows in one atomic statement. It inserts nothing when a
 * check fails or when the ID or the platform ID is taken; it first waits for a simultaneous insert
 * of the same ID to end.
 */
export async function insertRegistration(
  database: Queryable,
  identity: StoredRegistration,
  content: RegistrationContent,
  summary: RegistrationSummary,
): Promise<InsertOutcome> {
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
  const { rows } = await database.query({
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
      summary.speciesIds,
      summary.photoKeys,
    ],
  });
  return rows[0];
}
