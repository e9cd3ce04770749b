import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryStateScreen } from '@/components/monitoring/QueryStateScreen';
import { useRegistration } from '@/hooks/useRegistration';
import type { RootScreenProps } from '@/navigation/types';

import { TreeDetail } from './TreeDetail';

export function TreeDetailScreen({ route }: RootScreenProps<'TreeDetail'>): ReactElement {
  const { t } = useTranslation('detail');
  const { registrationId, plantLocationId } = route.params;
  const query = useRegistration(registrationId);
  const tree = query.data?.plantLocations.find(({ id }) => id === plantLocationId);

  if (!query.data || !tree) return <QueryStateScreen title={t('treeTitle')} query={query} />;
  return <TreeDetail registration={query.data} tree={tree} />;
}
