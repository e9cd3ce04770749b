import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';

/** Returns a function that resolves to true when the user agrees to lose the unsaved changes. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation('forms');
  const { askConfirmation } = useDialogs();
  return () =>
    askConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
}
