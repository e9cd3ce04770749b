import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@common/types.ts';

import { DoubleTapGuard, useDialogs } from '@/components/base';
import { LocationNotice } from '@/components/location/LocationNotice';
import { useTreeText } from '@/components/monitoring/useTreeText';
import type { PlantLocation, Registration } from '@/domain/registration';
import { useLocationFix } from '@/hooks/useLocationFix';
import type { StoredVisit } from '@/hooks/useRemeasurements';
import { useToday } from '@/hooks/useToday';

import { RemeasurementForm } from './RemeasurementForm';
import { TreeFinder } from './TreeFinder';
import { TreePicker } from './TreePicker';
import { useNewVisitDialog } from './useNewVisitDialog';
import { useVisitDrafts } from './useVisitDrafts';
import { useVisitProgress } from './useVisitProgress';
import { VisitHeader } from './VisitHeader';
import { VisitSummary } from './VisitSummary';

interface VisitProps {
  registration: Registration;
  storedVisit: StoredVisit;
  /** Limits the visit to one tree. */
  requestedTreeId: string | undefined;
}

export function Visit({ registration, storedVisit, requestedTreeId }: VisitProps): ReactElement {
  const { t } = useTranslation('monitoring');
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const { getTreeLabel } = useTreeText();
  const today = useToday();
  const fixState = useLocationFix();
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isNoticeDismissed, setIsNoticeDismissed] = useState(false);

  const trees = registration.plantLocations;
  const onlyTreeId = requestedTreeId ?? (trees.length === 1 ? trees[0]?.id : undefined);
  const visitDate = chosenDate ?? today;
  const userPosition = fixState.fix?.point ?? null;
  const period = { visitDate, previousVisitEnd: storedVisit.previousVisitEnd };
  const initialTreeId = onlyTreeId ?? Object.keys(storedVisit.drafts)[0];
  const progress = useVisitProgress({ ...period, trees, userPosition, initialTreeId });
  const { getDraft, setDraft, removeDraft } = useVisitDrafts(storedVisit.drafts, visitDate);
  const showNewVisitDialog = useNewVisitDialog(registration, period, progress.resetOutcomes);
  const { currentTree: tree, treesByOutcome } = progress;
  const openPicker = () => setIsPickerOpen(true);

  function completeTree(savedTree: PlantLocation): void {
    if (onlyTreeId) {
      showToast(t('saved'));
      navigation.goBack();
    } else {
      removeDraft(savedTree.id);
      progress.finishTree(savedTree, 'done');
    }
  }

  const header = (
    <VisitHeader
      treeLabel={tree && getTreeLabel(tree, registration)}
      progress={onlyTreeId ? null : { doneCount: treesByOutcome.done.length, count: trees.length }}
      onChooseTree={openPicker}
    />
  );

  return (
    <>
      {tree ? (
        <RemeasurementForm
          key={tree.id}
          header={header}
          registration={registration}
          tree={tree}
          draft={getDraft(tree.id)}
          visitDate={visitDate}
          isLastTree={!!onlyTreeId || treesByOutcome.remaining.every(({ id }) => id === tree.id)}
          onEditStart={() => progress.selectTree(tree.id)}
          onDraftChange={(draft) => setDraft(tree.id, draft)}
          onDraftDiscarded={() => removeDraft(tree.id)}
          onVisitDateChange={setChosenDate}
          onSkip={onlyTreeId ? undefined : () => progress.finishTree(tree, 'skipped')}
          onSaved={() => completeTree(tree)}
        >
          {!isNoticeDismissed && <LocationNotice onDismiss={() => setIsNoticeDismissed(true)} />}
          <TreeFinder registration={registration} tree={tree} fixState={fixState} />
        </RemeasurementForm>
      ) : (
        <VisitSummary
          header={header}
          registration={registration}
          skippedCount={treesByOutcome.skipped.length}
          onResumeSkipped={progress.resumeSkippedTrees}
          onChooseTree={openPicker}
          onStartNewVisit={showNewVisitDialog}
        />
      )}
      <DoubleTapGuard key={`guard-${tree?.id}`} />
      {isPickerOpen && (
        <TreePicker
          registration={registration}
          treesByOutcome={treesByOutcome}
          userPosition={userPosition}
          onSelect={progress.selectTree}
          onStartNewVisit={showNewVisitDialog}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
