import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import pLimit from 'p-limit';

import { MAX_PARALLEL_PHOTO_TRANSFERS, postPhoto } from '@/api/photos';
import { readUnsentPhotos, type UnsentPhoto, writeRemoteKey } from '@/database/sync/photoTransfers';
import type { QueueTable } from '@/domain/sync/queueItem';
import type { UploadFailure } from '@/domain/sync/uploadState';
import { type SessionContext, writeInSession } from '@/services/session';

import { toUploadFailure } from './uploadFailure';

async function uploadPhoto(
  context: SessionContext,
  { id, fileName, itemId }: UnsentPhoto,
): Promise<UploadFailure | null> {
  const { api, device, session } = context;
  try {
    // React Native reports a missing file as a network error.
    if (fileName === null || !(await device.photoStorage.hasFile(fileName))) {
      const message = `The file of photo ${id} does not exist`;
      return { id: itemId, kind: 'refused', code: 'photo_missing', message };
    }
    const part = await device.photoStorage.createUploadPart(fileName);
    const { remoteKey } = await postPhoto(api, session.token, { id, part });
    await writeInSession(context, [], (transaction) =>
      writeRemoteKey(transaction, { id, remoteKey }),
    );
    return null;
  } catch (error) {
    const failure = toUploadFailure(itemId, error);
    // The file has changed since it was first sent. The conflict is the photo's, not the item's.
    return failure.code === 'id_conflict' ? { ...failure, code: 'invalid_photo' } : failure;
  }
}

/** Uploads the items' photos that have no remote key. Returns one failure per incomplete item. */
export async function uploadPhotos(
  context: SessionContext,
  tableName: QueueTable,
  itemIds: string[],
): Promise<UploadFailure[]> {
  const photos = await readUnsentPhotos(context.database, tableName, itemIds);
  const failures: UploadFailure[] = [];

  async function uploadUnlessFailing(photo: UnsentPhoto): Promise<void> {
    // After a whole round of failures the cause is the connection or the server, not the photo.
    const transportFailures = failures.filter(({ kind }) => kind !== 'refused');
    const lastOfRound = transportFailures[MAX_PARALLEL_PHOTO_TRANSFERS - 1];
    const failure = lastOfRound
      ? { ...lastOfRound, id: photo.itemId }
      : await uploadPhoto(context, photo);
    if (failure) failures.push(failure);
  }

  const limit = pLimit(MAX_PARALLEL_PHOTO_TRANSFERS);
  await Promise.all(photos.map((photo) => limit(uploadUnlessFailing, photo)));
  // A refusal is reported last, when all of the item's other photos are on the server.
  return uniqBy(
    sortBy(failures, ({ kind }) => kind === 'refused'),
    'id',
  );
}
