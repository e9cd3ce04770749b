import type { Queryable } from './pool.ts';

export interface ProjectListing {
  id: string;
  organizationSlug: string;
  name: string;
  siteCount: number;
  isHidden: boolean;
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

export async function findProjectId(
  database: Queryable,
  organizationId: string,
  name: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM projects WHERE organization_id = $1 AND name = $2',
    [organizationId, name],
  );
  return rows[0]?.id;
}

export async function updateProjectVisibility(
  database: Queryable,
  id: string,
  isHidden: boolean,
): Promise<void> {
  await database.query('UPDATE projects SET is_hidden = $2 WHERE id = $1', [id, isHidden]);
}

export async function updateProjectName(
  database: Queryable,
  id: string,
  name: string,
): Promise<void> {
  await database.query('UPDATE projects SET name = $2 WHERE id = $1', [id, name]);
}

/** Violates a foreign key of `registrations` while a registration refers to the project. */
export async function deleteProjectWithSites(database: Queryable, id: string): Promise<void> {
  await database.query(
    `WITH deleted_sites AS (DELETE FROM sites WHERE project_id = $1)
     DELETE FROM projects WHERE id = $1`,
    [id],
  );
}
