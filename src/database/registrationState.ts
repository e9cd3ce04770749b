import type { Registration, RegistrationStatus } from '@/domain/registration';

import type { Transaction } from './database';

/** A move to `local` also clears the failed attempts, which no longer apply. */
export async function writeRegistrationState(
  transaction: Transaction,
  id: string,
  { status, keepLocal }: { status: RegistrationStatus; keepLocal?: boolean },
): Promise<void> {
  await transaction.runStatement(
    'UPDATE registrations SET status = ?, keep_local = coalesce(?, keep_local) WHERE id = ?',
    [status, keepLocal === undefined ? null : Number(keepLocal), id],
  );
  await transaction.runStatement(
    `UPDATE registrations
     SET attempt_count = 0, next_attempt_at = NULL, error_code = NULL, error_message = NULL
     WHERE id = ? AND status = 'local'`,
    [id],
  );
}

/** Does nothing when the record was edited, claimed or sent after `registration` was read. */
export async function writeStatusIfUnchanged(
  transaction: Transaction,
  registration: Pick<Registration, 'id' | 'status' | 'updatedAt'>,
  status: RegistrationStatus,
): Promise<void> {
  const unchangedRow = await transaction.selectFirstRow(
    `SELECT 1 FROM registrations
     WHERE id = ? AND status = ? AND updated_at = ? AND sent_payload IS NULL`,
    [registration.id, registration.status, registration.updatedAt],
  );
  if (unchangedRow) await writeRegistrationState(transaction, registration.id, { status });
}
