import attempt from 'lodash/attempt';

import {
  remeasurementInputSchema,
  type RemeasurementDraft,
  type RemeasurementDrafts,
} from '@/domain/monitoring/remeasurementInput';

import type { Reader, Transaction } from '../database';

export interface TreeReference {
  registrationId: string;
  plantLocationId: string;
}

/** Writes nothing once the draft is saved or its tree is gone, so a late write restores no row. */
export async function writeRemeasurementDraft(
  transaction: Transaction,
  plantLocationId: string,
  { id, startDate, input }: RemeasurementDraft,
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO remeasurement_drafts
       (id, start_date, document, plant_location_id, registration_id, owner_id)
     SELECT ?1, ?2, ?3, id, registration_id, (SELECT user_id FROM account) FROM plant_locations
     WHERE id = ?4 AND NOT EXISTS (SELECT 1 FROM measurements WHERE id = ?1)
     ON CONFLICT DO UPDATE SET document = excluded.document, owner_id = excluded.owner_id`,
    [id, startDate, JSON.stringify(input), plantLocationId],
  );
}

/** For a tree with two drafts, the account's own replaces the one typed while signed out. */
export async function readRemeasurementDrafts(
  reader: Reader,
  registrationId: string,
): Promise<RemeasurementDrafts> {
  type Row = Omit<RemeasurementDraft, 'input'> & { plantLocationId: string; document: string };
  const rows = await reader.selectRows<Row>(
    `SELECT id, plant_location_id AS plantLocationId, start_date AS startDate, document
     FROM visible_remeasurement_drafts WHERE registration_id = ?
     ORDER BY owner_id NULLS FIRST, start_date DESC`,
    [registrationId],
  );
  return Object.fromEntries(
    rows.map(({ id, plantLocationId, startDate, document }) => {
      const input = remeasurementInputSchema.safeParse(attempt(JSON.parse, document)).data ?? null;
      return [plantLocationId, { id, startDate, input }];
    }),
  );
}

export async function deleteRemeasurementDraftRow(
  transaction: Transaction,
  id: string,
): Promise<void> {
  await transaction.runStatement('DELETE FROM remeasurement_drafts WHERE id = ?', [id]);
}
