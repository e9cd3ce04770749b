import {
  deletePhotoRow,
  insertPhoto,
  readPendingPhotoOwner,
  writePendingPhotoOwner,
  type PhotoOwner,
} from '@/database/photos';
import type { ImageFile } from '@/device/types';

import type { ServiceContext } from './context';

type PhotoContext = Pick<ServiceContext, 'device' | 'database'>;

export type PhotoSource = 'camera' | 'gallery';

/** The file is stored before the row, so that a row never names a file that is not there yet. */
async function storePhoto(
  { device, database }: PhotoContext,
  owner: PhotoOwner,
  image: ImageFile,
): Promise<void> {
  const { uri, width, height } = await device.camera.compressPhoto(image);
  const id = device.system.createUuid();
  const fileName = `${id}.jpg`;
  await device.photoStorage.importFile(uri, fileName);
  await database.write(['photos'], (transaction) =>
    insertPhoto(transaction, { ...owner, id, fileName, width, height }),
  );
}

/** Does nothing when the user cancels. */
export async function addPhoto(
  context: PhotoContext,
  owner: PhotoOwner,
  source: PhotoSource,
): Promise<void> {
  const { camera } = context.device;
  // The queue is ordered, so every earlier draft write has committed when this one has.
  await context.database.write([], (transaction) => writePendingPhotoOwner(transaction, owner));
  const image = await (source === 'camera' ? camera.takePhoto() : camera.pickPhoto());
  if (image) await storePhoto(context, owner, image);
}

/** Stores the photo that was being taken when Android killed the app. */
export async function recoverPendingPhoto(context: PhotoContext): Promise<void> {
  const image = await context.device.camera.getPendingPhoto();
  const owner = image && (await readPendingPhotoOwner(context.database));
  if (image && owner) await storePhoto(context, owner, image);
}

/** Call it after the rows' deletion has committed. */
export async function deletePhotoFiles(
  { device }: Pick<ServiceContext, 'device'>,
  fileNames: string[],
): Promise<void> {
  for (const fileName of fileNames) await device.photoStorage.deleteFile(fileName);
}

export async function deletePhoto(context: PhotoContext, id: string): Promise<void> {
  const fileNames = await context.database.write(['photos'], (transaction) =>
    deletePhotoRow(transaction, id),
  );
  await deletePhotoFiles(context, fileNames);
}
