import attempt from 'lodash/attempt';

import { remeasurementInputSchema, type RemeasurementInput } from '@/domain/remeasurementInput';

import type { Reader, Transaction } from './database';
import { upsertRows } from './upsertRows';

export interface TreeReference {
  registrationId: string;
  plantLocationId: string;
}

export function writeRemeasurementDraft(
  transaction: Transaction,
  tree: TreeReference,
  input: RemeasurementInput,
): Promise<void> {
  return upsertRows(transaction, 'remeasurement_drafts', [
    {
      plant_location_id: tree.plantLocationId,
      registration_id: tree.registrationId,
      document: JSON.stringify(input),
    },
  ]);
}

/** Null when the tree has no draft, or an unreadable one. */
export async function readRemeasurementDraft(
  reader: Reader,
  plantLocationId: string,
): Promise<RemeasurementInput | null> {
  const row = await reader.selectFirstRow<{ document: string }>(
    'SELECT document FROM remeasurement_drafts WHERE plant_location_id = ?',
    [plantLocationId],
  );
  return (
    (row && remeasurementInputSchema.safeParse(attempt(JSON.parse, row.document)).data) ?? null
  );
}

/** The trees with typed input or a photo that is not saved yet, in registered order. */
export async function readDraftedTreeIds(
  reader: Reader,
  registrationId: string,
): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>(
    `SELECT id FROM plant_locations AS tree
     WHERE registration_id = ? AND (
       EXISTS (SELECT 1 FROM remeasurement_drafts WHERE plant_location_id = tree.id)
       OR EXISTS (SELECT 1 FROM photos WHERE owner_ref = tree.id))
     ORDER BY position`,
    [registrationId],
  );
  return rows.map((row) => row.id);
}

/** Moves the draft's photos to the saved measurement and deletes the draft. */
export async function completeRemeasurementDraft(
  transaction: Transaction,
  plantLocationId: string,
  measurementId: string,
): Promise<void> {
  await transaction.runStatement('UPDATE photos SET owner_ref = ? WHERE owner_ref = ?', [
    measurementId,
    plantLocationId,
  ]);
  await transaction.runStatement('DELETE FROM remeasurement_drafts WHERE plant_location_id = ?', [
    plantLocationId,
  ]);
}
