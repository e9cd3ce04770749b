import type { QueryClient } from '@tanstack/react-query';
import type { ComponentType } from 'react';

import { createApiClient, type ApiAdapter } from '@/api/client';
import type { GoogleMapProps } from '@/components/map/types';
import { openDatabase } from '@/database/openDatabase';
import { createQueryClient } from '@/database/queryClient';
import type { Device } from '@/device/types';
import type { ServiceContext } from '@/services/context';
import { deleteUnlinkedPhotoFiles, recoverPendingPhoto } from '@/services/photos';
import { createCatalogueDownloader, type CatalogueDownloader } from '@/sync/catalogue';
import { createSyncEngine, type SyncEngine } from '@/sync/engine';

interface DependencyOptions {
  device: Device;
  apiBaseUrl: string;
  apiAdapter?: ApiAdapter;
  /** Absent when the build has no Google Maps key for the platform. */
  GoogleMap?: ComponentType<GoogleMapProps>;
}

export interface Dependencies
  extends ServiceContext, Pick<DependencyOptions, 'apiBaseUrl' | 'GoogleMap'> {
  queryClient: QueryClient;
  catalogue: CatalogueDownloader;
  sync: SyncEngine;
}

/** Builds the long-lived objects once, outside React. Background work starts when `App` mounts. */
export async function createDependencies({
  device,
  apiBaseUrl,
  apiAdapter,
  GoogleMap,
}: DependencyOptions): Promise<Dependencies> {
  const database = await openDatabase(device);
  const api = createApiClient({ baseUrl: apiBaseUrl, device, adapter: apiAdapter });
  const context = { device, database, api };
  for (const runLaunchTask of [deleteUnlinkedPhotoFiles, recoverPendingPhoto]) {
    // A failure, as on a full disk, must not keep the app from opening.
    await runLaunchTask(context).catch((error: unknown) => console.warn(error));
  }
  const catalogue = createCatalogueDownloader(context);

  return {
    ...context,
    apiBaseUrl,
    GoogleMap,
    queryClient: createQueryClient(database),
    catalogue,
    // A downloaded registration can name a species that has just joined the phones' catalogue.
    sync: createSyncEngine(context, {
      onChangesDownloaded: () => void catalogue.downloadChanges(),
    }),
  };
}
