import type { ExportFieldValue } from '../../../../common/export/types.ts';
import type { CalendarDate, Ring } from '../../../../common/types.ts';
import type { Audience, ReportPhoto, ReportScope } from '../../reports/types.ts';
import type { Queryable } from '../pool.ts';
import { listScopeValues, SCOPE_CONDITION } from './fragments.ts';

export interface EntryCursor {
  id: string;
  plantDate: CalendarDate;
}

export interface RecentRegistration {
  platformId: string;
  plantDate: CalendarDate;
  treeCount: number;
  areaM2: number | null;
  polygon: Ring | null;
  siteName: string | null;
  /** The first planted species. */
  speciesName: string;
}

const ENTRY_SOURCES = { public: 'public_report_entries', members: 'report_entries' };

/** One page of registrations by plant date, starting after `cursor`. */
export async function selectEntryPage(
  database: Queryable,
  scope: ReportScope,
  audience: Audience,
  { cursor, limit }: { cursor: EntryCursor | undefined; limit: number },
): Promise<EntryCursor[]> {
  const { rows } = await database.query<EntryCursor>(
    `SELECT registration_id AS id, plant_date AS "plantDate" FROM ${ENTRY_SOURCES[audience]}
     WHERE ${SCOPE_CONDITION}
       AND ($5::date IS NULL OR (plant_date, registration_id) > ($5, $6::uuid))
     ORDER BY plant_date, registration_id LIMIT $7`,
    [...listScopeValues(scope), cursor?.plantDate, cursor?.id, limit],
  );
  return rows;
}

export async function selectFieldKeys(
  database: Queryable,
  scope: ReportScope,
  audience: Audience,
): Promise<Pick<ExportFieldValue, 'key' | 'isPrivate'>[]> {
  const { rows } = await database.query<{ key: string; isPrivate: boolean }>(
    `SELECT DISTINCT key, is_private AS "isPrivate"
     FROM ${ENTRY_SOURCES[audience]} JOIN field_values USING (registration_id)
     WHERE ${SCOPE_CONDITION} AND (NOT is_private OR $5)`,
    [...listScopeValues(scope), audience === 'members'],
  );
  return rows;
}

export async function selectRecentRegistrations(
  database: Queryable,
  scope: ReportScope,
  limit: number,
  offset: number,
): Promise<RecentRegistration[]> {
  const { rows } = await database.query<RecentRegistration>(
    `SELECT platform_id AS "platformId", plant_date AS "plantDate", area_m2 AS "areaM2", polygon,
       registrations.tree_count AS "treeCount", sites.name AS "siteName",
       (SELECT coalesce(scientific_name, species_name)
        FROM planted_species LEFT JOIN species ON species.id = species_id
        WHERE registration_id = registrations.id ORDER BY position LIMIT 1) AS "speciesName"
     FROM registrations LEFT JOIN sites ON sites.id = site_id
     WHERE registrations.id = ANY (ARRAY(
       SELECT registration_id FROM public_report_entries WHERE ${SCOPE_CONDITION}
       ORDER BY plant_date DESC, registration_id DESC LIMIT $5 OFFSET $6))
     ORDER BY plant_date DESC, registrations.id DESC`,
    [...listScopeValues(scope), limit, offset],
  );
  return rows;
}

/** The latest photo of each of the most recently photographed registrations. */
export async function selectRecentPhotos(
  database: Queryable,
  scope: ReportScope,
  limit: number,
): Promise<(ReportPhoto & { platformId: string })[]> {
  const { rows } = await database.query<ReportPhoto & { platformId: string }>(
    `SELECT latest_photo_id AS "photoId", latest_photo_date AS "visitDate",
       (SELECT platform_id FROM registrations WHERE id = registration_id) AS "platformId"
     FROM public_report_entries WHERE latest_photo_id IS NOT NULL AND ${SCOPE_CONDITION}
     ORDER BY latest_photo_date DESC LIMIT $5`,
    [...listScopeValues(scope), limit],
  );
  return rows;
}

/** Maps each organization or project that has a public photo to its most recent one. */
export async function selectCoverPhotoIds(
  database: Queryable,
  subject: 'organization' | 'project',
  ids: string[],
): Promise<Map<string, string>> {
  const { rows } = await database.query<{ id: string; photoId: string }>(
    `SELECT id, latest_photo_id AS "photoId" FROM unnest($1::uuid[]) AS id, LATERAL (
       SELECT latest_photo_id FROM public_report_entries
       WHERE ${subject}_id = id AND latest_photo_id IS NOT NULL
       ORDER BY latest_photo_date DESC LIMIT 1
     ) AS latest`,
    [ids],
  );
  return new Map(rows.map((row) => [row.id, row.photoId]));
}
