import type { CalendarDate } from '@common/types.ts';

import type { Reader, Transaction } from './database';
import { deletePhotoRow } from './photos';
import { readUnsentPhotos } from './photoTransfers';
import { NO_ATTEMPTS } from './uploadQueue';

export interface QueuedRemeasurement {
  treeLabel: string | null;
  visitDate: CalendarDate;
}

export function readQueuedRemeasurement(
  reader: Reader,
  id: string,
): Promise<QueuedRemeasurement | null> {
  return reader.selectFirstRow(
    'SELECT tree_label AS treeLabel, visit_date AS visitDate FROM queued_measurements WHERE id = ?',
    [id],
  );
}

/** Queues a failed remeasurement again without its unsent photos. Returns their file names. */
export async function requeueWithoutUnsentPhotos(
  transaction: Transaction,
  id: string,
): Promise<string[]> {
  const { changedRowCount } = await transaction.runStatement(
    `UPDATE measurements SET status = 'pending', ${NO_ATTEMPTS} WHERE id = ? AND status = 'error'`,
    [id],
  );
  if (changedRowCount === 0) return [];
  const fileNames: string[] = [];
  for (const photo of await readUnsentPhotos(transaction, 'measurements', [id])) {
    fileNames.push(...(await deletePhotoRow(transaction, photo.id)));
  }
  return fileNames;
}
