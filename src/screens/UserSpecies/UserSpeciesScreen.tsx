import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScreenHeader } from '@/components/base';
import { useUserSpecies } from '@/hooks/useUserSpecies';
import type { RootScreenProps } from '@/navigation/types';

import { UserSpeciesForm } from './UserSpeciesForm';

export function UserSpeciesScreen({
  navigation,
  route,
}: RootScreenProps<'UserSpecies'>): ReactElement {
  const { t } = useTranslation('species');
  const query = useUserSpecies();
  const storedEntry = query.data?.find(({ id }) => id === route.params.userSpeciesId);
  // A removed entry stays on screen while the screen closes.
  const [entry, setEntry] = useState(storedEntry);
  if (storedEntry && storedEntry !== entry) setEntry(storedEntry);
  const header = <ScreenHeader title={t('entry.title')} onBack={navigation.goBack} />;

  if (entry) return <UserSpeciesForm entry={entry} header={header} />;
  return (
    <Screen header={header} scrollable={false}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="leaf-off"
            title={t('entry.missingTitle')}
            message={t('entry.missingMessage')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
