import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActionMenu, useDialogs } from '@/components/base';
import type { Registration } from '@/domain/registration';
import {
  isActionLocked,
  listRegistrationActions,
  type RegistrationAction,
} from '@/domain/registrationActions';
import { useAccount } from '@/hooks/useAccount';
import { useSetKeepLocal, useUploadRegistration } from '@/hooks/useRegistrationMutations';

import { ACTION_ICONS } from './icons';
import { useRegistrationTitle } from './RegistrationTitle';
import { useRegistrationRemoval } from './useRegistrationRemoval';

interface RegistrationActions {
  showActions: (registration: Registration) => void;
  runAction: (action: RegistrationAction, registration: Registration) => void;
}

/** `onDeleted` is called after a deletion or a withdrawal. */
export function useRegistrationActions({
  onDeleted,
}: { onDeleted?: () => void } = {}): RegistrationActions {
  const { t } = useTranslation('list');
  const navigation = useNavigation();
  const { showMessage, showSaveFailure, showToast } = useDialogs();
  const showActionMenu = useActionMenu();
  const getTitle = useRegistrationTitle();
  const account = useAccount();
  const upload = useUploadRegistration();
  const setKeepLocal = useSetKeepLocal();
  const { confirmDeletion, confirmWithdrawal } = useRegistrationRemoval(onDeleted);

  function runAction(action: RegistrationAction, registration: Registration): void {
    if (isActionLocked(action, registration)) {
      return void showMessage({ title: t('locked.title'), message: t('locked.message') });
    }
    const registrationId = registration.id;
    switch (action) {
      case 'continueDraft':
      case 'editDetails':
        return navigation.navigate('RegistrationFlow', { registrationId });
      case 'editPolygon':
        return navigation.navigate('RegistrationFlow', { registrationId, step: 'polygon' });
      case 'fix':
        return navigation.navigate('IntegrityCheck', { registrationId });
      case 'remeasure':
        return navigation.navigate('Visit', { registrationId });
      case 'export':
        return navigation.navigate('Export', { registrationId });
      case 'upload':
        return upload.mutate(registrationId, { onError: showSaveFailure });
      case 'keepLocal':
      case 'allowUpload':
        return setKeepLocal.mutate(
          { id: registrationId, keepLocal: action === 'keepLocal' },
          { onError: showSaveFailure, onSuccess: () => showToast(t(`completed.${action}`)) },
        );
      case 'delete':
        return void confirmDeletion(registration);
      case 'withdraw':
        return void confirmWithdrawal(registration);
    }
  }

  function showActions(registration: Registration): void {
    const actions = listRegistrationActions(registration, account?.userId ?? null);
    showActionMenu(
      getTitle(registration),
      actions.map((action) => ({
        label: t(`actions.${action}`),
        icon: ACTION_ICONS[action],
        destructive: action === 'delete' || action === 'withdraw',
        onSelect: () => runAction(action, registration),
      })),
    );
  }

  return { showActions, runAction };
}
