import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen, useDialogs } from '@/components/base';
import { SpeciesSearch } from '@/components/species/SpeciesSearch';
import { useAddCatalogueSpecies } from '@/hooks/useSpeciesMutations';
import { useUserSpecies } from '@/hooks/useUserSpecies';

import { SpeciesIntroduction } from './SpeciesIntroduction';

export function SpeciesScreen(): ReactElement {
  const { t } = useTranslation('species');
  const navigation = useNavigation();
  const { showSaveFailure, showToast } = useDialogs();
  const addSpecies = useAddCatalogueSpecies();
  const hasNoSpecies = useUserSpecies().data?.length === 0;

  return (
    <TabScreen title={t('title')} scrollable={false}>
      <SpeciesSearch
        idleContent={hasNoSpecies && <SpeciesIntroduction />}
        matchAction="add"
        onPressMatch={({ species }) =>
          addSpecies.mutate(species.id, {
            onSuccess: () => showToast(t('added')),
            onError: showSaveFailure,
          })
        }
        onPressUserSpecies={({ id }) => navigation.navigate('UserSpecies', { userSpeciesId: id })}
        onAddUnlisted={() => showToast(t('added'))}
      />
    </TabScreen>
  );
}
