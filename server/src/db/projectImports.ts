import type { Boundary } from '../../../common/types.ts';
import type { Queryable, Transaction } from './pool.ts';

export interface ProjectListing {
  id: string;
  organizationSlug: string;
  name: string;
  siteCount: number;
  isHidden: boolean;
}

/** Returns the project's ID. A null `boundary` keeps the stored one. */
export async function upsertProject(
  transaction: Transaction,
  organizationId: string,
  name: string,
  boundary: Boundary | null,
): Promise<string> {
  const { rows } = await transaction.query<{ id: string }>(
    `INSERT INTO projects (organization_id, name, boundary) VALUES ($1, $2, $3)
     ON CONFLICT (organization_id, name)
     DO UPDATE SET boundary = coalesce(excluded.boundary, projects.boundary)
     RETURNING id`,
    [organizationId, name, boundary],
  );
  return rows[0]!.id;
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
  sites: { name: string; boundary: Boundary }[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO sites (project_id, name, boundary)
     SELECT $1, name, boundary FROM json_to_recordset($2) AS site (name text, boundary json)
     ON CONFLICT (project_id, name) DO UPDATE SET boundary = excluded.boundary`,
    [projectId, JSON.stringify(sites)],
  );
}

/** A null `organizationId` selects the projects of every organization. */
export async function selectProjectListings(
  database: Queryable,
  organizationId: string | null,
): Promise<ProjectListing[]> {
  const { rows } = await database.query<ProjectListing>(
    `SELECT projects.id, slug AS "organizationSlug", projects.name, is_hidden AS "isHidden",
       (SELECT count(*) FROM sites WHERE project_id = projects.id) AS "siteCount"
     FROM projects JOIN organizations ON organizations.id = organization_id
     WHERE $1::uuid IS NULL OR organization_id = $1
     ORDER BY slug, projects.name`,
    [organizationId],
  );
  return rows;
}

/** Returns false when the organization has no project of that name. */
export async function updateProjectVisibility(
  database: Queryable,
  organizationId: string,
  name: string,
  isHidden: boolean,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'UPDATE projects SET is_hidden = $3 WHERE organization_id = $1 AND name = $2',
    [organizationId, name, isHidden],
  );
  return rowCount === 1;
}
