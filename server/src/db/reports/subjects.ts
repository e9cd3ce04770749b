import type { Organization } from '../organizations.ts';
import type { Queryable } from '../pool.ts';

export interface NamedRow {
  id: string;
  name: string;
}

export interface PublicProject extends NamedRow {
  organization: Organization;
}

export interface PublicRegistration {
  id: string;
  organization: Organization;
}

const ORGANIZATION_JSON = `(
  SELECT json_build_object('id', id, 'slug', slug, 'name', name)
  FROM organizations WHERE organizations.id = organization_id)`;

export async function findPublicProject(
  database: Queryable,
  projectId: string,
): Promise<PublicProject | undefined> {
  const { rows } = await database.query<PublicProject>(
    `SELECT id, name, ${ORGANIZATION_JSON} AS organization FROM public_projects WHERE id = $1`,
    [projectId],
  );
  return rows[0];
}

export async function findPublicRegistration(
  database: Queryable,
  platformId: string,
): Promise<PublicRegistration | undefined> {
  const { rows } = await database.query<PublicRegistration>(
    `SELECT id, ${ORGANIZATION_JSON} AS organization FROM public_registrations
     WHERE platform_id = $1`,
    [platformId],
  );
  return rows[0];
}

export async function selectPublicProjects(
  database: Queryable,
  organizationId: string,
): Promise<NamedRow[]> {
  const { rows } = await database.query<NamedRow>(
    'SELECT id, name FROM public_projects WHERE organization_id = $1 ORDER BY name',
    [organizationId],
  );
  return rows;
}

export async function selectSites(database: Queryable, projectId: string): Promise<NamedRow[]> {
  const { rows } = await database.query<NamedRow>(
    'SELECT id, name FROM sites WHERE project_id = $1 ORDER BY name',
    [projectId],
  );
  return rows;
}

/** Returns the file ID of a photo only while a public registration refers to it. */
export async function findPublicPhotoFileId(
  database: Queryable,
  photoId: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ file_id: string }>(
    `SELECT file_id FROM photos
     JOIN measurement_photos ON photo_id = photos.id
     JOIN measurements ON measurements.id = measurement_id
     JOIN plant_locations ON plant_locations.id = plant_location_id
     JOIN public_registrations ON public_registrations.id = registration_id
     WHERE photos.id = $1 LIMIT 1`,
    [photoId],
  );
  return rows[0]?.file_id;
}
