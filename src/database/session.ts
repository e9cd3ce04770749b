import type { Account } from '@/domain/account';

import type { Reader, Transaction } from './database';
import { upsertRows } from './upsertRows';

/** Keeps the feed cursor of a user who signs in again after a 401. */
export function writeAccount(transaction: Transaction, account: Account): Promise<void> {
  return upsertRows(transaction, 'account', [
    {
      singleton: 1,
      user_id: account.userId,
      email: account.email,
      organization_id: account.organizationId,
      organization_name: account.organizationName,
      session_id: account.sessionId,
      has_token: account.hasToken,
    },
  ]);
}

/** Returns false when `sessionId` is no longer the current session. */
export async function markTokenInvalid(
  transaction: Transaction,
  sessionId: string,
): Promise<boolean> {
  const { changedRowCount } = await transaction.runStatement(
    'UPDATE account SET has_token = 0 WHERE session_id = ?',
    [sessionId],
  );
  return changedRowCount > 0;
}

export async function readFeedCursor(reader: Reader): Promise<string | undefined> {
  const row = await reader.selectFirstRow<{ cursor: string | null }>(
    'SELECT feed_cursor AS cursor FROM account',
  );
  return row?.cursor ?? undefined;
}

export async function writeFeedCursor(
  transaction: Transaction,
  cursor: string | null,
): Promise<void> {
  await transaction.runStatement('UPDATE account SET feed_cursor = ?', [cursor]);
}
