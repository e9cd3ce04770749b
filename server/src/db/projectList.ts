import type { ProjectList } from '../schemas/projects.ts';
import type { Queryable } from './pool.ts';

export async function selectProjectList(
  database: Queryable,
  organizationId: string,
): Promise<ProjectList> {
  const projects = await database.query<ProjectList['projects'][number]>(
    `SELECT id, organization_id AS "ownerId", name, boundary
     FROM projects WHERE organization_id = $1 ORDER BY name`,
    [organizationId],
  );
  const sites = await database.query<ProjectList['sites'][number]>(
    `SELECT id, project_id AS "projectId", name, boundary
     FROM sites WHERE project_id = ANY ($1) ORDER BY name`,
    [projects.rows.map((project) => project.id)],
  );
  return { projects: projects.rows, sites: sites.rows };
}
