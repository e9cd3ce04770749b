import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectionType } from '@/device/types';

export interface TransferProgress {
  doneCount: number;
  totalCount: number;
}

/** What the engine is doing now. Everything that must survive a restart is in SQLite. */
export interface SyncState {
  /** Null until the phone has reported it. */
  connectionType: ConnectionType | null;
  /** The phone reports a connection, but the API does not answer through it. */
  isServerUnreachable: boolean;
  /** The queue could not read or write the phone's storage. */
  hasStorageError: boolean;
  uploadProgress: TransferProgress | null;
  downloadProgress: TransferProgress | null;
  downloadErrorCode: string | null;
  isSyncingProjects: boolean;
  projectsErrorCode: string | null;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    connectionType: null,
    isServerUnreachable: false,
    hasStorageError: false,
    uploadProgress: null,
    downloadProgress: null,
    downloadErrorCode: null,
    isSyncingProjects: false,
    projectsErrorCode: null,
  }));
}
