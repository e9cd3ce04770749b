import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RegistrationLoader } from '@/components/monitoring/RegistrationLoader';
import { useRegistrationActions } from '@/components/registration/useRegistrationActions';
import type { RootScreenProps } from '@/navigation/types';

import { RegistrationDetail } from './RegistrationDetail';

export function RegistrationDetailScreen({
  route,
  navigation,
}: RootScreenProps<'RegistrationDetail'>): ReactElement {
  const { t } = useTranslation('detail');
  // Here, because deleting the record unmounts RegistrationDetail before `onDeleted` is called.
  const actions = useRegistrationActions({ onDeleted: navigation.goBack });

  return (
    <RegistrationLoader registrationId={route.params.registrationId} title={t('title')}>
      {(registration) => (
        <RegistrationDetail
          registration={registration}
          onShowActions={() => actions.showActions(registration)}
          onAction={(action) => actions.runAction(action, registration)}
        />
      )}
    </RegistrationLoader>
  );
}
