import type { Instant } from '@common/types.ts';

import type { Reader, Transaction } from '../database';
import { upsertRows } from '../upsertRows';

/** Null unless the user has started a new visit to the registration on this phone. */
export async function readPreviousVisitEnd(
  reader: Reader,
  registrationId: string,
): Promise<Instant | null> {
  const row = await reader.selectFirstRow<{ previousVisitEnd: Instant }>(
    'SELECT previous_visit_end AS previousVisitEnd FROM visit_restarts WHERE registration_id = ?',
    [registrationId],
  );
  return row?.previousVisitEnd ?? null;
}

export function writePreviousVisitEnd(
  transaction: Transaction,
  registrationId: string,
  previousVisitEnd: Instant,
): Promise<void> {
  return upsertRows(transaction, 'visit_restarts', [
    { registration_id: registrationId, previous_visit_end: previousVisitEnd },
  ]);
}
