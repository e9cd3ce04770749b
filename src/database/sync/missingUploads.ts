import type { Reader, Transaction } from '../database';
import { selectIds } from '../selectIds';

/**
 * The account's uploaded registrations, and the uploaded remeasurements that were made on this
 * phone, which alone have a `tree_label`.
 */
export function readOwnUploadIds(reader: Reader): Promise<string[]> {
  return selectIds(
    reader,
    `SELECT id FROM visible_registrations WHERE platform_id IS NOT NULL AND author_id = owner_id
     UNION ALL SELECT id FROM measurements WHERE status = 'uploaded' AND tree_label IS NOT NULL`,
  );
}

/**
 * Makes the uploaded items of `ids` unsent again. A registration keeps its `author_id`, which tells
 * the change feed that it holds no unsent change. Photos keep their keys until the server refuses them.
 */
export async function requeueMissingUploads(
  transaction: Transaction,
  ids: string[],
): Promise<void> {
  const parameters = [JSON.stringify(ids)];
  await transaction.runStatement(
    `UPDATE registrations SET status = 'pending', platform_id = NULL
     WHERE id IN (SELECT value FROM json_each(?)) AND platform_id IS NOT NULL`,
    parameters,
  );
  await transaction.runStatement(
    'UPDATE plant_locations SET platform_id = NULL WHERE registration_id IN (SELECT value FROM json_each(?))',
    parameters,
  );
  await transaction.runStatement(
    `UPDATE measurements SET status = 'pending', owner_id = (SELECT user_id FROM account)
     WHERE id IN (SELECT value FROM json_each(?)) AND status = 'uploaded'`,
    parameters,
  );
}
