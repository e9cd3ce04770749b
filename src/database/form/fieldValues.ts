import type { Reader, Transaction } from '../database';

/** Seeks from one distinct key to the next, where DISTINCT would read every value. */
const ALL_PUBLIC_KEYS_SQL = `
  WITH RECURSIVE candidates (key) AS (
    SELECT min(key) FROM field_values WHERE is_private = 0
    UNION ALL
    SELECT (SELECT min(key) FROM field_values WHERE is_private = 0 AND key > candidates.key)
    FROM candidates WHERE key IS NOT NULL
  )
  SELECT key FROM candidates WHERE EXISTS (
    SELECT 1 FROM field_values CROSS JOIN visible_registrations ON id = registration_id
    WHERE is_private = 0 AND key = candidates.key
  )`;

const REGISTRATION_PUBLIC_KEYS_SQL = `
  SELECT DISTINCT key FROM visible_registrations CROSS JOIN field_values ON registration_id = id
  WHERE id = ? AND +is_private = 0`;

/** The keys that have a public value, in all visible registrations or in the given one. */
export async function readPublicFieldKeys(
  reader: Reader,
  registrationId?: string,
): Promise<string[]> {
  const rows = await (registrationId
    ? reader.selectRows<{ key: string }>(REGISTRATION_PUBLIC_KEYS_SQL, [registrationId])
    : reader.selectRows<{ key: string }>(ALL_PUBLIC_KEYS_SQL));
  return rows.map((row) => row.key);
}

/**
 * Makes the field's values private, now and whenever they are downloaded again. It also matches
 * by key, because a field that was imported again has a new ID.
 */
export async function concealFieldValues(
  transaction: Transaction,
  field: { id: string; key: string },
): Promise<void> {
  await transaction.runStatement(
    `INSERT OR IGNORE INTO concealed_fields (field_id)
     SELECT ? UNION SELECT field_id FROM field_values
     WHERE key = ? AND registration_id IN (SELECT id FROM visible_registrations)`,
    [field.id, field.key],
  );
  await transaction.runStatement(
    'UPDATE field_values SET is_private = 1 WHERE field_id IN (SELECT field_id FROM concealed_fields)',
  );
}

/** Lets the field's future values be public. Its saved values stay private. */
export async function stopConcealingField(transaction: Transaction, id: string): Promise<void> {
  await transaction.runStatement('DELETE FROM concealed_fields WHERE field_id = ?', [id]);
}
