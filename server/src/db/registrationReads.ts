import type { FeedRegistration } from '../schemas/changeFeed.ts';
import { formatInstantSql, MEASUREMENT_COLUMNS } from './measurements.ts';
import type { Queryable } from './pool.ts';

/** The SQL for a JSON array of the rows of `query`, in their order. */
function selectJsonArray(query: string): string {
  return `array_to_json(ARRAY (SELECT item FROM (${query}) AS item))`;
}

const MEASUREMENTS = selectJsonArray(`
  SELECT ${MEASUREMENT_COLUMNS} FROM measurements WHERE plant_location_id = plant_locations.id
  ORDER BY is_initial DESC, taken_at, id`);

const PLANT_LOCATIONS = selectJsonArray(`
  SELECT id, platform_id || '-' || position AS "platformId", ARRAY[longitude, latitude] AS point,
    accuracy_m AS "accuracyM", species_id AS "speciesId", species_name AS "speciesName", tag,
    ${MEASUREMENTS} AS measurements
  FROM plant_locations WHERE registration_id = registrations.id ORDER BY position`);

const PLANTED_SPECIES = selectJsonArray(`
  SELECT species_id AS "speciesId", species_name AS "speciesName", tree_count AS "treeCount"
  FROM planted_species
  WHERE registration_id = registrations.id AND registrations.type = 'multiple' ORDER BY position`);

const FIELD_VALUES = selectJsonArray(`
  SELECT field_id AS "fieldId", key, label, type, value, is_private AS "isPrivate"
  FROM field_values WHERE registration_id = registrations.id ORDER BY position`);

/**
 * Loads whole registrations in the order of `ids`, private field values included, and leaves out
 * the withdrawn ones. The caller is responsible for access control.
 */
export async function selectRegistrations(
  database: Queryable,
  ids: string[],
): Promise<FeedRegistration[]> {
  const { rows } = await database.query<FeedRegistration>(
    `SELECT id, false AS withdrawn, platform_id AS "platformId", author_id AS "authorId", type,
       on_site AS "onSite", project_id AS "projectId", site_id AS "siteId",
       CASE WHEN type = 'single' THEN json_build_array(longitude, latitude) END AS point, polygon,
       plant_date AS "plantDate", ${formatInstantSql('created_at')} AS "createdAt",
       ${PLANTED_SPECIES} AS "plantedSpecies", ${PLANT_LOCATIONS} AS "plantLocations",
       ${FIELD_VALUES} AS "fieldValues"
     FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, request_index)
     JOIN registrations USING (id)
     WHERE withdrawn_at IS NULL ORDER BY request_index`,
    [ids],
  );
  return rows;
}
