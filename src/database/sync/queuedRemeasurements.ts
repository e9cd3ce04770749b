import type { CalendarDate } from '@common/types.ts';

import type { Reader, Transaction } from '../database';
import { deletePhotoRow } from '../photos';
import { readUnsentPhotos } from './photoTransfers';
import { RESET_ATTEMPTS_SQL } from './uploadQueue';

export interface QueuedRemeasurement {
  treeLabel: string | null;
  visitDate: CalendarDate;
  /**
   * The remeasurements refused for the same cause, this one included, oldest first: those with
   * the same future date, or of the same withdrawn registration. Otherwise empty.
   */
  sameRefusalIds: string[];
}

export async function readQueuedRemeasurement(
  reader: Reader,
  id: string,
): Promise<QueuedRemeasurement | null> {
  const row = await reader.selectFirstRow<
    Omit<QueuedRemeasurement, 'sameRefusalIds'> & { idsJson: string }
  >(
    `SELECT tree_label AS treeLabel, visit_date AS visitDate, (
       SELECT json_group_array(other.id ORDER BY other.taken_at) FROM queued_measurements AS other
       WHERE other.error_code = item.error_code AND CASE item.error_code
         WHEN 'taken_at_in_future' THEN other.visit_date = item.visit_date
         WHEN 'registration_withdrawn' THEN other.registration_id = item.registration_id
       END
     ) AS idsJson
     FROM queued_measurements AS item WHERE id = ?`,
    [id],
  );
  if (!row) return null;
  const { treeLabel, visitDate, idsJson } = row;
  return { treeLabel, visitDate, sameRefusalIds: JSON.parse(idsJson) as string[] };
}

/** Queues a failed remeasurement again without its unsent photos. Returns their file names. */
export async function requeueWithoutUnsentPhotos(
  transaction: Transaction,
  id: string,
): Promise<string[]> {
  const { changedRowCount } = await transaction.runStatement(
    `UPDATE measurements SET status = 'pending', ${RESET_ATTEMPTS_SQL}
     WHERE id = ? AND status = 'error'`,
    [id],
  );
  if (changedRowCount === 0) return [];
  const fileNames: string[] = [];
  for (const photo of await readUnsentPhotos(transaction, 'measurements', [id])) {
    fileNames.push(...(await deletePhotoRow(transaction, photo.id)));
  }
  return fileNames;
}

/** Queues the remeasurements that were refused while their registration was absent or withdrawn. */
export async function requeueRemeasurementsOfReturnedTrees(
  transaction: Transaction,
  registrationIds: string[],
): Promise<void> {
  await transaction.runStatement(
    `UPDATE measurements SET status = 'pending', ${RESET_ATTEMPTS_SQL}
     WHERE registration_id IN (SELECT value FROM json_each(?)) AND status = 'error'
       AND error_code IN ('plant_location_not_found', 'registration_withdrawn')`,
    [JSON.stringify(registrationIds)],
  );
}
