import type { Queryable } from './pool.ts';

export interface StoredRegistration {
  id: string;
  platformId: string;
  organizationId: string;
  authorId: string;
  contentHash: Buffer;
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

/** The `isPrivate` flag of each field value, in the order of the upload. */
export async function selectPrivacyFlags(database: Queryable, id: string): Promise<boolean[]> {
  const { rows } = await database.query<{ isPrivate: boolean }>(
    'SELECT is_private AS "isPrivate" FROM field_values WHERE registration_id = $1 ORDER BY position',
    [id],
  );
  return rows.map((row) => row.isPrivate);
}
