import type { Schemas } from '@/api/types';
import type { QueueTable } from '@/domain/sync/queueItem';

import type { Reader, Transaction } from '../database';
import { RESET_ATTEMPTS_SQL } from './uploadQueue';

const UPLOADED_ASSIGNMENTS = `status = 'uploaded', sent_payload = NULL, ${RESET_ATTEMPTS_SQL}`;

/**
 * Returns the body to send for each of `payloads` that is still uploading. A body is stored before
 * its first request, and later attempts send the stored one, so the server never sees two versions.
 * A damaged one is replaced, because the item cannot have changed since.
 */
export async function freezePayloads<Payload extends { id: string }>(
  transaction: Transaction,
  tableName: QueueTable,
  payloads: Payload[],
): Promise<Payload[]> {
  const rows = await transaction.selectRows<{ payload: string }>(
    `UPDATE ${tableName} SET sent_payload = iif(
       iif(json_valid(sent_payload), sent_payload ->> 'id', NULL) = ${tableName}.id,
       sent_payload, current.value)
     FROM json_each(?) AS current
     WHERE ${tableName}.id = current.value ->> 'id' AND status = 'uploading'
     RETURNING sent_payload AS payload`,
    [JSON.stringify(payloads)],
  );
  return rows.map((row) => JSON.parse(row.payload) as Payload);
}

export async function readRemeasurementPayloads(
  reader: Reader,
  ids: string[],
): Promise<Schemas['RemeasurementUpload'][]> {
  type Row = Omit<Schemas['RemeasurementUpload'], 'alive' | 'photoKeys'> & {
    alive: number;
    photoKeys: string;
  };
  const rows = await reader.selectRows<Row>(
    `SELECT id, plant_location_id AS plantLocationId, taken_at AS takenAt, visit_date AS visitDate,
       alive, height_m AS heightM, diameter_cm AS diameterCm, death_cause AS deathCause,
       (SELECT json_group_array(coalesce(remote_key, photos.id) ORDER BY position)
        FROM photos WHERE owner_ref = measurements.id) AS photoKeys
     FROM measurements WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => ({
    ...row,
    alive: row.alive === 1,
    photoKeys: JSON.parse(row.photoKeys) as string[],
  }));
}

export async function markRegistrationUploaded(
  transaction: Transaction,
  id: string,
  receipt: Schemas['RegistrationReceipt'],
): Promise<void> {
  await transaction.runStatement(
    `UPDATE registrations SET ${UPLOADED_ASSIGNMENTS}, platform_id = ?, author_id = owner_id
     WHERE id = ? AND sent_payload IS NOT NULL`,
    [receipt.platformId, id],
  );
  await transaction.runStatement(
    `UPDATE plant_locations SET platform_id = tree.value ->> 'platformId'
     FROM json_each(?) AS tree WHERE plant_locations.id = tree.value ->> 'id'`,
    [JSON.stringify(receipt.plantLocations)],
  );
}

export async function markRemeasurementsUploaded(
  transaction: Transaction,
  ids: string[],
): Promise<void> {
  await transaction.runStatement(
    `UPDATE measurements SET ${UPLOADED_ASSIGNMENTS}, owner_id = NULL
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}
