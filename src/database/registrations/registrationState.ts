import type { Registration, RegistrationStatus } from '@/domain/registration';

import type { Transaction } from '../database';
import { RESET_ATTEMPTS_SQL } from '../sync/uploadQueue';
import { parseStoredStatus } from './storedChoices';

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
     SET ${RESET_ATTEMPTS_SQL}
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
  const row = await transaction.selectFirstRow<{ status: string }>(
    'SELECT status FROM registrations WHERE id = ? AND updated_at = ? AND sent_payload IS NULL',
    [registration.id, registration.updatedAt],
  );
  if (row && parseStoredStatus(row.status) === registration.status) {
    await writeRegistrationState(transaction, registration.id, { status });
  }
}
