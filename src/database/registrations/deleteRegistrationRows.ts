import difference from 'lodash/difference';

import type { Transaction } from '../database';
import { deleteUnownedPhotoRows } from '../photos';
import { selectIds } from '../selectIds';

/**
 * Deletes registrations with their child rows. With `keepsUnsentRemeasurements`, those
 * measurements, their drafts and their photos stay. Returns the photo file names to delete after
 * the commit.
 */
export async function deleteRegistrationRows(
  transaction: Transaction,
  ids: string[],
  { keepsUnsentRemeasurements = false } = {},
): Promise<string[]> {
  const idsJson = JSON.stringify(ids);
  await transaction.runStatement(
    `DELETE FROM measurements WHERE registration_id IN (SELECT value FROM json_each(?))
       AND (NOT ? OR status IN ('initial', 'uploaded'))`,
    [idsJson, Number(keepsUnsentRemeasurements)],
  );
  if (!keepsUnsentRemeasurements) {
    await transaction.runStatement(
      'DELETE FROM remeasurement_drafts WHERE registration_id IN (SELECT value FROM json_each(?))',
      [idsJson],
    );
  }
  await transaction.runStatement(
    'DELETE FROM registrations WHERE id IN (SELECT value FROM json_each(?))',
    [idsJson],
  );
  return deleteUnownedPhotoRows(transaction, ids);
}

/**
 * Deletes unsent registrations. One with an author was queued again after a server restore, and
 * another phone can still upload it, so its unsent remeasurements stay. Returns the photo file names.
 */
export async function deleteUnsentRegistrationRows(
  transaction: Transaction,
  ids: string[],
): Promise<string[]> {
  const requeuedIds = await selectIds(
    transaction,
    `SELECT id FROM registrations WHERE id IN (SELECT value FROM json_each(?))
       AND author_id IS NOT NULL AND NOT keep_local`,
    [JSON.stringify(ids)],
  );
  return [
    ...(await deleteRegistrationRows(transaction, requeuedIds, {
      keepsUnsentRemeasurements: true,
    })),
    ...(await deleteRegistrationRows(transaction, difference(ids, requeuedIds))),
  ];
}
