import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RegistrationLoader } from '@/components/monitoring/RegistrationLoader';
import type { RootScreenProps } from '@/navigation/types';

import { TreeDetail } from './TreeDetail';

export function TreeDetailScreen({ route }: RootScreenProps<'TreeDetail'>): ReactElement {
  const { t } = useTranslation('detail');
  const { registrationId, plantLocationId } = route.params;

  return (
    <RegistrationLoader registrationId={registrationId} title={t('treeTitle')}>
      {(registration) => {
        const tree = registration.plantLocations.find(({ id }) => id === plantLocationId);
        return tree && <TreeDetail registration={registration} tree={tree} />;
      }}
    </RegistrationLoader>
  );
}
