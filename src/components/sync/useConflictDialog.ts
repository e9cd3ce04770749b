import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import { useDownloadAgain } from '@/hooks/useIntegrity';

/** Returns a function that offers to replace a registration with the version on the server. */
export function useConflictDialog(): (registrationId: string) => Promise<void> {
  const { t } = useTranslation('sync');
  const { askConfirmation, showSaveFailure } = useDialogs();
  const download = useDownloadAgain();

  return async (registrationId) => {
    const isConfirmed = await askConfirmation({
      title: t('conflict.title'),
      message: t('conflict.message'),
      confirmLabel: t('conflict.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    download.mutate(registrationId, { onError: showSaveFailure });
  };
}
