import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PLANTED_SPECIES_COUNT } from '@common/limits.ts';

import { Button, Note, Screen, Text, useDialogs } from '@/components/base';
import { getSpeciesLabel } from '@/components/registration/SpeciesName';
import { SpeciesChips } from '@/components/species/SpeciesChips';
import { SpeciesPicker } from '@/components/species/SpeciesPicker';
import { isStepComplete } from '@/domain/draft/draftSteps';
import { countPlantedTrees, type PlantedSpeciesDraft } from '@/domain/draft/registrationDraft';
import type { NamedSpecies } from '@/domain/registration';
import { getSpeciesKey, isSameSpecies } from '@/domain/species/namedSpecies';
import { useRecentSpecies } from '@/hooks/useUserSpecies';

import { ContinueButton } from '../ContinueButton';
import type { StepProps } from '../flow';
import { PlantDateField } from '../PlantDateField';
import { StepHeader } from '../StepHeader';
import { PlantedSpeciesCard } from './PlantedSpeciesCard';
import { PlantingTotals } from './PlantingTotals';

export function PlantedStep({ flow }: StepProps): ReactElement {
  const { t } = useTranslation('register');
  const { showToast } = useDialogs();
  const { draft } = flow;
  const { plantedSpecies } = draft;
  const recentSpecies = useRecentSpecies();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [showsErrors, setShowsErrors] = useState(flow.isSingleStepEdit);
  const isComplete = isStepComplete(draft, flow.fields, 'planted');

  const isListed = (species: NamedSpecies) =>
    plantedSpecies.some((planted) => isSameSpecies(planted.species, species));

  function addSpecies(species: NamedSpecies): void {
    if (isListed(species)) {
      showToast(t('planted.alreadyListed', { species: getSpeciesLabel(species) }));
    } else if (plantedSpecies.length >= MAX_PLANTED_SPECIES_COUNT) {
      showToast(t('planted.limit', { max: MAX_PLANTED_SPECIES_COUNT }), 'danger');
    } else {
      setShowsErrors(false);
      flow.updateDraft({ plantedSpecies: [...plantedSpecies, { species, countText: '' }] });
    }
  }

  function replaceRow(row: PlantedSpeciesDraft, replacements: PlantedSpeciesDraft[]): void {
    flow.updateDraft({
      plantedSpecies: plantedSpecies.flatMap((other) => (other === row ? replacements : other)),
    });
  }

  function getErrorText(): string {
    const sampleCount = draft.sampleTrees.length;
    if (plantedSpecies.length === 0) return t('planted.required');
    return countPlantedTrees(draft) < sampleCount
      ? t('planted.fewerThanSamples', { count: sampleCount })
      : t('checkAnswers');
  }

  return (
    <Screen
      header={
        <StepHeader flow={flow} title={t('planted.title')} subtitle={t('planted.subtitle')} />
      }
      footer={
        <>
          {showsErrors && !isComplete && (
            <Note icon="alert-circle-outline" tone="danger" text={getErrorText()} />
          )}
          <ContinueButton
            flow={flow}
            onPress={() => (isComplete ? flow.goForward() : setShowsErrors(true))}
          />
        </>
      }
    >
      <PlantingTotals draft={draft} />
      {plantedSpecies.length === 0 && <Text tone="muted">{t('planted.empty')}</Text>}
      {plantedSpecies.map((planted) => (
        <PlantedSpeciesCard
          key={getSpeciesKey(planted.species)}
          planted={planted}
          showsError={showsErrors}
          onChangeCount={(countText) => replaceRow(planted, [{ ...planted, countText }])}
          onRemove={() => replaceRow(planted, [])}
        />
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label={t('planted.addSpecies')}
        onPress={() => setIsPickerOpen(true)}
      />
      <SpeciesChips
        icon="plus"
        suggestions={recentSpecies.filter((species) => !isListed(species))}
        onSelect={addSpecies}
      />
      <PlantDateField flow={flow} />
      <SpeciesPicker
        visible={isPickerOpen}
        onSelect={addSpecies}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
