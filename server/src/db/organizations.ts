import type { Queryable } from './pool.ts';

export interface Organization {
  id: string;
  slug: string;
  name: string;
}

export interface OrganizationSummary extends Organization {
  userCount: number;
  projectCount: number;
}

/** Returns undefined when the slug is taken. */
export async function insertOrganization(
  database: Queryable,
  slug: string,
  name: string,
): Promise<Organization | undefined> {
  const { rows } = await database.query<Organization>(
    `INSERT INTO organizations (slug, name) VALUES ($1, $2)
     ON CONFLICT (slug) DO NOTHING RETURNING id, slug, name`,
    [slug, name],
  );
  return rows[0];
}

export async function updateOrganizationName(
  database: Queryable,
  id: string,
  name: string,
): Promise<void> {
  await database.query('UPDATE organizations SET name = $2 WHERE id = $1', [id, name]);
}

export async function findOrganization(
  database: Queryable,
  slug: string,
): Promise<Organization | undefined> {
  const { rows } = await database.query<Organization>(
    'SELECT id, slug, name FROM organizations WHERE slug = $1',
    [slug],
  );
  return rows[0];
}

export async function selectOrganizations(database: Queryable): Promise<OrganizationSummary[]> {
  const { rows } = await database.query<OrganizationSummary>(
    `SELECT id, slug, name,
       (SELECT count(*) FROM users WHERE organization_id = organizations.id) AS "userCount",
       (SELECT count(*) FROM projects WHERE organization_id = organizations.id) AS "projectCount"
     FROM organizations ORDER BY slug`,
  );
  return rows;
}
