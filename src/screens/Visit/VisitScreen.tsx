import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryStateScreen } from '@/components/monitoring/QueryStateScreen';
import { useRegistration } from '@/hooks/useRegistration';
import { useStoredVisit } from '@/hooks/useRemeasurements';
import type { RootScreenProps } from '@/navigation/types';

import { Visit } from './Visit';

export function VisitScreen({ route }: RootScreenProps<'Visit'>): ReactElement {
  const { t } = useTranslation('monitoring');
  const { registrationId, plantLocationId } = route.params;
  const query = useRegistration(registrationId);
  const visitQuery = useStoredVisit(registrationId);

  if (!query.data?.plantLocations.length)
    return <QueryStateScreen title={t('title')} query={query} />;
  if (!visitQuery.data) return <QueryStateScreen title={t('title')} query={visitQuery} />;
  return (
    <Visit
      registration={query.data}
      storedVisit={visitQuery.data}
      requestedTreeId={plantLocationId}
    />
  );
}
