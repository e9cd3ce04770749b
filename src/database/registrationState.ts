import type { RegistrationStatus } from '@/domain/registration';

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
