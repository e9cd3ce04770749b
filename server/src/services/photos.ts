import { MS_PER_DAY } from '../../../common/growth.ts';
import type { ServerContext } from '../context.ts';
import {
  deleteUnreferencedPhotos,
  findPhoto,
  insertPhoto,
  selectOrphanedFileIds,
  type Photo,
} from '../db/photos.ts';
import type { Member } from '../db/sessions.ts';
import { ApiError } from '../errors.ts';
import type { PhotoReceipt } from '../schemas/photos.ts';
import { computeSha256 } from './hashing.ts';
import { assertSameUpload } from './idempotency.ts';
import { encodePhoto } from './photoEncoding.ts';
import {
  deletePhotoFiles,
  listOldFileIds,
  preparePhotoDirectory,
  writePhotoFiles,
} from './photoFiles.ts';

/** Writes the files before the row, so a row never names a missing file. */
async function storePhoto(
  { pool, photoDirectory }: ServerContext,
  photo: Omit<Photo, 'fileId'>,
  content: Buffer,
): Promise<Photo> {
  const fileId = await writePhotoFiles(photoDirectory, await encodePhoto(content));
  const storedPhoto = await insertPhoto(pool, { ...photo, fileId });
  // A simultaneous request with the same ID committed first.
  if (storedPhoto.fileId !== fileId) await deletePhotoFiles(photoDirectory, fileId);
  return storedPhoto;
}

export async function uploadPhoto(
  context: ServerContext,
  { organizationId }: Member,
  id: string,
  content: Buffer,
): Promise<PhotoReceipt> {
  const photo = { id, organizationId, contentHash: computeSha256(content) };
  const storedPhoto =
    (await findPhoto(context.pool, id)) ?? (await storePhoto(context, photo, content));
  assertSameUpload(storedPhoto, photo);
  return { remoteKey: id };
}

export async function getPhotoFileId(
  { pool }: ServerContext,
  { organizationId }: Member,
  key: string,
): Promise<string> {
  const photo = await findPhoto(pool, key);
  if (photo?.organizationId !== organizationId) {
    throw new ApiError('not_found', `No photo has the key ${key}.`, 'key');
  }
  return photo.fileId;
}

/**
 * Deletes old unreferenced photos and returns their number. An upload that resumes later gets
 * `photo_not_found` and sends the photo again, which yields the same key.
 */
export async function cleanUpPhotos(
  { pool, photoDirectory }: ServerContext,
  minAgeDays: number,
): Promise<number> {
  const fileIds = await deleteUnreferencedPhotos(pool, minAgeDays);
  for (const fileId of fileIds) await deletePhotoFiles(photoDirectory, fileId);
  return fileIds.length;
}

/** Deletes old files without a row, which a crash during an upload leaves. Returns the photo count. */
export async function cleanUpOrphanedFiles(
  { pool, photoDirectory }: ServerContext,
  minAgeDays: number,
): Promise<number> {
  await preparePhotoDirectory(photoDirectory);
  let deletedCount = 0;
  for await (const fileIds of listOldFileIds(
    photoDirectory,
    Date.now() - minAgeDays * MS_PER_DAY,
  )) {
    for (const fileId of await selectOrphanedFileIds(pool, fileIds)) {
      await deletePhotoFiles(photoDirectory, fileId);
      deletedCount += 1;
    }
  }
  return deletedCount;
}
