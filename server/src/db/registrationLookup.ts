import type { Queryable } from './pool.ts';

export interface StoredRegistration {
  id: string;
  platformId: string;
  organizationId: string;
  authorId: string;
  contentHash: Buffer;
}

export interface KnownReferences {
  hasProject: boolean;
  hasSite: boolean;
  speciesIds: string[];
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
  upload: {
    id: string;
    organizationId: string;
    projectId: string | null;
    siteId: string | null;
    speciesIds: string[];
  },
): Promise<KnownReferences & { isIdTaken: boolean }> {
  const { rows } = await database.query({
    name: 'inspectUpload',
    text: `
      SELECT EXISTS (SELECT FROM registrations WHERE id = $1) AS "isIdTaken",
        EXISTS (SELECT FROM projects WHERE id = $3 AND organization_id = $2) AS "hasProject",
        EXISTS (SELECT FROM sites WHERE id = $4 AND project_id = $3) AS "hasSite",
        ARRAY (SELECT id FROM species WHERE id = ANY ($5)) AS "speciesIds"`,
    values: [upload.id, upload.organizationId, upload.projectId, upload.siteId, upload.speciesIds],
  });
  return rows[0];
}
