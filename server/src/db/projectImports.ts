import type { Boundary } from '../../../common/types.ts';
import type { Queryable, Transaction } from './pool.ts';

export interface StoredBoundary {
  boundary: Boundary;
  simplifiedBoundary: Boundary | null;
}

/** An undefined `outline` keeps the stored boundary. */
export async function upsertProject(
  transaction: Transaction,
  organizationId: string,
  name: string,
  outline: StoredBoundary | undefined,
): Promise<{ id: string; isHidden: boolean }> {
  const { rows } = await transaction.query<{ id: string; isHidden: boolean }>(
    `INSERT INTO projects (organization_id, name, boundary, simplified_boundary)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (organization_id, name) DO UPDATE
     SET boundary = coalesce($3, projects.boundary),
       simplified_boundary = CASE WHEN $3 IS NULL THEN projects.simplified_boundary ELSE $4 END
     RETURNING id, is_hidden AS "isHidden"`,
    [organizationId, name, outline?.boundary, outline?.simplifiedBoundary],
  );
  return rows[0]!;
}

export async function selectSiteNames(database: Queryable, projectId: string): Promise<string[]> {
  const { rows } = await database.query<{ name: string }>(
    'SELECT name FROM sites WHERE project_id = $1 ORDER BY name',
    [projectId],
  );
  return rows.map((row) => row.name);
}

export async function upsertSites(
  transaction: Transaction,
  projectId: string,
  sites: (StoredBoundary & { name: string })[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO sites (project_id, name, boundary, simplified_boundary)
     SELECT $1, site.*
     FROM json_to_recordset($2) AS site (name text, boundary json, "simplifiedBoundary" json)
     ON CONFLICT (project_id, name) DO UPDATE
     SET boundary = excluded.boundary, simplified_boundary = excluded.simplified_boundary`,
    [projectId, JSON.stringify(sites)],
  );
}

/** Deletes the project's sites without a registration, except `keptNames`. Returns their names. */
export async function deleteUnusedSites(
  transaction: Transaction,
  projectId: string,
  keptNames: string[],
): Promise<string[]> {
  const { rows } = await transaction.query<{ name: string }>(
    `DELETE FROM sites WHERE project_id = $1 AND name <> ALL ($2)
       AND NOT EXISTS (SELECT FROM registrations WHERE project_id = $1 AND site_id = sites.id)
     RETURNING name`,
    [projectId, keptNames],
  );
  return rows.map((row) => row.name);
}
