import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import { useAdoptionDialog } from '@/components/sync/useAdoptionDialog';
import type { SyncSummary } from '@/components/sync/useSyncSummary';
import { useAccount } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useSyncState';
import { useRetryUploads } from '@/hooks/useUploadQueue';

const RETRYABLE_ACTIVITIES: SyncSummary['activity'][] = [
  'storage',
  'manual',
  'wifi',
  'server',
  'retryAt',
];

interface UploadsAction {
  label: string;
  onPress: () => void;
  busy?: boolean;
}

/** The screen's primary action, or null when the user has nothing to do. */
export function useUploadsAction({ activity }: SyncSummary): UploadsAction | null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { showSaveFailure } = useDialogs();
  const showAdoptionDialog = useAdoptionDialog();
  const retry = useRetryUploads();
  const account = useAccount();
  const isOffline = useIsOffline();

  function retryUploads(): void {
    retry.mutate(undefined, { onError: showSaveFailure });
  }

  if (!account?.hasToken) {
    return { label: t('signIn'), onPress: () => navigation.navigate('SignIn') };
  }
  if (activity === 'confirmation') {
    return { label: t('adoption.review'), onPress: () => void showAdoptionDialog() };
  }
  if (isOffline || !RETRYABLE_ACTIVITIES.includes(activity)) return null;
  const label = t(activity === 'wifi' ? 'uploadNow' : 'retryNow');
  return { label, busy: retry.isPending, onPress: retryUploads };
}
