import pLimit from 'p-limit';

import { ApiError } from '@/api/apiError';
import { fetchPhoto, MAX_PARALLEL_PHOTO_TRANSFERS } from '@/api/photos';
import {
  readMissingSitePhotos,
  type RemotePhoto,
  writePhotoFileName,
} from '@/database/sync/photoTransfers';

import type { ServiceContext } from './context';
import { callWithSession, type SessionContext, writeInSession } from './session';

/** Stores the photo's file and links it to its row. Returns the file name. */
async function storeRemotePhoto(
  context: SessionContext,
  { id, remoteKey }: RemotePhoto,
): Promise<string> {
  const { api, device, session } = context;
  const bytes = await fetchPhoto(api, session.token, { remoteKey, size: 'full' });
  const fileName = `${id}.jpg`;
  let isLinked = false;
  try {
    await device.photoStorage.writeFile(fileName, bytes);
    isLinked = await writeInSession(context, [], (transaction) =>
      writePhotoFileName(transaction, id, fileName),
    );
    return fileName;
  } finally {
    // A sign-out or a withdrawal can remove the row while the photo downloads.
    if (!isLinked) await device.photoStorage.deleteFile(fileName);
  }
}

/** Downloads the full photo to permanent storage and returns its URI. */
export function downloadPhoto(context: ServiceContext, photo: RemotePhoto): Promise<string> {
  return callWithSession(context, async (session) =>
    context.device.photoStorage.getUri(await storeRemotePhoto({ ...context, session }, photo)),
  );
}

/** Returns a data URI. Thumbnails are not stored, so scrolling a long list fills no storage. */
export function downloadThumbnail(context: ServiceContext, remoteKey: string): Promise<string> {
  return callWithSession(context, async ({ token }) => {
    const bytes = await fetchPhoto(context.api, token, { remoteKey, size: 'thumbnail' });
    const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
    return `data:image/jpeg;base64,${btoa(binaryText)}`;
  });
}

/** Downloads the last photo of each of the site's trees. A repeat fetches only what is missing. */
export function downloadSitePhotos(
  context: ServiceContext,
  siteId: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  return callWithSession(context, async (session) => {
    const photos = await readMissingSitePhotos(context.database, siteId);
    const limit = pLimit(MAX_PARALLEL_PHOTO_TRANSFERS);
    let doneCount = 0;

    async function storePhoto(photo: RemotePhoto): Promise<void> {
      await storeRemotePhoto({ ...context, session }, photo).catch((error: unknown) => {
        // A photo that the server no longer serves must not block the others.
        if (!(error instanceof ApiError && error.kind === 'refused')) throw error;
      });
      onProgress(++doneCount / photos.length);
    }

    try {
      await Promise.all(photos.map((photo) => limit(storePhoto, photo)));
    } finally {
      limit.clearQueue();
      // One notification for all files: each makes the open screens read their records again.
      await context.database.runTransaction(['photos', 'registrations'], async () => undefined);
    }
  });
}
