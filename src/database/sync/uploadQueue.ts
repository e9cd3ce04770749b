import { QUEUE_TABLES, type QueueItem, type QueueTable } from '@/domain/sync/queueItem';
import { getStateAfterFailure, type UploadFailure } from '@/domain/sync/uploadState';

import { assignContainingSites } from '../containingSites';
import type { Reader, Transaction } from '../database';
import { selectIds } from '../selectIds';

const ITEM_COLUMNS = `id, owner_id AS ownerId, status, attempt_count AS attemptCount,
  next_attempt_at AS nextAttemptAt, error_code AS errorCode`;

/** The visible queue in upload order: registrations, then remeasurements, oldest first. */
export function readUploadQueue(reader: Reader): Promise<QueueItem[]> {
  return reader.selectRows<QueueItem>(
    `SELECT 'registrations' AS tableName, id AS registrationId, created_at AS savedAt,
       ${ITEM_COLUMNS} FROM queued_registrations
     UNION ALL
     SELECT 'measurements', registration_id, taken_at, ${ITEM_COLUMNS} FROM queued_measurements
     ORDER BY tableName DESC, savedAt, id`,
  );
}

/** Marks the items of `ids` that are still queued as uploading, and returns their IDs. */
export async function claimItems(
  transaction: Transaction,
  tableName: QueueTable,
  ids: string[],
): Promise<string[]> {
  return selectIds(
    transaction,
    `UPDATE ${tableName} SET status = 'uploading', next_attempt_at = NULL
     WHERE id IN (
       SELECT queued.id FROM json_each(?) AS requested
       CROSS JOIN queued_${tableName} AS queued ON queued.id = requested.value
     ) RETURNING id`,
    [JSON.stringify(ids)],
  );
}

/** Call it only while no upload of the current session is running. */
export async function requeueInterruptedUploads(transaction: Transaction): Promise<void> {
  for (const tableName of QUEUE_TABLES) {
    await transaction.runStatement(
      // The first condition lets SQLite use the partial index on unsent measurements.
      `UPDATE ${tableName} SET status = 'pending'
       WHERE status IN ('pending', 'uploading', 'error') AND status = 'uploading'`,
    );
  }
}

/** Only a refusal proves that the server stored nothing, so only a refusal drops the payload. */
export async function writeFailure(
  transaction: Transaction,
  tableName: QueueTable,
  { id, kind, code, message }: UploadFailure,
  nowMs: number,
): Promise<void> {
  // The change feed may have confirmed or removed the item while its request was in flight.
  const row = await transaction.selectFirstRow<{ attemptCount: number }>(
    `SELECT attempt_count AS attemptCount FROM ${tableName}
     WHERE id = ? AND (status = 'uploading' OR sent_payload IS NOT NULL)`,
    [id],
  );
  if (!row) return;
  const { status, attemptCount, nextAttemptAt } = getStateAfterFailure(
    kind,
    row.attemptCount,
    nowMs,
  );
  await transaction.runStatement(
    `UPDATE ${tableName} SET status = ?1, attempt_count = ?2, next_attempt_at = ?3,
       error_code = iif(?1 = 'error', ?4, NULL), error_message = iif(?1 = 'error', ?5, NULL),
       sent_payload = iif(?6 = 'refused', NULL, sent_payload)
     WHERE id = ?7`,
    [status, attemptCount, nextAttemptAt, code, message, kind, id],
  );
}

export const RESET_ATTEMPTS_SQL =
  'attempt_count = 0, next_attempt_at = NULL, error_code = NULL, error_message = NULL';

/** Makes every failed item of the visible queue pending, with a new series of retries. */
export async function requeueFailedItems(transaction: Transaction): Promise<void> {
  for (const tableName of QUEUE_TABLES) {
    await transaction.runStatement(
      `UPDATE ${tableName} SET status = 'pending', ${RESET_ATTEMPTS_SQL}
       WHERE id IN (SELECT id FROM queued_${tableName} WHERE status = 'error')`,
    );
  }
}

/** Queues a saved registration under the current account, and retries its remeasurements. */
export async function queueRegistration(transaction: Transaction, id: string): Promise<void> {
  await assignContainingSites(transaction, [id]);
  await transaction.runStatement(
    `UPDATE registrations
     SET status = 'pending', owner_id = (SELECT user_id FROM account), ${RESET_ATTEMPTS_SQL}
     WHERE id IN (SELECT id FROM visible_registrations WHERE id = ?)
       AND status IN ('local', 'pending', 'error') AND NOT keep_local`,
    [id],
  );
  await transaction.runStatement(
    `UPDATE measurements SET status = 'pending', ${RESET_ATTEMPTS_SQL}
     WHERE id IN (SELECT id FROM queued_measurements WHERE registration_id = ? AND status = 'error')`,
    [id],
  );
}

/** Gives the queued registrations that were made while signed out to the current account. */
export async function adoptQueuedRegistrations(transaction: Transaction): Promise<void> {
  const queue = await readUploadQueue(transaction);
  await assignContainingSites(
    transaction,
    queue.map(({ id }) => id),
  );
  await transaction.runStatement(
    `UPDATE registrations SET owner_id = (SELECT user_id FROM account)
     WHERE id IN (SELECT id FROM queued_registrations WHERE owner_id IS NULL)`,
  );
}
