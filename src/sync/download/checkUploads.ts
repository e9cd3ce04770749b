import chunk from 'lodash/chunk';

import { MAX_UPLOAD_CHECK_ID_COUNT } from '@common/limits.ts';

import { fetchMissingIds } from '@/api/registrations';
import { readStoredValue, writeStoredValue } from '@/database/settings';
import { readOwnUploadIds, requeueMissingUploads } from '@/database/sync/missingUploads';
import { type SessionContext, writeInSession } from '@/services/session';

const CHECKED_EPOCH_KEY = 'checkedDatabaseEpoch';

/**
 * A server that was restored from a backup lacks the later uploads. Once per `databaseEpoch`, this
 * asks for them and queues them again.
 */
export async function checkUploads(context: SessionContext, databaseEpoch: string): Promise<void> {
  const { api, database, session } = context;
  const checkedEpoch = await readStoredValue<string>(database, CHECKED_EPOCH_KEY);
  if (databaseEpoch === '' || databaseEpoch === checkedEpoch) return;

  const uploadIds = await readOwnUploadIds(database);
  const missingIds: string[] = [];
  for (const ids of chunk(uploadIds, MAX_UPLOAD_CHECK_ID_COUNT)) {
    missingIds.push(...(await fetchMissingIds(api, session.token, ids)));
  }
  // One transaction, so that no remeasurement is sent before its registration is queued.
  await writeInSession(context, ['registrations'], async (transaction) => {
    await requeueMissingUploads(transaction, missingIds);
    await writeStoredValue(transaction, CHECKED_EPOCH_KEY, databaseEpoch);
  });
}
