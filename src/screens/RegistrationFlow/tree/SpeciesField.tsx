import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, ListGroup, ListRow, Text } from '@/components/base';
import { getSpeciesLabel, SpeciesName } from '@/components/registration/SpeciesName';
import { SpeciesChips } from '@/components/species/SpeciesChips';
import { SpeciesPicker } from '@/components/species/SpeciesPicker';
import type { NamedSpecies } from '@/domain/registration';
import { isSameSpecies } from '@/domain/species/namedSpecies';

interface SpeciesFieldProps {
  species: NamedSpecies | null;
  suggestions: NamedSpecies[];
  onChange: (species: NamedSpecies) => void;
  showsError: boolean;
  warning?: string;
}

export function SpeciesField({
  species,
  suggestions,
  onChange,
  showsError,
  warning,
}: SpeciesFieldProps): ReactElement {
  const { t } = useTranslation('register');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasAlternative = suggestions.some((other) => !species || !isSameSpecies(other, species));

  function renderSubtitle(): ReactElement | string | undefined {
    if (species?.speciesId === null) return t('tree.typedSpecies');
    return species?.alias ? <Text italic>{species.scientificName}</Text> : undefined;
  }

  return (
    <>
      <Field
        label={t('tree.species')}
        hint={warning}
        hintTone="warning"
        error={showsError && !species ? t('tree.speciesRequired') : null}
      >
        <ListGroup>
          <ListRow
            icon="leaf"
            title={species ? <SpeciesName species={species} /> : t('tree.chooseSpecies')}
            subtitle={renderSubtitle()}
            accessibilityLabel={
              species
                ? t('tree.changeSpecies', { species: getSpeciesLabel(species) })
                : t('tree.chooseSpecies')
            }
            onPress={() => setIsPickerOpen(true)}
          />
        </ListGroup>
      </Field>
      {hasAlternative && (
        <SpeciesChips suggestions={suggestions} selected={species} onSelect={onChange} />
      )}
      <SpeciesPicker
        visible={isPickerOpen}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
