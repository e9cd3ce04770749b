import type { Schemas } from '@/api/types';
import type { RegistrationRecord } from '@/domain/registrationRecord';

import type { Reader, Transaction } from '../database';
import { deleteRegistrationRows } from '../registrations/deleteRegistrationRows';
import { writeRegistrations } from '../registrations/writeRegistrations';
import { selectIds } from '../selectIds';
import { type TableRow, upsertRows } from '../upsertRows';
import { requeueRemeasurementsOfReturnedTrees } from './queuedRemeasurements';

type FeedRegistration = Schemas['FeedRegistration'];

/**
 * Registrations whose current content was never sent. One with a payload that the feed names has
 * arrived, and so has one with an author, which was queued again after a restore.
 */
async function readNeverSentIds(reader: Reader, ids: string[]): Promise<Set<string>> {
  const neverSentIds = await selectIds(
    reader,
    `SELECT id FROM registrations WHERE id IN (SELECT value FROM json_each(?))
       AND platform_id IS NULL AND sent_payload IS NULL AND (author_id IS NULL OR status = 'draft')`,
    [JSON.stringify(ids)],
  );
  return new Set(neverSentIds);
}

/** A value that was made private on this phone stays private, although the server's is public. */
async function readPrivateValueKeys(reader: Reader, ids: string[]): Promise<Set<string>> {
  const rows = await reader.selectRows<{ valueKey: string }>(
    `SELECT registration_id || field_id AS valueKey FROM field_values
     WHERE registration_id IN (SELECT value FROM json_each(?)) AND is_private`,
    [JSON.stringify(ids)],
  );
  return new Set(rows.map((row) => row.valueKey));
}

function toRecord(
  item: FeedRegistration,
  ownerId: string,
  privateValueKeys: Set<string>,
): RegistrationRecord {
  return {
    ...item,
    ownerId,
    status: 'uploaded',
    keepLocal: false,
    updatedAt: item.createdAt,
    plantLocations: item.plantLocations.map((tree) => ({
      ...tree,
      measurements: tree.measurements.map((measurement, index) => ({
        ...measurement,
        status: index === 0 ? 'initial' : 'uploaded',
      })),
    })),
    fieldValues: item.fieldValues.map((fieldValue) => ({
      ...fieldValue,
      isPrivate: fieldValue.isPrivate || privateValueKeys.has(item.id + fieldValue.fieldId),
      isRequired: false,
    })),
  };
}

/** A photo's key is its ID. The rows have no `file_name`, so a local file stays linked. */
function toPhotoRows(item: FeedRegistration): TableRow[] {
  return item.plantLocations
    .flatMap((tree) => tree.measurements)
    .flatMap((measurement) =>
      measurement.photoKeys.map((key, position) => ({
        id: key,
        owner_ref: measurement.id,
        registration_id: item.id,
        position,
        remote_key: key,
      })),
    );
}

/** Leaves unsent work as it is. Returns the photo file names to delete after the commit. */
export async function applyFeedItems(
  transaction: Transaction,
  ownerId: string,
  feedItems: Schemas['FeedPage']['items'],
): Promise<string[]> {
  const ids = feedItems.map(({ id }) => id);
  const neverSentIds = await readNeverSentIds(transaction, ids);
  const privateValueKeys = await readPrivateValueKeys(transaction, ids);
  const items = feedItems.filter(({ id }) => !neverSentIds.has(id));
  const registrations = items.filter((item) => !item.withdrawn);
  const withdrawnIds = items.filter((item) => item.withdrawn).map(({ id }) => id);

  await writeRegistrations(
    transaction,
    registrations.map((item) => toRecord(item, ownerId, privateValueKeys)),
  );
  await upsertRows(transaction, 'photos', registrations.flatMap(toPhotoRows));
  await requeueRemeasurementsOfReturnedTrees(
    transaction,
    registrations.map(({ id }) => id),
  );
  return deleteRegistrationRows(transaction, withdrawnIds, { keepsUnsentRemeasurements: true });
}
