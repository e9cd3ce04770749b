import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/base';
import { RegistrationLoader } from '@/components/monitoring/RegistrationLoader';
import { useStoredVisit } from '@/hooks/useRemeasurements';
import type { RootScreenProps } from '@/navigation/types';

import { Visit } from './Visit';

export function VisitScreen({ route }: RootScreenProps<'Visit'>): ReactElement {
  const { t } = useTranslation('monitoring');
  const { registrationId, plantLocationId } = route.params;
  const visitQuery = useStoredVisit(registrationId);

  return (
    <RegistrationLoader registrationId={registrationId} title={t('title')}>
      {(registration) =>
        registration.plantLocations.length > 0 && (
          <QueryState query={visitQuery}>
            {(storedVisit) => (
              <Visit
                registration={registration}
                storedVisit={storedVisit}
                requestedTreeId={plantLocationId}
              />
            )}
          </QueryState>
        )
      }
    </RegistrationLoader>
  );
}
