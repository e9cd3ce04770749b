import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import { useAdoptRegistrations } from '@/hooks/useUploadQueue';

/** Returns a function that asks whether to upload the registrations made while signed out. */
export function useAdoptionDialog(): () => Promise<void> {
  const { t } = useTranslation('sync');
  const { askConfirmation, showSaveFailure } = useDialogs();
  const adoption = useAdoptRegistrations(({ email, organizationName }, count) =>
    askConfirmation({
      title: t('adoption.title', { count }),
      message: t('adoption.message', { count, email, organization: organizationName }),
      confirmLabel: t('adoption.confirm'),
      cancelLabel: t('adoption.cancel'),
    }),
  );
  return () => adoption.mutateAsync().catch(showSaveFailure);
}
