import chunk from 'lodash/chunk';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/api/apiError';
import { fetchSpeciesPage, type SpeciesPage } from '@/api/species';
import {
  type CatalogueCheckpoint,
  readCatalogueCheckpoint,
  writeCatalogueCheckpoint,
} from '@/database/species/catalogueDownload';
import { writeSpecies } from '@/database/species/species';
import { moveUserSpeciesToAccepted } from '@/database/species/userSpecies';
import type { Unsubscribe } from '@/device/types';
import type { ServiceContext } from '@/services/context';

/** Keeps each transaction short, because a save waits behind it in the database queue. */
const SPECIES_PER_TRANSACTION = 500;
const RETRY_DELAY_MS = 60_000;

export interface CatalogueProgress {
  status: 'checking' | 'downloading' | 'complete' | 'offline' | 'serverError' | 'storageError';
  /** Null until the first page has been stored. */
  checkpoint: CatalogueCheckpoint | null;
}

export interface CatalogueDownloader {
  progress: StoreApi<CatalogueProgress>;
  /** Downloads now, and again on a network change, on foreground and after a failure. */
  start(): void;
  stop(): void;
  /** Fetches the changes since the stored cursor. A failure is reported through `progress`. */
  downloadChanges(): Promise<void>;
}

function classifyFailure(error: unknown): CatalogueProgress['status'] {
  if (!(error instanceof ApiError)) return 'storageError';
  return error.kind === 'unreachable' ? 'offline' : 'serverError';
}

export function createCatalogueDownloader(context: ServiceContext): CatalogueDownloader {
  const { api, database, device } = context;
  const progress = createStore<CatalogueProgress>(() => ({ status: 'checking', checkpoint: null }));
  let subscriptions: Unsubscribe[] = [];
  let cancelRetry: Unsubscribe | undefined;
  let activeDownload: Promise<void> | null = null;
  let isStopped = false;
  let wasTriggeredDuringDownload = false;

  /** The cursor is stored last, so an interrupted page is fetched and written again. */
  async function storePage(page: SpeciesPage): Promise<void> {
    for (const items of chunk(page.items, SPECIES_PER_TRANSACTION)) {
      if (isStopped) return;
      await database.runTransaction([], (transaction) => writeSpecies(transaction, items));
    }
    const previous = progress.getState().checkpoint;
    const previousCount = previous?.remainingCount ? previous.downloadedCount : 0;
    const checkpoint = {
      cursor: page.resumeCursor,
      downloadedCount: previousCount + page.items.length,
      remainingCount: page.remainingCount,
    };
    await database.runTransaction(['species'], async (transaction) => {
      await moveUserSpeciesToAccepted(transaction);
      await writeCatalogueCheckpoint(transaction, checkpoint);
    });
    progress.setState({ checkpoint });
  }

  async function downloadPages(): Promise<CatalogueProgress['status']> {
    const checkpoint = await readCatalogueCheckpoint(database);
    const isOffline = (await device.network.getConnectionType()) === 'none';
    progress.setState({ checkpoint, status: isOffline ? 'offline' : 'downloading' });
    if (isOffline) return 'offline';

    while (!isStopped) {
      const cursor = progress.getState().checkpoint?.cursor;
      const page = await fetchSpeciesPage(api, cursor);
      if (page.resumeCursor !== cursor) await storePage(page);
      if (page.nextCursor === null && !isStopped) return 'complete';
    }
    return 'checking';
  }

  async function runDownload(): Promise<void> {
    cancelRetry?.();
    const status = await downloadPages().catch(classifyFailure);
    activeDownload = null;
    progress.setState({ status });
    if (status !== 'complete' && subscriptions.length > 0) {
      // A switch from Wi-Fi to mobile data is reported before the request that it breaks fails.
      if (wasTriggeredDuringDownload) triggerDownload();
      else cancelRetry = device.clock.startTimer(triggerDownload, RETRY_DELAY_MS);
    }
  }

  function downloadChanges(): Promise<void> {
    isStopped = false;
    wasTriggeredDuringDownload = activeDownload !== null;
    activeDownload ??= runDownload();
    return activeDownload;
  }

  function triggerDownload(): void {
    void downloadChanges();
  }

  return {
    progress,
    downloadChanges,
    start() {
      subscriptions.push(
        device.network.watchConnectionType(triggerDownload),
        device.system.watchForeground(triggerDownload),
      );
      triggerDownload();
    },
    stop() {
      isStopped = true;
      cancelRetry?.();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = [];
    },
  };
}
