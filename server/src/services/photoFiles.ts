import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getErrorCode, OperatorError } from '../errors.ts';
import type { PhotoSize } from '../schemas/photos.ts';
import type { EncodedPhoto } from './photoEncoding.ts';

const PHOTO_SIZES: PhotoSize[] = ['full', 'thumbnail'];
const SUBDIRECTORY_PATTERN = /^[0-9a-f]{2}$/;
const FILE_NAME_PATTERN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})-\w+\.jpg$/;

/** Files are spread over 256 subdirectories, which keeps each one small. */
export function getPhotoPath(photoDirectory: string, fileId: string, size: PhotoSize): string {
  return path.join(photoDirectory, fileId.slice(0, 2), `${fileId}-${size}.jpg`);
}

/** Reports an unusable PHOTO_DIRECTORY at start-up rather than at the first upload. */
export async function preparePhotoDirectory(photoDirectory: string): Promise<void> {
  try {
    await mkdir(photoDirectory, { recursive: true });
    await access(photoDirectory, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `Cannot write to PHOTO_DIRECTORY ${photoDirectory} (${getErrorCode(error)}).`,
    );
  }
}

/** A new directory entry survives a power failure only after its directory is synced. */
async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot sync a directory handle.
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export async function deletePhotoFiles(photoDirectory: string, fileId: string): Promise<void> {
  for (const size of PHOTO_SIZES) {
    await rm(getPhotoPath(photoDirectory, fileId, size), { force: true });
  }
}

/** Writes both sizes durably under a new file ID and returns it. A failure leaves no file. */
export async function writePhotoFiles(
  photoDirectory: string,
  photo: EncodedPhoto,
): Promise<string> {
  const fileId = randomUUID();
  const subdirectory = path.dirname(getPhotoPath(photoDirectory, fileId, 'full'));
  if (await mkdir(subdirectory, { recursive: true })) await syncDirectory(photoDirectory);
  try {
    for (const size of PHOTO_SIZES) {
      await writeFile(getPhotoPath(photoDirectory, fileId, size), photo[size], { flush: true });
    }
    await syncDirectory(subdirectory);
  } catch (error) {
    await deletePhotoFiles(photoDirectory, fileId);
    throw error;
  }
  return fileId;
}

/** Yields the IDs of the files last written before `cutoffMs`, one subdirectory at a time. */
export async function* listOldFileIds(
  photoDirectory: string,
  cutoffMs: number,
): AsyncGenerator<string[]> {
  for (const name of await readdir(photoDirectory)) {
    if (!SUBDIRECTORY_PATTERN.test(name)) continue;
    const fileIds = new Set<string>();
    for (const fileName of await readdir(path.join(photoDirectory, name))) {
      const fileId = FILE_NAME_PATTERN.exec(fileName)?.[1];
      // A simultaneous upload can delete its own files.
      const stats = await stat(path.join(photoDirectory, name, fileName)).catch(() => undefined);
      if (fileId && stats && stats.mtimeMs < cutoffMs) fileIds.add(fileId);
    }
    yield [...fileIds];
  }
}
