import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/base';
import type { NamedSpecies } from '@/domain/registration';

/** The user's own name first. Null when the species is missing or not in the cached catalogue. */
export function getSpeciesLabel(species: NamedSpecies): string | null {
  return species.alias || species.scientificName || species.speciesName || null;
}

interface SpeciesNameProps extends ComponentProps<typeof Text> {
  species: NamedSpecies;
  /** Shows the scientific name after an alias. */
  withScientificName?: boolean;
}

/** Sets a scientific name in italics. It takes the style of a surrounding `Text`. */
export function SpeciesName({
  species,
  withScientificName,
  ...textProps
}: SpeciesNameProps): ReactElement {
  const { t } = useTranslation('common');
  const { alias, scientificName, speciesId } = species;
  const label = getSpeciesLabel(species) ?? t(speciesId ? 'species.unknown' : 'species.missing');

  return (
    <Text {...textProps} italic={label === scientificName}>
      {label}
      {withScientificName && alias && scientificName ? (
        <>
          {' · '}
          <Text italic>{scientificName}</Text>
        </>
      ) : null}
    </Text>
  );
}
