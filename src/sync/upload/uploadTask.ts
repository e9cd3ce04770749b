import { readUploadQueue, requeueInterruptedUploads } from '@/database/sync/uploadQueue';
import type { ServiceContext } from '@/services/context';
import { callWithSession, NoSessionError } from '@/services/session';

import { type BackgroundTask, createBackgroundTask } from '../backgroundTask';
import type { SyncStore } from '../syncState';
import { processQueue, RECONNECT_DELAY_MS } from './processQueue';

export interface UploadTask extends BackgroundTask {
  /** Runs without the Wi-Fi setting: for one registration and its remeasurements, or for all. */
  requestManual(registrationId?: string): Promise<void>;
}

/** Runs never overlap, so an item that is uploading before a run was interrupted. */
async function recoverInterruptedUploads({ database }: ServiceContext): Promise<void> {
  const queue = await readUploadQueue(database);
  if (queue.some(({ status }) => status === 'uploading')) {
    await database.runTransaction(['registrations'], requeueInterruptedUploads);
  }
}

export function createUploadTask(context: ServiceContext, store: SyncStore): UploadTask {
  const manualRequests: { registrationId?: string }[] = [];

  const task = createBackgroundTask(context.device.clock, async (isStopped) => {
    const requests = manualRequests.splice(0);
    let hasStorageError = false;
    try {
      await recoverInterruptedUploads(context);
      return await callWithSession(context, (session) =>
        processQueue(
          { ...context, session },
          {
            store,
            isStopped,
            isManual: (item) =>
              requests.some(
                ({ registrationId }) => !registrationId || registrationId === item.registrationId,
              ),
          },
        ),
      );
    } catch (error) {
      // Network failures are stored on their items, so any other error comes from the phone.
      hasStorageError = !(error instanceof NoSessionError);
      return hasStorageError ? RECONNECT_DELAY_MS : Infinity;
    } finally {
      store.setState({ uploadProgress: null, hasStorageError });
    }
  });

  return {
    ...task,
    requestManual(registrationId) {
      manualRequests.push({ registrationId });
      return task.requestRun();
    },
  };
}
