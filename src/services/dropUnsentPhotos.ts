import { requeueWithoutUnsentPhotos } from '@/database/sync/queuedRemeasurements';

import type { StorageContext } from './context';
import { deletePhotoFiles } from './photos';

/** Lets a remeasurement upload without a photo that is missing or that the server refuses. */
export async function dropUnsentPhotos(
  context: StorageContext,
  measurementId: string,
): Promise<void> {
  const fileNames = await context.database.runTransaction(
    ['registrations', 'photos'],
    (transaction) => requeueWithoutUnsentPhotos(transaction, measurementId),
  );
  await deletePhotoFiles(context, fileNames);
}
