import { useStore } from 'zustand';

import type { CatalogueProgress } from '@/sync/catalogue';

import { useDependencies } from './useDependencies';

export function useCatalogueProgress(): CatalogueProgress & { retryDownload: () => void } {
  const { catalogue } = useDependencies();
  return { ...useStore(catalogue.progress), retryDownload: () => void catalogue.downloadChanges() };
}
