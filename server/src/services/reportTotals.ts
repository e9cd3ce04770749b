import { setTimeout as waitForTimeout } from 'node:timers/promises';

import type { ServerContext } from '../context.ts';
import { runTransaction, type Transaction } from '../db/pool.ts';
import {
  deleteReportEntries,
  dequeueRegistrationIds,
  insertReportEntries,
  selectLastQueueId,
} from '../db/reports/queue.ts';
import { selectReportRegistrations } from '../db/reports/registrations.ts';
import { createReportEntry } from '../reports/contributions.ts';

const BATCH_SIZE = 250;
const REFRESH_INTERVAL_MS = 15_000;

/** Returns whether more of the queue may remain. */
async function refreshBatch(transaction: Transaction, lastQueueId: number): Promise<boolean> {
  const queuedIds = await dequeueRegistrationIds(transaction, lastQueueId, BATCH_SIZE);
  if (queuedIds.length === 0) return false;
  const ids = [...new Set(queuedIds)];
  const registrations = await selectReportRegistrations(transaction, ids, 'public');
  await deleteReportEntries(transaction, ids);
  await insertReportEntries(transaction, registrations.map(createReportEntry));
  return queuedIds.length === BATCH_SIZE;
}

/** Makes the report tables reflect every write that was committed before the call. */
export async function refreshReportTotals(
  { reportPool }: ServerContext,
  signal?: AbortSignal,
): Promise<void> {
  const lastQueueId = await selectLastQueueId(reportPool);
  if (lastQueueId === null) return;
  let hasMore = true;
  while (hasMore && !signal?.aborted) {
    hasMore = await runTransaction(reportPool, (transaction) =>
      refreshBatch(transaction, lastQueueId),
    );
  }
}

/** Keeps the queue short, so that no visitor waits for a long backlog. Resolves after an abort. */
export async function refreshReportTotalsUntilAborted(
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await refreshReportTotals(context, signal).catch((error: unknown) =>
      context.logger.error({ err: error }, 'Refreshing the report totals failed'),
    );
    await waitForTimeout(REFRESH_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
  }
}
