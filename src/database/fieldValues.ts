import type { Reader, Transaction } from './database';

/** The keys that have a public value, in all visible registrations or in the given one. */
export async function readPublicFieldKeys(
  reader: Reader,
  registrationId?: string,
): Promise<string[]> {
  const rows = await reader.selectRows<{ key: string }>(
    `SELECT DISTINCT key FROM field_values JOIN visible_registrations ON id = registration_id
     WHERE is_private = 0 ${registrationId ? 'AND id = ?' : ''}`,
    registrationId ? [registrationId] : [],
  );
  return rows.map((row) => row.key);
}

/** Also matches by key, because a field that was imported again has a new ID. */
export async function makeFieldValuesPrivate(
  transaction: Transaction,
  field: { id: string; key: string },
): Promise<void> {
  await transaction.runStatement(
    `UPDATE field_values SET is_private = 1
     WHERE field_id = ? OR (key = ? AND registration_id IN (SELECT id FROM visible_registrations))`,
    [field.id, field.key],
  );
}
