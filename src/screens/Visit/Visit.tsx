import { useNavigation } from '@react-navigation/native';
import omit from 'lodash/omit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@common/types.ts';

import { useDialogs } from '@/components/base';
import { LocationNotice } from '@/components/location/LocationNotice';
import type { PlantLocation, Registration } from '@/domain/registration';
import { createRemeasurementInput, type RemeasurementDrafts } from '@/domain/remeasurementInput';
import { useLocationFix } from '@/hooks/useLocationFix';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';

import { RemeasurementForm } from './RemeasurementForm';
import { TreeFinder } from './TreeFinder';
import { TreePicker } from './TreePicker';
import { useVisitProgress } from './useVisitProgress';
import { VisitHeader } from './VisitHeader';
import { VisitSummary } from './VisitSummary';

interface VisitProps {
  registration: Registration;
  /** Read once: from then on this component holds the input. */
  savedDrafts: RemeasurementDrafts;
  /** Limits the visit to one tree. */
  requestedTreeId: string | undefined;
}

export function Visit({ registration, savedDrafts, requestedTreeId }: VisitProps): ReactElement {
  const { t } = useTranslation('monitoring');
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const { units } = useSettings();
  const today = useToday();
  const fixState = useLocationFix();
  const [drafts, setDrafts] = useState(savedDrafts);
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isNoticeDismissed, setIsNoticeDismissed] = useState(false);

  const trees = registration.plantLocations;
  const onlyTreeId = requestedTreeId ?? (trees.length === 1 ? trees[0]?.id : undefined);
  const visitDate = chosenDate ?? today;
  const userPosition = fixState.fix?.point ?? null;
  const initialTreeId = onlyTreeId ?? Object.keys(savedDrafts)[0];
  const progress = useVisitProgress({ trees, visitDate, userPosition, initialTreeId });
  const { currentTree: tree, treesByOutcome } = progress;
  const openPicker = () => setIsPickerOpen(true);

  function completeTree(savedTree: PlantLocation): void {
    if (onlyTreeId) {
      showToast(t('saved'));
      navigation.goBack();
    } else {
      setDrafts((current) => omit(current, savedTree.id));
      progress.finishTree(savedTree, 'done');
    }
  }

  const header = (
    <VisitHeader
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
          input={createRemeasurementInput(drafts[tree.id] ?? null, units)}
          visitDate={visitDate}
          isLastTree={!!onlyTreeId || treesByOutcome.remaining.every(({ id }) => id === tree.id)}
          onEditStart={() => progress.selectTree(tree.id)}
          onInputChange={(input) => setDrafts((current) => ({ ...current, [tree.id]: input }))}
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
        />
      )}
      {isPickerOpen && (
        <TreePicker
          registration={registration}
          treesByOutcome={treesByOutcome}
          userPosition={userPosition}
          onSelect={progress.selectTree}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
