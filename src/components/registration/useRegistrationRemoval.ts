import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import type { Registration } from '@/domain/registration';
import { useDeleteRegistration, useWithdrawRegistration } from '@/hooks/useRegistrationMutations';
import { useSyncErrorText } from '@/hooks/useSyncErrorText';

import { useRegistrationTitle } from './RegistrationTitle';

interface RegistrationRemoval {
  confirmDeletion: (registration: Registration) => Promise<void>;
  confirmWithdrawal: (registration: Registration) => Promise<void>;
}

export function useRegistrationRemoval(onRemoved?: () => void): RegistrationRemoval {
  const { t } = useTranslation(['list', 'common']);
  const { askConfirmation, showMessage, showToast } = useDialogs();
  const getTitle = useRegistrationTitle();
  const getErrorText = useSyncErrorText();
  const deletion = useDeleteRegistration();
  const withdrawal = useWithdrawRegistration();

  async function confirmDeletion(registration: Registration): Promise<void> {
    const kind = registration.status === 'draft' ? 'draft' : registration.type;
    const isConfirmed = await askConfirmation({
      title: t('deletion.title', { name: getTitle(registration) }),
      message: t(`deletion.${kind}`),
      confirmLabel: t('actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deletion.mutateAsync(registration.id);
      showToast(t('completed.delete'));
      onRemoved?.();
    } catch {
      showToast(t('deletion.failed'), 'danger');
    }
  }

  async function confirmWithdrawal(registration: Registration): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('withdrawal.title', { name: getTitle(registration) }),
      message: t('withdrawal.message', { platformId: registration.platformId }),
      confirmLabel: t('actions.withdraw'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await withdrawal.mutateAsync(registration.id);
      showToast(t('completed.withdraw'));
      onRemoved?.();
    } catch (error) {
      await showMessage({ title: t('withdrawal.failed'), message: getErrorText(error) });
    }
  }

  return { confirmDeletion, confirmWithdrawal };
}
