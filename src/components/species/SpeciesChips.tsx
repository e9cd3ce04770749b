import type { ReactElement } from 'react';

import { Chip, Row, type IconName } from '@/components/base';
import { getSpeciesLabel } from '@/components/registration/SpeciesName';
import type { NamedSpecies } from '@/domain/registration';
import { getSpeciesKey, isSameSpecies } from '@/domain/species/namedSpecies';

/** More would push the rest of a form off the screen. */
const DEFAULT_MAX_COUNT = 6;

interface SpeciesChipsProps {
  suggestions: NamedSpecies[];
  selected?: NamedSpecies | null;
  icon?: IconName;
  maxCount?: number;
  onSelect: (species: NamedSpecies) => void;
}

export function SpeciesChips({
  suggestions,
  selected,
  icon,
  maxCount = DEFAULT_MAX_COUNT,
  onSelect,
}: SpeciesChipsProps): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {suggestions.slice(0, maxCount).map((species) => (
        <Chip
          key={getSpeciesKey(species)}
          icon={icon}
          label={getSpeciesLabel(species) ?? ''}
          italic={getSpeciesLabel(species) === species.scientificName}
          selected={selected ? isSameSpecies(species, selected) : undefined}
          onPress={() => onSelect(species)}
        />
      ))}
    </Row>
  );
}
