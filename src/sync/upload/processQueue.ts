import min from 'lodash/min';

import { isServerHealthy } from '@/api/health';
import { readSettings } from '@/database/settings';
import { readUploadQueue } from '@/database/sync/uploadQueue';
import type { QueueItem } from '@/domain/sync/queueItem';
import { calculateAttemptDelayMs } from '@/domain/sync/uploadState';
import { expireSession, type SessionContext } from '@/services/session';

import type { SyncStore } from '../syncState';
import { uploadBatch } from './uploadBatch';

/** Small enough that a brief connection completes a batch together with its photos. */
const REMEASUREMENTS_PER_BATCH = 50;
export const RECONNECT_DELAY_MS = 60_000;

interface QueueOptions {
  store: SyncStore;
  /** A manual upload ignores the Wi-Fi setting. */
  isManual: (item: QueueItem) => boolean;
  isStopped: () => boolean;
}

async function selectAllowedItems(
  { database, device, session }: SessionContext,
  { isManual }: QueueOptions,
): Promise<QueueItem[]> {
  const connectionType = await device.network.getConnectionType();
  if (connectionType === 'none') return [];
  const isAutomaticAllowed = connectionType === 'wifi' || !(await readSettings(database)).wifiOnly;
  const queue = await readUploadQueue(database);
  return queue.filter(
    (item) => item.ownerId === session.userId && (isAutomaticAllowed || isManual(item)),
  );
}

/**
 * Uploads every item that is due. Resolves to the delay in milliseconds after which another call
 * has work, or Infinity when only an event can give it any.
 */
export async function processQueue(
  context: SessionContext,
  options: QueueOptions,
): Promise<number> {
  const { store, isStopped } = options;
  let doneCount = 0;

  while (!isStopped()) {
    const items = await selectAllowedItems(context, options);
    const nowMs = context.device.clock.getTimeMs();
    const delaysMs = items.map((item) => calculateAttemptDelayMs(item, nowMs));
    const dueItems = items.filter((_, index) => delaysMs[index] === 0);
    if (!dueItems[0]) return min(delaysMs) ?? Infinity;

    // Sending locks an item against editing, so none is sent while the server is unreachable.
    if (store.getState().isServerUnreachable && !(await isServerHealthy(context.api))) {
      return RECONNECT_DELAY_MS;
    }
    const uploadProgress = { doneCount, totalCount: doneCount + dueItems.length };
    store.setState({ isServerUnreachable: false, uploadProgress });

    const { tableName } = dueItems[0];
    const batchSize = tableName === 'registrations' ? 1 : REMEASUREMENTS_PER_BATCH;
    const ids = dueItems.slice(0, batchSize).map(({ id }) => id);
    const failures = await uploadBatch(context, { tableName, ids });
    doneCount += ids.length;

    if (failures.some(({ kind }) => kind === 'unauthorized')) {
      await expireSession(context, context.session.sessionId);
      break;
    }
    if (failures.some(({ kind }) => kind === 'unreachable')) {
      store.setState({ isServerUnreachable: true });
      return RECONNECT_DELAY_MS;
    }
  }
  return Infinity;
}
