import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Note, Screen, useBackButton, useDialogs } from '@/components/base';
import { CourseCard } from '@/components/location/CourseCard';
import { LocationNotice } from '@/components/location/LocationNotice';
import type { RegistrationDraft } from '@/domain/draft/registrationDraft';
import { findSampleLimit, saveSampleTree } from '@/domain/draft/sampleTrees';
import type { TreeDraft } from '@/domain/draft/treeDraft';
import type { FixState } from '@/domain/locationFix';
import { isSameSpecies } from '@/domain/species/namedSpecies';
import { useDependencies } from '@/hooks/useDependencies';
import { useRecentTags } from '@/hooks/useDrafts';
import { useIsAddingPhoto } from '@/hooks/usePhotos';

import type { StepProps } from '../flow';
import { SaveButtons } from '../SaveButtons';
import { StepHeader } from '../StepHeader';
import { TreeFields } from '../tree/TreeFields';
import { useTreeCheck } from '../tree/useTreeCheck';
import { PositionNote } from './PositionNote';
import { useSamplePosition } from './useSamplePosition';
import { useSampleProgress } from './useSampleProgress';
import { useSampleRemoval } from './useSampleRemoval';

interface SampleTreeFormProps extends StepProps {
  tree: TreeDraft;
  fixState: FixState;
  onAddNext: (draft: RegistrationDraft) => void;
}

/** A new sample tree takes the position at which the user saves it. */
export function SampleTreeForm({
  flow,
  tree,
  fixState,
  onAddNext,
}: SampleTreeFormProps): ReactElement {
  const { t } = useTranslation('register');
  const { system } = useDependencies().device;
  const { showToast } = useDialogs();
  const { draft } = flow;
  const progress = useSampleProgress(draft, fixState);
  const { isInside, errorText, captureFix } = useSamplePosition(draft.polygon, fixState);
  const { showsErrors, scrollRef, checkTree } = useTreeCheck();
  const { closeForm, deleteSample } = useSampleRemoval(flow, tree);
  const recentTags = useRecentTags(draft.id);
  const isAddingPhoto = useIsAddingPhoto();
  useBackButton(true, closeForm);

  const savedIndex = draft.sampleTrees.findIndex((sample) => sample.id === tree.id);
  const isNew = savedIndex < 0;
  const number = (isNew ? draft.sampleTrees.length : savedIndex) + 1;
  const otherSamples = draft.sampleTrees.filter((sample) => sample.id !== tree.id);
  const sampleTags = otherSamples.flatMap(({ tag }) => (tag ? { tag, isOwn: true } : [])).reverse();
  const plantedSpecies = draft.plantedSpecies.map((planted) => planted.species);
  const { species } = tree;
  const isPlanted = !species || plantedSpecies.some((other) => isSameSpecies(other, species));

  async function saveTree(addsNext: boolean): Promise<void> {
    const checkedTree = await checkTree(tree);
    if (!checkedTree) return;
    const position = tree.point ? { ...tree, point: tree.point } : await captureFix();
    if (!position) return;
    const { point, accuracyM } = position;
    const nextDraft = saveSampleTree(draft, { ...checkedTree, point, accuracyM });
    system.playSuccessHaptic();
    if (addsNext && !findSampleLimit(nextDraft)) onAddNext(nextDraft);
    else if (flow.isSingleStepEdit) flow.goForward(nextDraft);
    else flow.updateDraft(nextDraft);
  }

  async function moveTree(): Promise<void> {
    const fix = await captureFix();
    if (!fix) return;
    flow.updateDraft({ openSampleTree: { ...tree, point: fix.point, accuracyM: fix.accuracyM } });
    showToast(t('samples.moved'));
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <StepHeader
          flow={flow}
          title={t('samples.number', { number })}
          subtitle={progress.text}
          onBack={closeForm}
        />
      }
      footer={
        <>
          {errorText && <Note icon="alert-circle-outline" tone="danger" text={errorText} />}
          {!errorText && !tree.point && <PositionNote fixState={fixState} isInside={isInside} />}
          <SaveButtons
            disabled={isAddingPhoto}
            onSave={() => void saveTree(false)}
            primaryAction={
              isNew
                ? { label: t('samples.saveAndAddNext'), onPress: () => void saveTree(true) }
                : null
            }
          />
        </>
      }
    >
      {(!tree.point || errorText) && <LocationNotice />}
      {isNew && progress.targets.length > 0 && (
        <CourseCard course={progress.course} subtitle={t('samples.target')} />
      )}
      <TreeFields
        registrationId={draft.id}
        tree={tree}
        onChange={(openSampleTree) => flow.updateDraft({ openSampleTree })}
        showsErrors={(flow.isSingleStepEdit && !isNew) || showsErrors}
        suggestedSpecies={plantedSpecies}
        speciesWarning={isPlanted ? undefined : t('tree.notPlanted')}
        otherTags={[...sampleTags, ...recentTags]}
      />
      {tree.point && (
        <Button
          variant="secondary"
          icon="map-marker-plus"
          label={t('samples.move')}
          onPress={() => void moveTree()}
        />
      )}
      {!isNew && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={t('samples.delete.label')}
          onPress={deleteSample}
        />
      )}
    </Screen>
  );
}
