import truncate from 'lodash/truncate';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/base';
import type { Registration } from '@/domain/registration';

import { getSpeciesLabel, SpeciesName } from './SpeciesName';

/** A typed species name can be long enough to push a dialog's buttons off a small screen. */
const MAX_TITLE_LENGTH = 60;

/** Returns a function for the plain-text title: a species, or "1,200 trees · 3 species". */
export function useRegistrationTitle(): (registration: Registration) => string {
  const { t } = useTranslation('common');

  return ({ type, status, treeCount, plantedSpecies, plantLocations: [tree] }) => {
    if (type === 'single') {
      const label = tree && getSpeciesLabel(tree.species);
      if (label) return truncate(label, { length: MAX_TITLE_LENGTH, omission: '…' });
      if (status === 'draft') return t('type.single');
      return t(tree?.species.speciesId ? 'species.unknown' : 'species.missing');
    }
    if (plantedSpecies.length === 0) return t('type.multiple');
    return [
      t('treeCount', { count: treeCount }),
      t('speciesCount', { count: plantedSpecies.length }),
    ].join(' · ');
  };
}

interface RegistrationTitleProps extends ComponentProps<typeof Text> {
  registration: Registration;
}

export function RegistrationTitle({
  registration,
  ...textProps
}: RegistrationTitleProps): ReactElement {
  const getTitle = useRegistrationTitle();
  const species = registration.type === 'single' && registration.plantLocations[0]?.species;

  if (species && getSpeciesLabel(species)) return <SpeciesName species={species} {...textProps} />;
  return <Text {...textProps}>{getTitle(registration)}</Text>;
}
