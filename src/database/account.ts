import type { Account } from '@/domain/account';

import type { Reader } from './database';

export async function readAccount(reader: Reader): Promise<Account | null> {
  const row = await reader.selectFirstRow<Omit<Account, 'hasToken'> & { hasToken: number }>(
    `SELECT user_id AS userId, email, organization_id AS organizationId,
       organization_name AS organizationName, session_id AS sessionId, has_token AS hasToken
     FROM account`,
  );
  return row && { ...row, hasToken: row.hasToken === 1 };
}
