import type { UploadConditions } from '@/domain/sync/waitReason';

import { useAccount } from './useAccount';
import { useSettings } from './useSettings';
import { useSyncState } from './useSyncState';

export function useUploadConditions(): UploadConditions {
  const { wifiOnly } = useSettings();
  const connectionType = useSyncState('connectionType');
  return {
    account: useAccount(),
    isOffline: connectionType === 'none',
    isWaitingForWifi: wifiOnly && connectionType === 'cellular',
    isServerUnreachable: useSyncState('isServerUnreachable'),
    hasStorageError: useSyncState('hasStorageError'),
  };
}
