import type { Reader, Transaction } from './database';
import { deletePhotosWhere } from './photos';

// Photos are stored at once, not with the draft, so an edit records here what to restore.

export async function beginPhotoEdit(
  transaction: Transaction,
  registrationId: string,
): Promise<void> {
  await transaction.runStatement(
    'UPDATE photos SET saved_owner_ref = owner_ref WHERE registration_id = ?',
    [registrationId],
  );
}

/** Takes a saved photo from its owner until the edit ends. Returns false for any other photo. */
export async function detachSavedPhoto(transaction: Transaction, id: string): Promise<boolean> {
  const { changedRowCount } = await transaction.runStatement(
    "UPDATE photos SET owner_ref = '' WHERE id = ? AND saved_owner_ref IS NOT NULL",
    [id],
  );
  return changedRowCount > 0;
}

export async function hasEditedPhotos(reader: Reader, registrationId: string): Promise<boolean> {
  const row = await reader.selectFirstRow(
    'SELECT 1 FROM photos WHERE registration_id = ? AND owner_ref IS NOT saved_owner_ref',
    [registrationId],
  );
  return row !== null;
}

/** The detached photos stay without an owner, so `deleteUnownedPhotoRows` deletes them. */
export async function commitPhotoEdit(
  transaction: Transaction,
  registrationId: string,
): Promise<void> {
  await transaction.runStatement(
    'UPDATE photos SET saved_owner_ref = NULL WHERE registration_id = ?',
    [registrationId],
  );
}

/** Restores the detached photos, deletes the added ones and returns their file names. */
export async function revertPhotoEdit(
  transaction: Transaction,
  registrationId: string,
): Promise<string[]> {
  const fileNames = await deletePhotosWhere(
    transaction,
    'registration_id = ? AND saved_owner_ref IS NULL',
    [registrationId],
  );
  await transaction.runStatement(
    'UPDATE photos SET owner_ref = saved_owner_ref, saved_owner_ref = NULL WHERE registration_id = ?',
    [registrationId],
  );
  return fileNames;
}
