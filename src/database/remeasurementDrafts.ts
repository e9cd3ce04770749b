import attempt from 'lodash/attempt';

import {
  remeasurementInputSchema,
  type RemeasurementDrafts,
  type RemeasurementInput,
} from '@/domain/remeasurementInput';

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

/** The trees with input or a photo that is not saved yet. An unreadable input is null. */
export async function readRemeasurementDrafts(
  reader: Reader,
  registrationId: string,
): Promise<RemeasurementDrafts> {
  const rows = await reader.selectRows<{ id: string; document: string | null }>(
    `SELECT tree.id, document FROM plant_locations AS tree
     LEFT JOIN remeasurement_drafts ON plant_location_id = tree.id
     WHERE tree.registration_id = ?
       AND (document IS NOT NULL OR EXISTS (SELECT 1 FROM photos WHERE owner_ref = tree.id))
     ORDER BY position`,
    [registrationId],
  );
  return Object.fromEntries(
    rows.map(({ id, document }) => [
      id,
      remeasurementInputSchema.safeParse(attempt(JSON.parse, document)).data ?? null,
    ]),
  );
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
