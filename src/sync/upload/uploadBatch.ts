import partition from 'lodash/partition';

import { isServerHealthy } from '@/api/health';
import { resetPhotoUploads } from '@/database/sync/photoTransfers';
import { claimItems, writeFailure } from '@/database/sync/uploadQueue';
import type { QueueTable } from '@/domain/sync/queueItem';
import type { UploadFailure } from '@/domain/sync/uploadState';
import { type SessionContext, writeInSession } from '@/services/session';

import { sendRegistration } from './sendRegistration';
import { sendRemeasurements } from './sendRemeasurements';

/** One registration, or several remeasurements. */
export interface UploadBatch {
  tableName: QueueTable;
  ids: string[];
}

async function sendItems(
  context: SessionContext,
  { tableName, ids }: UploadBatch,
): Promise<UploadFailure[]> {
  const [firstId] = ids;
  if (firstId === undefined) return [];
  return tableName === 'registrations'
    ? sendRegistration(context, firstId)
    : sendRemeasurements(context, ids);
}

/** The server deletes unreferenced photos, which an upload that resumes weeks later can meet. */
async function resendWithPhotos(
  context: SessionContext,
  tableName: QueueTable,
  failures: UploadFailure[],
): Promise<UploadFailure[]> {
  const [photoFailures, others] = partition(failures, { code: 'photo_not_found' });
  if (photoFailures.length === 0) return failures;
  const ids = photoFailures.map(({ id }) => id);
  await writeInSession(context, [], (transaction) =>
    resetPhotoUploads(transaction, tableName, ids),
  );
  return [...others, ...(await sendItems(context, { tableName, ids }))];
}

/**
 * A request that fails while the server is reachable counts as an attempt. Otherwise an item that
 * always breaks its connection would look like being offline and block the items behind it.
 */
async function reclassifyLostConnections(
  { api }: SessionContext,
  failures: UploadFailure[],
): Promise<UploadFailure[]> {
  const isAnyUnreachable = failures.some(({ kind }) => kind === 'unreachable');
  if (!isAnyUnreachable || !(await isServerHealthy(api))) return failures;
  return failures.map((failure) =>
    failure.kind === 'unreachable'
      ? { ...failure, kind: 'transient', code: 'connection_lost' }
      : failure,
  );
}

/** Takes `batch` from queued to uploaded or failed. Returns the failures that it stored. */
export async function uploadBatch(
  context: SessionContext,
  batch: UploadBatch,
): Promise<UploadFailure[]> {
  const { tableName } = batch;
  const ids = await writeInSession(context, ['registrations'], (transaction) =>
    claimItems(transaction, tableName, batch.ids),
  );
  let failures = await sendItems(context, { tableName, ids });
  failures = await resendWithPhotos(context, tableName, failures);
  failures = await reclassifyLostConnections(context, failures);
  if (failures.length === 0) return [];

  const nowMs = context.device.clock.getTimeMs();
  await writeInSession(context, ['registrations'], async (transaction) => {
    for (const failure of failures) await writeFailure(transaction, tableName, failure, nowMs);
  });
  return failures;
}
