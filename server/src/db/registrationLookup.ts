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
