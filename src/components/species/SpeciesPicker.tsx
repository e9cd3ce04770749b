import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note, Overlay, Screen, ScreenHeader, Section } from '@/components/base';
import type { NamedSpecies } from '@/domain/registration';
import { toNamedSpecies } from '@/domain/species/species';
import { useRecentSpecies } from '@/hooks/useUserSpecies';

import { SpeciesChips } from './SpeciesChips';
import { SpeciesSearch } from './SpeciesSearch';

const NO_SPECIES = { speciesId: null, speciesName: null, scientificName: null, alias: null };

interface SpeciesPickerProps {
  visible: boolean;
  onSelect: (species: NamedSpecies) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

function RecentSpecies({ onSelect }: Pick<SpeciesPickerProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation('species');
  const recentSpecies = useRecentSpecies();
  if (recentSpecies.length === 0) return <Note icon="lightbulb-outline" text={t('pickerHint')} />;
  return (
    <Section title={t('sections.recent')}>
      <SpeciesChips suggestions={recentSpecies} maxCount={Infinity} onSelect={onSelect} />
    </Section>
  );
}

export function SpeciesPicker({
  visible,
  onSelect,
  onClose,
}: SpeciesPickerProps): ReactElement | null {
  const { t } = useTranslation('species');
  if (!visible) return null;

  function selectSpecies(species: NamedSpecies): void {
    onClose();
    onSelect(toNamedSpecies(species));
  }

  return (
    <Overlay onClose={onClose}>
      <Screen
        scrollable={false}
        header={<ScreenHeader title={t('pickerTitle')} onClose={onClose} />}
      >
        <SpeciesSearch
          autoFocus
          idleContent={<RecentSpecies onSelect={selectSpecies} />}
          matchAction="select"
          onPressMatch={({ species: { id, scientificName } }) =>
            selectSpecies({ ...NO_SPECIES, speciesId: id, scientificName })
          }
          onPressUserSpecies={selectSpecies}
          onAddUnlisted={(speciesName) => selectSpecies({ ...NO_SPECIES, speciesName })}
        />
      </Screen>
    </Overlay>
  );
}
