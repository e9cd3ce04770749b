import type { RegistrationDraft } from '@/domain/draft/registrationDraft';

import type { Reader, Transaction } from '../database';

/** The stored text, which may be damaged. Empty when there is none. */
export async function readDraftDocument(reader: Reader, id: string): Promise<string> {
  const row = await reader.selectFirstRow<{ document: string }>(
    'SELECT document FROM registration_drafts WHERE registration_id = ?',
    [id],
  );
  return row?.document ?? '';
}

/** The newest draft that the user did not leave on purpose. */
export async function readInterruptedDraftId(reader: Reader): Promise<string | null> {
  const row = await reader.selectFirstRow<{ id: string }>(
    `SELECT id FROM registration_drafts CROSS JOIN visible_registrations ON id = registration_id
     WHERE iif(json_valid(document), document ->> 'isOpen', 0) ORDER BY updated_at DESC LIMIT 1`,
  );
  return row?.id ?? null;
}

/** Writes nothing unless the registration's status is `draft`, so a late write restores no row. */
export async function writeDraft(
  transaction: Transaction,
  draft: RegistrationDraft,
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO registration_drafts (registration_id, document)
     SELECT id, ? FROM registrations WHERE id = ? AND status = 'draft'
     ON CONFLICT DO UPDATE SET document = excluded.document`,
    [JSON.stringify(draft), draft.id],
  );
}

export async function deleteDraftRow(transaction: Transaction, id: string): Promise<void> {
  await transaction.runStatement('DELETE FROM registration_drafts WHERE registration_id = ?', [id]);
}

/** Deletes the measurements and remeasurement drafts of trees that an edit removed from the registration. */
export async function deleteMeasurementsOfRemovedTrees(
  transaction: Transaction,
  id: string,
): Promise<void> {
  for (const tableName of ['measurements', 'remeasurement_drafts']) {
    await transaction.runStatement(
      `DELETE FROM ${tableName} WHERE registration_id = ?1
         AND plant_location_id NOT IN (SELECT id FROM plant_locations WHERE registration_id = ?1)`,
      [id],
    );
  }
}
