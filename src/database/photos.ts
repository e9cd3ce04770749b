import type { Photo } from '@/domain/registration';

import type { Reader, Transaction } from './database';

export interface PhotoOwner {
  /** The ID of a measurement, of its draft, or of a user species. */
  ownerRef: string;
  registrationId: string | null;
}

export function readPhotos(reader: Reader, ownerRef: string): Promise<Photo[]> {
  return reader.selectRows<Photo>(
    `SELECT id, file_name AS fileName, remote_key AS remoteKey
     FROM photos WHERE owner_ref = ? ORDER BY position`,
    [ownerRef],
  );
}

export async function insertPhoto(
  transaction: Transaction,
  photo: PhotoOwner & { id: string; fileName: string; width: number; height: number },
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO photos (id, owner_ref, registration_id, file_name, width, height, position)
     SELECT ?1, ?2, ?3, ?4, ?5, ?6, coalesce(max(position) + 1, 0) FROM photos WHERE owner_ref = ?2`,
    [photo.id, photo.ownerRef, photo.registrationId, photo.fileName, photo.width, photo.height],
  );
}

/** Deletes the photos that match `condition` and returns their file names. */
export async function deletePhotosWhere(
  transaction: Transaction,
  condition: string,
  parameters: string[],
): Promise<string[]> {
  const rows = await transaction.selectRows<{ fileName: string | null }>(
    `DELETE FROM photos WHERE ${condition} RETURNING file_name AS fileName`,
    parameters,
  );
  return rows.flatMap((row) => row.fileName ?? []);
}

export function deletePhotoRow(transaction: Transaction, id: string): Promise<string[]> {
  return deletePhotosWhere(transaction, 'id = ?', [id]);
}

export function deletePhotosOfOwner(transaction: Transaction, ownerRef: string): Promise<string[]> {
  return deletePhotosWhere(transaction, 'owner_ref = ?', [ownerRef]);
}

/** Deletes the registrations' photos whose owner does not exist. Returns their file names. */
export function deleteUnownedPhotoRows(
  transaction: Transaction,
  registrationIds: string[],
): Promise<string[]> {
  return deletePhotosWhere(
    transaction,
    `registration_id IN (SELECT value FROM json_each(?))
     AND NOT EXISTS (SELECT 1 FROM measurements WHERE measurements.id = photos.owner_ref)
     AND NOT EXISTS (SELECT 1 FROM remeasurement_drafts AS draft WHERE draft.id = photos.owner_ref)`,
    [JSON.stringify(registrationIds)],
  );
}

/** The names among `fileNames` that no photo row has. */
export async function readUnlinkedFileNames(
  reader: Reader,
  fileNames: string[],
): Promise<string[]> {
  const rows = await reader.selectRows<{ fileName: string }>(
    'SELECT value AS fileName FROM json_each(?) EXCEPT SELECT file_name FROM photos',
    [JSON.stringify(fileNames)],
  );
  return rows.map((row) => row.fileName);
}
