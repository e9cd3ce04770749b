import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScreenHeader } from '@/components/base';
import type { Registration } from '@/domain/registration';
import { useRegistration } from '@/hooks/useRegistration';

interface RegistrationLoaderProps {
  registrationId: string;
  /** The header's title while there is no content. */
  title: string;
  /** Returns a whole screen, or undefined when the registration lacks what that screen shows. */
  children: (registration: Registration) => ReactNode;
}

/** Gives a registration's screens their loading, error and missing states. */
export function RegistrationLoader({
  registrationId,
  title,
  children,
}: RegistrationLoaderProps): ReactElement {
  const { t } = useTranslation(['monitoring', 'common']);
  const navigation = useNavigation();
  const query = useRegistration(registrationId);
  const content = query.data && children(query.data);
  if (content) return <>{content}</>;

  return (
    <Screen scrollable={false} header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="map-marker-question-outline"
            iconTone="muted"
            title={t('missing.title')}
            message={t('missing.message')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
