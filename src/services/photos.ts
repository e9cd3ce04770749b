import { MS_PER_DAY } from '@common/growth.ts';

import { detachSavedPhoto } from '@/database/editedPhotos';
import {
  deletePhotoRow,
  insertPhoto,
  readUnlinkedFileNames,
  type PhotoOwner,
} from '@/database/photos';
import { readStoredValue, writeStoredValue } from '@/database/settings';
import type { ImageFile } from '@/device/types';

import type { ServiceContext, StorageContext } from './context';

export type PhotoSource = 'camera' | 'gallery';

/** Holds the owner of the open camera's photo, in case Android kills the app meanwhile. */
const PENDING_OWNER_KEY = 'pendingPhotoOwner';
const CLEANUP_TIME_KEY = 'photoCleanupTimeMs';
/** Listing thousands of files is too slow for every launch. */
const CLEANUP_INTERVAL_MS = 7 * MS_PER_DAY;

/** The file is stored before the row, so that a row never names a file that is not there yet. */
async function storePhoto(
  { device, database }: StorageContext,
  owner: PhotoOwner,
  image: ImageFile,
): Promise<void> {
  const { uri, width, height } = await device.camera.compressPhoto(image);
  const id = device.system.createUuid();
  const fileName = `${id}.jpg`;
  await device.photoStorage.importFile(uri, fileName);
  try {
    await database.runTransaction(['photos'], (transaction) =>
      insertPhoto(transaction, { ...owner, id, fileName, width, height }),
    );
  } catch (error) {
    await deletePhotoFiles({ device }, [fileName]);
    throw error;
  }
}

/** Does nothing when the user cancels. */
export async function addPhoto(
  context: StorageContext,
  owner: PhotoOwner,
  source: PhotoSource,
): Promise<void> {
  const { camera } = context.device;
  // The queue is ordered, so every earlier draft write has committed when this one has.
  await context.database.runTransaction([], (transaction) =>
    writeStoredValue(transaction, PENDING_OWNER_KEY, owner),
  );
  const image = await (source === 'camera' ? camera.takePhoto() : camera.pickPhoto());
  if (image) await storePhoto(context, owner, image);
}

/** Stores the photo that was being taken when Android killed the app. */
export async function recoverPendingPhoto(context: StorageContext): Promise<void> {
  const image = await context.device.camera.getPendingPhoto();
  const owner = image && (await readStoredValue<PhotoOwner>(context.database, PENDING_OWNER_KEY));
  if (image && owner) await storePhoto(context, owner, image);
}

/**
 * Call it after the rows' deletion has committed. It never rejects, because the caller's change
 * has succeeded; `deleteUnlinkedPhotoFiles` deletes a file that remains.
 */
export async function deletePhotoFiles(
  { device }: Pick<ServiceContext, 'device'>,
  fileNames: string[],
): Promise<void> {
  for (const fileName of fileNames) {
    await device.photoStorage.deleteFile(fileName).catch((error: unknown) => console.warn(error));
  }
}

/** During an edit, a saved photo is deleted only when the edit is saved. */
export async function deletePhoto(context: StorageContext, id: string): Promise<void> {
  const fileNames = await context.database.runTransaction(['photos'], async (transaction) =>
    (await detachSavedPhoto(transaction, id)) ? [] : deletePhotoRow(transaction, id),
  );
  await deletePhotoFiles(context, fileNames);
}

/**
 * Deletes the files that a kill left without a row, at most once per `CLEANUP_INTERVAL_MS`.
 * Call it only at launch: a photo that is being stored or downloaded has no row yet either.
 */
export async function deleteUnlinkedPhotoFiles(context: StorageContext): Promise<void> {
  const { device, database } = context;
  const nowMs = device.clock.getTimeMs();
  const cleanupTimeMs = await readStoredValue<number>(database, CLEANUP_TIME_KEY);
  if (cleanupTimeMs !== null && Math.abs(nowMs - cleanupTimeMs) < CLEANUP_INTERVAL_MS) return;
  const fileNames = await device.photoStorage.listFileNames();
  if (fileNames.length === 0) return;
  await deletePhotoFiles(context, await readUnlinkedFileNames(database, fileNames));
  await database.runTransaction([], (transaction) =>
    writeStoredValue(transaction, CLEANUP_TIME_KEY, nowMs),
  );
}
