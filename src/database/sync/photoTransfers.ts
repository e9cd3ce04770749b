import type { QueueTable } from '@/domain/sync/queueItem';

import type { Reader, Transaction } from '../database';
import { selectIds } from '../selectIds';

export interface UnsentPhoto {
  id: string;
  fileName: string | null;
  /** The ID of the queue item that the photo is uploaded for. */
  itemId: string;
}

export interface RemotePhoto {
  id: string;
  remoteKey: string;
}

export interface SitePhotoCounts {
  totalCount: number;
  storedCount: number;
}

/** The photos of the queue items in parameter 1. A registration has its initial measurements'. */
const ITEM_PHOTOS_SQL: Record<QueueTable, string> = {
  registrations: `
    SELECT photos.*, photos.registration_id AS item_id
    FROM photos JOIN measurements ON measurements.id = owner_ref AND status = 'initial'
    WHERE photos.registration_id IN (SELECT value FROM json_each(?1))`,
  measurements: `
    SELECT *, owner_ref AS item_id FROM photos WHERE owner_ref IN (SELECT value FROM json_each(?1))`,
};

/** The last photo of each tree of the site in parameter 1. */
const LAST_PHOTOS_SQL = `
  SELECT last_photo.* FROM visible_registrations AS registration
  JOIN plant_locations AS tree ON tree.registration_id = registration.id
  JOIN photos AS last_photo ON last_photo.id = (
    SELECT photos.id FROM visible_measurements AS measurement
    JOIN photos ON photos.owner_ref = measurement.id
    WHERE measurement.plant_location_id = tree.id
    ORDER BY status = 'initial', taken_at DESC, measurement.id DESC, photos.position LIMIT 1
  )
  WHERE registration.site_id = ?1`;

export function readUnsentPhotos(
  reader: Reader,
  tableName: QueueTable,
  itemIds: string[],
): Promise<UnsentPhoto[]> {
  return reader.selectRows<UnsentPhoto>(
    `SELECT id, file_name AS fileName, item_id AS itemId
     FROM (${ITEM_PHOTOS_SQL[tableName]}) WHERE remote_key IS NULL`,
    [JSON.stringify(itemIds)],
  );
}

export async function writeRemoteKey(transaction: Transaction, photo: RemotePhoto): Promise<void> {
  await transaction.runStatement('UPDATE photos SET remote_key = ? WHERE id = ?', [
    photo.remoteKey,
    photo.id,
  ]);
}

/** Returns items that the server refused with `photo_not_found` to their state before upload. */
export async function resetPhotoUploads(
  transaction: Transaction,
  tableName: QueueTable,
  itemIds: string[],
): Promise<void> {
  const resetIds = await selectIds(
    transaction,
    `UPDATE ${tableName} SET sent_payload = NULL
     WHERE id IN (SELECT value FROM json_each(?)) AND status = 'uploading' RETURNING id`,
    [JSON.stringify(itemIds)],
  );
  await transaction.runStatement(
    `UPDATE photos SET remote_key = NULL
     WHERE id IN (SELECT id FROM (${ITEM_PHOTOS_SQL[tableName]}))`,
    [JSON.stringify(resetIds)],
  );
}

/** Returns false when the photo's row no longer exists. */
export async function writePhotoFileName(
  transaction: Transaction,
  id: string,
  fileName: string,
): Promise<boolean> {
  const { changedRowCount } = await transaction.runStatement(
    'UPDATE photos SET file_name = ? WHERE id = ?',
    [fileName, id],
  );
  return changedRowCount > 0;
}

export function readMissingSitePhotos(reader: Reader, siteId: string): Promise<RemotePhoto[]> {
  return reader.selectRows<RemotePhoto>(
    `SELECT id, remote_key AS remoteKey FROM (${LAST_PHOTOS_SQL})
     WHERE file_name IS NULL AND remote_key IS NOT NULL`,
    [siteId],
  );
}

export async function countSitePhotos(reader: Reader, siteId: string): Promise<SitePhotoCounts> {
  const [counts] = await reader.selectRows<SitePhotoCounts>(
    `SELECT count(*) AS totalCount, count(file_name) AS storedCount FROM (${LAST_PHOTOS_SQL})`,
    [siteId],
  );
  return counts ?? { totalCount: 0, storedCount: 0 };
}
