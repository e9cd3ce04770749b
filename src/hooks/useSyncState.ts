import { useStore } from 'zustand';

import type { SyncState } from '@/sync/syncState';

import { useDependencies } from './useDependencies';

export function useSyncState<Key extends keyof SyncState>(key: Key): SyncState[Key] {
  return useStore(useDependencies().sync.store, (state) => state[key]);
}

export function useIsOffline(): boolean {
  return useSyncState('connectionType') === 'none';
}
