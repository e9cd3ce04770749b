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

/** The photo that is being added, stored in case the app is killed meanwhile. */
interface PendingPhoto extends PhotoOwner {
  /** Present from when the camera or the gallery returns until the photo has its row. */
  image?: ImageFile;
}

const PENDING_PHOTO_KEY = 'pendingPhotoOwner';
const CLEANUP_TIME_KEY = 'photoCleanupTimeMs';
/** Listing thousands of files is too slow for every launch. */
const CLEANUP_INTERVAL_MS = 7 * MS_PER_DAY;

function writePendingPhoto({ database }: StorageContext, photo: PendingPhoto): Promise<void> {
  return database.runTransaction([], (transaction) =>
    writeStoredValue(transaction, PENDING_PHOTO_KEY, photo),
  );
}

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
    await database.runTransaction(['photos'], async (transaction) => {
      await insertPhoto(transaction, { ...owner, id, fileName, width, height });
      // The camera may already be open for another owner, whose entry must stay.
      const pendingPhoto = await readStoredValue<PendingPhoto>(transaction, PENDING_PHOTO_KEY);
      if (pendingPhoto?.image?.uri === image.uri) {
        await writeStoredValue(transaction, PENDING_PHOTO_KEY, owner);
      }
    });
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
  await writePendingPhoto(context, owner);
  const image = await (source === 'camera' ? camera.takePhoto() : camera.pickPhoto());
  if (!image) return;
  try {
    await writePendingPhoto(context, { ...owner, image });
    await storePhoto(context, owner, image);
  } finally {
    // After a failure too: the user has seen it, so the photo must not appear at the next launch.
    await camera.deleteImage(image);
  }
}

/** Stores the photo that was being taken or compressed when the app was killed. */
export async function recoverPendingPhoto(context: StorageContext): Promise<void> {
  const { camera } = context.device;
  const pendingPhoto = await readStoredValue<PendingPhoto>(context.database, PENDING_PHOTO_KEY);
  if (!pendingPhoto) return;
  const { image: returnedImage, ...owner } = pendingPhoto;
  const image = returnedImage ?? (await camera.getPendingPhoto());
  if (!image) return;
  // One attempt only: an image whose decoding exhausts the memory would end every launch.
  await writePendingPhoto(context, owner);
  await storePhoto(context, owner, image).finally(() => camera.deleteImage(image));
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
