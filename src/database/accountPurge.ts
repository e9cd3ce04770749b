import type { UnsentCounts } from '@/domain/account';

import type { Reader, Transaction } from './database';
import { deleteUnownedPhotoRows } from './photos';
import { deleteUnsentRegistrationRows } from './registrations/deleteRegistrationRows';
import { deleteUploadedRows } from './registrations/deleteUploadedRows';
import { refreshRegistrationSummaries } from './registrations/registrationSummaries';
import { selectIds } from './selectIds';
import { requeueInterruptedUploads } from './sync/uploadQueue';

const IS_OWNED = 'owner_id = (SELECT user_id FROM account)';
const IS_UNSENT_REMEASUREMENT = "status IN ('pending', 'uploading', 'error')";

export async function countUnsentItems(reader: Reader): Promise<UnsentCounts> {
  const [counts] = await reader.selectRows<UnsentCounts>(
    `SELECT count(*) FILTER (WHERE status != 'draft') AS registrationCount,
       count(*) FILTER (WHERE status = 'draft') AS draftCount,
       (SELECT count(*) FROM measurements WHERE ${IS_UNSENT_REMEASUREMENT} AND ${IS_OWNED})
         AS remeasurementCount,
       (SELECT count(*) FROM remeasurement_drafts WHERE ${IS_OWNED}) AS remeasurementDraftCount
     FROM registrations WHERE platform_id IS NULL AND ${IS_OWNED}`,
  );
  if (!counts) throw new Error('The aggregate query for unsent items returned no row');
  return counts;
}

/** The next visit date follows the visible remeasurements, which depend on the account. */
export async function refreshAccountSummaries(transaction: Transaction): Promise<void> {
  const ids = await selectIds(
    transaction,
    `SELECT DISTINCT registration_id AS id FROM measurements WHERE ${IS_UNSENT_REMEASUREMENT}`,
  );
  await refreshRegistrationSummaries(transaction, ids);
}

/** Deletes what `countUnsentItems` counts. Returns the photo file names to delete. */
export async function deleteUnsentItems(transaction: Transaction): Promise<string[]> {
  const registrationIds = await selectIds(
    transaction,
    `SELECT id FROM registrations WHERE platform_id IS NULL AND ${IS_OWNED}`,
  );
  const remeasuredIds = await selectIds(
    transaction,
    `DELETE FROM measurements WHERE ${IS_UNSENT_REMEASUREMENT} AND ${IS_OWNED}
     RETURNING registration_id AS id`,
  );
  const draftedIds = await selectIds(
    transaction,
    `DELETE FROM remeasurement_drafts WHERE ${IS_OWNED} RETURNING registration_id AS id`,
  );
  const fileNames = [
    ...(await deleteUnsentRegistrationRows(transaction, registrationIds)),
    ...(await deleteUnownedPhotoRows(transaction, [...remeasuredIds, ...draftedIds])),
  ];
  await refreshRegistrationSummaries(transaction, remeasuredIds);
  return fileNames;
}

/** Deletes the account and all that the server holds. Returns the photo file names to delete. */
export async function purgeAccount(transaction: Transaction): Promise<string[]> {
  const fileNames = await deleteUploadedRows(transaction);
  await requeueInterruptedUploads(transaction);
  await transaction.executeScript('DELETE FROM projects; DELETE FROM account');
  await refreshAccountSummaries(transaction);
  return fileNames;
}
