import type { Queryable } from './pool.ts';

export interface StoredRegistration {
  id: string;
  platformId: string;
  organizationId: string;
  authorId: string;
  contentHash: Buffer;
}

export interface UploadReferences {
  projectId: string | null;
  siteId: string | null;
  speciesIds: string[];
  photoKeys: string[];
}

export interface UploadInspection {
  isIdTaken: boolean;
  hasProject: boolean;
  hasSite: boolean;
  knownSpeciesIds: string[];
  hasSpeciesOutsideFeed: boolean;
  knownPhotoKeys: string[];
}

const SELECT_REGISTRATIONS = `
  SELECT id, platform_id AS "platformId", organization_id AS "organizationId",
    author_id AS "authorId", content_hash AS "contentHash"
  FROM registrations`;

export async function findRegistration(
  database: Queryable,
  id: string,
): Promise<StoredRegistration | undefined> {
  const { rows } = await database.query<StoredRegistration>(
    `${SELECT_REGISTRATIONS} WHERE id = $1`,
    [id],
  );
  return rows[0];
}

export async function findRegistrationByPlatformId(
  database: Queryable,
  platformId: string,
): Promise<StoredRegistration | undefined> {
  const { rows } = await database.query<StoredRegistration>(
    `${SELECT_REGISTRATIONS} WHERE platform_id = $1`,
    [platformId],
  );
  return rows[0];
}

/** Tells in one round trip whether an upload's ID is taken and which of its references exist. */
export async function inspectUpload(
  database: Queryable,
  { id, organizationId }: StoredRegistration,
  { projectId, siteId, speciesIds, photoKeys }: UploadReferences,
): Promise<UploadInspection> {
  // With a plain array parameter, PostgreSQL would plan the statement again for every length.
  const { rows } = await database.query({
    name: 'inspectUpload',
    text: `
      WITH known_species AS (
        SELECT id, feed_position FROM species WHERE id = ANY ((SELECT $5::text[])::text[])
      )
      SELECT EXISTS (SELECT FROM registrations WHERE id = $1) AS "isIdTaken",
        EXISTS (SELECT FROM projects WHERE id = $3 AND organization_id = $2) AS "hasProject",
        EXISTS (SELECT FROM sites WHERE id = $4 AND project_id = $3) AS "hasSite",
        ARRAY (SELECT id FROM known_species) AS "knownSpeciesIds",
        EXISTS (SELECT FROM known_species WHERE feed_position IS NULL) AS "hasSpeciesOutsideFeed",
        ARRAY (
          SELECT id FROM photos WHERE id = ANY ((SELECT $6::uuid[])::uuid[]) AND organization_id = $2
        ) AS "knownPhotoKeys"`,
    values: [id, organizationId, projectId, siteId, speciesIds, photoKeys],
  });
  return rows[0];
}
