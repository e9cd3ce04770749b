import { DAYS_PER_YEAR, MIN_GROWTH_INTERVAL_DAYS } from '@common/growth.ts';
import { DIAMETER_RANGE_CM, HEIGHT_RANGE_M } from '@common/limits.ts';

import type { ProgressGroup } from '@/domain/monitoring/progressReport';

import type { Reader } from '../database';

/** The position of a registration in the index `registrations_by_creation`. */
export interface CreationKey {
  createdAt: string;
  id: string;
}

/** The columns of `ProgressTotals`, over rows that each describe a registration or one of its species. */
const TOTALS_COLUMNS = `
  count(*) AS registrationCount, total(planted) AS plantedCount, total(area_m2) AS areaM2,
  total(iif(remeasured > 0, max(planted, remeasured), 0)) AS coveredTreeCount,
  total(remeasured) AS remeasuredCount, total(alive) AS aliveCount,
  -- Division by 0 gives NULL, which total() skips, so unvisited rows add no weight.
  total(1.0 * max(planted, remeasured) * alive / remeasured) AS weightedAliveSum,
  total(1.0 * max(planted, remeasured) * max(planted, remeasured) / remeasured) AS squaredWeightSum,
  total(height_rate) AS heightRateSum, total(diameter_rate) AS diameterRateSum,
  total(growth_count) AS growthTreeCount`;

/** A damaged size would otherwise dominate the mean growth of every tree. */
function buildSizeCondition(alias: 'initial' | 'latest'): string {
  return `${alias}.height_m BETWEEN ${HEIGHT_RANGE_M.min} AND ${HEIGHT_RANGE_M.max}
    AND ${alias}.diameter_cm BETWEEN ${DIAMETER_RANGE_CM.min} AND ${DIAMETER_RANGE_CM.max}`;
}

// A damaged `tree_count` or `alive` is normalized, so that a survival rate stays between 0 and 1.
const GROUPS_SQL = `
  WITH chunk AS MATERIALIZED (
    -- A project or site that has left the phone counts as none.
    SELECT registration.id, type, area_m2, projects.id AS project_id, sites.id AS site_id
    FROM visible_registrations AS registration
    LEFT JOIN projects ON projects.id = registration.project_id
    LEFT JOIN sites ON sites.id = registration.site_id
    WHERE (created_at, registration.id) > (?, ?) AND (created_at, registration.id) <= (?, ?)
      AND status != 'draft'
  ),
  items AS (
    SELECT chunk.*, species_id, species_name, max(tree_count, 0) AS planted, NULL AS alive,
      NULL AS height_rate, NULL AS diameter_rate
    FROM chunk CROSS JOIN planted_species ON registration_id = chunk.id
    WHERE type = 'multiple'
    UNION ALL
    SELECT chunk.*, species_id, species_name, type = 'single', latest.alive != 0,
      (latest.height_m - initial.height_m) * ${DAYS_PER_YEAR}
        / (julianday(latest.taken_at) - julianday(initial.taken_at)),
      (latest.diameter_cm - initial.diameter_cm) * ${DAYS_PER_YEAR}
        / (julianday(latest.taken_at) - julianday(initial.taken_at))
    FROM chunk CROSS JOIN plant_locations AS tree ON tree.registration_id = chunk.id
    LEFT JOIN measurements AS latest ON latest.id = (
      SELECT id FROM visible_measurements
      WHERE plant_location_id = tree.id AND status != 'initial'
      ORDER BY taken_at DESC, id DESC LIMIT 1
    )
    LEFT JOIN measurements AS initial ON latest.alive
      AND initial.plant_location_id = tree.id AND initial.status = 'initial'
      AND ${buildSizeCondition('initial')} AND ${buildSizeCondition('latest')}
      AND julianday(latest.taken_at) - julianday(initial.taken_at) >= ${MIN_GROWTH_INTERVAL_DAYS}
  ),
  by_species AS MATERIALIZED (
    SELECT items.id, project_id, site_id, area_m2, min(species_name) AS species_name,
      coalesce(accepted_id, species_id, 'typed:' || lower(species_name), '') AS species_key,
      sum(planted) AS planted, count(alive) AS remeasured, total(alive) AS alive,
      total(height_rate) AS height_rate, total(diameter_rate) AS diameter_rate,
      count(height_rate) AS growth_count
    FROM items LEFT JOIN species ON species.id = species_id
    GROUP BY items.id, species_key
  ),
  by_registration AS (
    SELECT project_id, site_id, area_m2, sum(planted) AS planted, sum(remeasured) AS remeasured,
      sum(alive) AS alive, sum(height_rate) AS height_rate, sum(diameter_rate) AS diameter_rate,
      sum(growth_count) AS growth_count
    FROM by_species GROUP BY id
  )
  SELECT project_id AS projectId, site_id AS siteId, NULL AS speciesKey, NULL AS scientificName,
    NULL AS typedName, ${TOTALS_COLUMNS}
  FROM by_registration GROUP BY project_id, site_id
  UNION ALL
  SELECT project_id, site_id, species_key,
    (SELECT scientific_name FROM species WHERE id = species_key), min(species_name),
    ${TOTALS_COLUMNS}
  FROM by_species WHERE planted > 0 GROUP BY project_id, site_id, species_key`;

/** The key of the last of the next `chunkSize` rows. Null when none follows `after`. */
export function readChunkEnd(
  reader: Reader,
  after: CreationKey,
  chunkSize: number,
): Promise<CreationKey | null> {
  return reader.selectFirstRow<CreationKey>(
    `SELECT created_at AS createdAt, id FROM (
       SELECT created_at, id FROM registrations WHERE (created_at, id) > (?, ?)
       ORDER BY created_at, id LIMIT ?
     ) ORDER BY created_at DESC, id DESC LIMIT 1`,
    [after.createdAt, after.id, chunkSize],
  );
}

/** Counts the rows that `readChunkEnd` pages through: drafts and hidden records too. */
export async function countRegistrationRows(reader: Reader): Promise<number> {
  const row = await reader.selectFirstRow<{ rowCount: number }>(
    'SELECT count(*) AS rowCount FROM registrations',
  );
  return row?.rowCount ?? 0;
}

/** Aggregates the saved, visible registrations after `after`, up to and including `end`. */
export function readProgressGroups(
  reader: Reader,
  after: CreationKey,
  end: CreationKey,
): Promise<ProgressGroup[]> {
  return reader.selectRows<ProgressGroup>(GROUPS_SQL, [
    after.createdAt,
    after.id,
    end.createdAt,
    end.id,
  ]);
}
