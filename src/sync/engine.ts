import type { Topic } from '@/database/database';
import type { ConnectionType, Unsubscribe } from '@/device/types';
import type { ServiceContext } from '@/services/context';

import { createFeedTask, createProjectsTask } from './download/downloadTasks';
import { createSyncStore, type SyncStore } from './syncState';
import { createUploadTask } from './upload/uploadTask';

/** No method rejects: a failure is stored on its queue item or reported through `store`. */
export interface SyncEngine {
  store: SyncStore;
  /** Syncs now, and again after a save, a sign-in, a network change, foreground or a timer. */
  start(): void;
  stop(): void;
  /** Uploads what is due and downloads the changes. */
  syncRegistrations(): Promise<void>;
  /** Uploads what is due, for one registration or for all, whatever the Wi-Fi setting. */
  uploadNow(registrationId?: string): Promise<void>;
  /** Downloads the organization's changes. Resolves to whether that succeeded. */
  downloadNow(): Promise<boolean>;
  /** Resolves to whether the projects were downloaded. */
  syncProjects(): Promise<boolean>;
}

export function createSyncEngine(
  context: ServiceContext,
  { onChangesDownloaded }: { onChangesDownloaded?: () => void } = {},
): SyncEngine {
  const { database, device } = context;
  const store = createSyncStore();
  const uploadTask = createUploadTask(context, store);
  const projectsTask = createProjectsTask(context, store);
  const feedTask = createFeedTask(context, store, onChangesDownloaded);
  const tasks = [uploadTask, projectsTask, feedTask];
  let subscriptions: Unsubscribe[] = [];

  async function syncRegistrations(): Promise<void> {
    await Promise.all(tasks.map((task) => task.requestRun()));
  }

  function handleConnectionType(connectionType: ConnectionType): void {
    store.setState({ connectionType });
    void syncRegistrations();
  }

  /** The network listener reports no initial state, and misses changes in the background. */
  function checkConnectionType(): void {
    void device.network.getConnectionType().then(handleConnectionType);
  }

  function handleDatabaseChange(topics: Topic[]): void {
    if (topics.includes('account')) void syncRegistrations();
    if (topics.includes('registrations') || topics.includes('settings')) {
      void uploadTask.requestRun();
    }
  }

  return {
    store,
    syncRegistrations,
    uploadNow: uploadTask.requestManual,
    downloadNow: feedTask.requestManual,
    syncProjects: projectsTask.requestManual,
    start() {
      tasks.forEach((task) => task.start());
      subscriptions = [
        database.watchChanges(handleDatabaseChange),
        device.network.watchConnectionType(handleConnectionType),
        device.system.watchForeground(checkConnectionType),
      ];
      checkConnectionType();
    },
    stop() {
      tasks.forEach((task) => task.stop());
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
