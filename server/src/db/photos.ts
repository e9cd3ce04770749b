import type { Queryable, Transaction } from './pool.ts';

export interface Photo {
  id: string;
  organizationId: string;
  contentHash: Buffer;
  fileId: string;
}

const PHOTO_COLUMNS = `
  id, organization_id AS "organizationId", content_hash AS "contentHash", file_id AS "fileId"`;

export async function findPhoto(database: Queryable, id: string): Promise<Photo | undefined> {
  const { rows } = await database.query<Photo>(
    `SELECT ${PHOTO_COLUMNS} FROM photos WHERE id = $1`,
    [id],
  );
  return rows[0];
}

/** Returns the stored row, which is an earlier one when the ID is taken. */
export async function insertPhoto(database: Queryable, photo: Photo): Promise<Photo> {
  // DO NOTHING would return no row on a conflict.
  const { rows } = await database.query<Photo>(
    `INSERT INTO photos (id, organization_id, content_hash, file_id) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO UPDATE SET file_id = photos.file_id RETURNING ${PHOTO_COLUMNS}`,
    [photo.id, photo.organizationId, photo.contentHash, photo.fileId],
  );
  return rows[0] ?? photo;
}

/** Returns the IDs that the organization owns, and keeps the cleanup from deleting them. */
export async function lockPhotos(
  transaction: Transaction,
  organizationId: string,
  ids: string[],
): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const { rows } = await transaction.query<{ id: string }>(
    'SELECT id FROM photos WHERE id = ANY ($1) AND organization_id = $2 FOR KEY SHARE',
    [ids, organizationId],
  );
  return new Set(rows.map((row) => row.id));
}

/** Deletes the old photos that no measurement refers to, and returns their file IDs. */
export async function deleteUnreferencedPhotos(
  database: Queryable,
  minAgeDays: number,
): Promise<string[]> {
  const { rows } = await database.query<{ fileId: string }>(
    `DELETE FROM photos WHERE id IN (
       SELECT id FROM photos
       WHERE created_at < now() - make_interval(days => $1)
         AND NOT EXISTS (SELECT FROM measurement_photos WHERE photo_id = photos.id)
       FOR UPDATE SKIP LOCKED
     ) RETURNING file_id AS "fileId"`,
    [minAgeDays],
  );
  return rows.map((row) => row.fileId);
}

/** Returns those of `fileIds` that no photo names. */
export async function selectOrphanedFileIds(
  database: Queryable,
  fileIds: string[],
): Promise<string[]> {
  const { rows } = await database.query<{ fileId: string }>(
    `SELECT unnest($1::uuid[]) AS "fileId"
     EXCEPT SELECT file_id FROM photos WHERE file_id = ANY ($1)`,
    [fileIds],
  );
  return rows.map((row) => row.fileId);
}
