import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryStateScreen } from '@/components/monitoring/QueryStateScreen';
import { useRegistrationActions } from '@/components/registration/useRegistrationActions';
import { useRegistration } from '@/hooks/useRegistration';
import type { RootScreenProps } from '@/navigation/types';

import { RegistrationDetail } from './RegistrationDetail';

export function RegistrationDetailScreen({
  route,
  navigation,
}: RootScreenProps<'RegistrationDetail'>): ReactElement {
  const { t } = useTranslation('detail');
  const query = useRegistration(route.params.registrationId);
  // Here, because deleting the record unmounts RegistrationDetail before `onDeleted` is called.
  const actions = useRegistrationActions({ onDeleted: navigation.goBack });
  const registration = query.data;

  if (!registration) return <QueryStateScreen title={t('title')} query={query} />;
  return (
    <RegistrationDetail
      registration={registration}
      onShowActions={() => actions.showActions(registration)}
      onAction={(action) => actions.runAction(action, registration)}
    />
  );
}
