import type { Photo } from '@/domain/registration';

import type { Reader, Transaction } from './database';

export interface PhotoOwner {
  /** The ID of a measurement, of a user species, or of a tree whose remeasurement is a draft. */
  ownerRef: string;
  registrationId: string | null;
}

const PENDING_OWNER_KEY = 'pendingPhotoOwner';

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

/** Deletes the registrations' photos whose owner does not exist. Returns their file names. */
export function deleteUnownedPhotoRows(
  transaction: Transaction,
  registrationIds: string[],
): Promise<string[]> {
  return deletePhotosWhere(
    transaction,
    `registration_id IN (SELECT value FROM json_each(?))
     AND NOT EXISTS (SELECT 1 FROM measurements WHERE measurements.id = photos.owner_ref)
     AND NOT EXISTS (SELECT 1 FROM plant_locations WHERE plant_locations.id = photos.owner_ref)`,
    [JSON.stringify(registrationIds)],
  );
}

/** Records whom the open camera's photo is for, in case Android kills the app meanwhile. */
export async function writePendingPhotoOwner(
  transaction: Transaction,
  owner: PhotoOwner,
): Promise<void> {
  await transaction.runStatement(
    'INSERT INTO settings (key, value) VALUES (?, ?) ON CONFLICT DO UPDATE SET value = excluded.value',
    [PENDING_OWNER_KEY, JSON.stringify(owner)],
  );
}

export async function readPendingPhotoOwner(reader: Reader): Promise<PhotoOwner | null> {
  const row = await reader.selectFirstRow<{ value: string }>(
    'SELECT value FROM settings WHERE key = ?',
    [PENDING_OWNER_KEY],
  );
  return row && (JSON.parse(row.value) as PhotoOwner);
}
