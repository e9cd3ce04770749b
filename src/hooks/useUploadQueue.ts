import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { readAccount } from '@/database/account';
import {
  type QueuedRemeasurement,
  readQueuedRemeasurement,
} from '@/database/sync/queuedRemeasurements';
import {
  adoptQueuedRegistrations,
  readUploadQueue,
  requeueFailedItems,
} from '@/database/sync/uploadQueue';
import type { Account } from '@/domain/account';
import type { QueueItem } from '@/domain/sync/queueItem';
import { dropUnsentPhotos } from '@/services/dropUnsentPhotos';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';

export function useUploadQueue(): UseQueryResult<QueueItem[]> {
  return useDatabaseQuery({
    key: ['uploadQueue'],
    topics: ['registrations'],
    readData: readUploadQueue,
  });
}

export function useQueuedRemeasurement(id: string): UseQueryResult<QueuedRemeasurement | null> {
  return useDatabaseQuery({
    key: ['queuedRemeasurement', id],
    topics: ['registrations'],
    readData: (reader) => readQueuedRemeasurement(reader, id),
  });
}

/** Uploads the whole queue now, whatever the retry times and the Wi-Fi setting. */
export function useRetryUploads(): UseMutationResult<void, Error, void> {
  const { database, sync } = useDependencies();
  return useMutation({
    async mutationFn() {
      await database.runTransaction(['registrations'], requeueFailedItems);
      await sync.uploadNow();
      // Downloads that failed for the same cause would otherwise show it until their next retry.
      void sync.syncRegistrations();
    },
  });
}

/** Gives the queued registrations made while signed out to the account, if `askUser` agrees. */
export function useAdoptRegistrations(
  askUser: (account: Account, registrationCount: number) => Promise<boolean>,
): UseMutationResult<void, Error, void> {
  const { database } = useDependencies();
  return useMutation({
    async mutationFn() {
      const unownedItems = (await readUploadQueue(database)).filter((item) => !item.ownerId);
      if (unownedItems.length === 0) return;
      const account = await readAccount(database);
      if (account && (await askUser(account, unownedItems.length))) {
        await database.runTransaction(['registrations'], adoptQueuedRegistrations);
      }
    },
  });
}

export function useDropUnsentPhotos(): UseMutationResult<void, Error, string> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (id) => dropUnsentPhotos(dependencies, id) });
}
