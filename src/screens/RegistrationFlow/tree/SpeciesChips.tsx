import type { ReactElement } from 'react';

import { Chip, Row, type IconName } from '@/components/base';
import { getSpeciesLabel } from '@/components/registration/SpeciesName';
import { getSpeciesKey, isSameSpecies } from '@/domain/namedSpecies';
import type { NamedSpecies } from '@/domain/registration';

const MAX_CHIP_COUNT = 6;

interface SpeciesChipsProps {
  suggestions: NamedSpecies[];
  selected?: NamedSpecies | null;
  icon?: IconName;
  onSelect: (species: NamedSpecies) => void;
}

export function SpeciesChips({
  suggestions,
  selected,
  icon,
  onSelect,
}: SpeciesChipsProps): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {suggestions.slice(0, MAX_CHIP_COUNT).map((species) => (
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
