import { useStore } from 'zustand';

import type { CatalogueProgress } from '@/sync/catalogue';

import { useDependencies } from './useDependencies';

export function useCatalogueProgress(): CatalogueProgress & { retry: () => void } {
  const { catalogue } = useDependencies();
  return { ...useStore(catalogue.progress), retry: () => void catalogue.download() };
}
