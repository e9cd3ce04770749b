import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';

import { MAX_PHOTOS_PER_MEASUREMENT } from '@common/limits.ts';
import { findLatestMeasurement } from '@common/treeState.ts';
import type { CalendarDate } from '@common/types.ts';

import { Banner, Button, Note, Row, Screen } from '@/components/base';
import { PhotoField } from '@/components/photos/PhotoField';
import {
  createRemeasurementInput,
  parseRemeasurementInput,
  type RemeasurementDraft,
  type RemeasurementInput,
} from '@/domain/monitoring/remeasurementInput';
import { findLatestKnownDate } from '@/domain/monitoring/visit';
import type { PlantLocation, Registration } from '@/domain/registration';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsAddingPhoto } from '@/hooks/usePhotos';
import { useSaveRemeasurement, useSaveRemeasurementDraft } from '@/hooks/useRemeasurements';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { createStyles } from '@/styles';

import { ConditionFields } from './ConditionFields';
import { EarlierDraftNotice } from './EarlierDraftNotice';
import { usePlausibilityConfirmation } from './usePlausibilityConfirmation';
import { VisitDateField } from './VisitDateField';

interface RemeasurementFormProps {
  header: ReactNode;
  /** Shown above the fields. */
  children: ReactNode;
  registration: Registration;
  tree: PlantLocation;
  draft: RemeasurementDraft;
  visitDate: CalendarDate;
  isLastTree: boolean;
  /** Called when the user touches or changes a field. */
  onEditStart: () => void;
  onDraftChange: (draft: RemeasurementDraft) => void;
  onDraftDiscarded: () => void;
  onVisitDateChange: (date: CalendarDate) => void;
  onSkip: (() => void) | undefined;
  onSaved: () => void;
}

export function RemeasurementForm(props: RemeasurementFormProps): ReactElement {
  const { registration, tree, draft, visitDate, onEditStart, onSkip } = props;
  const { t } = useTranslation(['monitoring', 'common']);
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const input = createRemeasurementInput(draft.input, useSettings().units);
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const fieldsY = useRef(0);
  const [showsErrors, setShowsErrors] = useState(false);
  const saveDraft = useSaveRemeasurementDraft(tree.id);
  const save = useSaveRemeasurement();
  const isAddingPhoto = useIsAddingPhoto();
  const previous = findLatestMeasurement(tree);
  const confirmPlausibility = usePlausibilityConfirmation(previous);
  const latestKnownDate = useMemo(() => findLatestKnownDate(registration), [registration]);
  const isClockWrong = today < latestKnownDate;

  function changeInput(changes: Partial<RemeasurementInput>): void {
    const nextDraft = { ...draft, input: { ...input, ...changes } };
    onEditStart();
    props.onDraftChange(nextDraft);
    saveDraft.mutate(nextDraft);
  }

  async function submitInput(): Promise<void> {
    setShowsErrors(true);
    if (visitDate < registration.plantDate) return scrollRef.current?.scrollTo({ y: 0 });
    const values = parseRemeasurementInput(input);
    if (!values) return scrollRef.current?.scrollTo({ y: fieldsY.current });
    Keyboard.dismiss();
    if (!(await confirmPlausibility(values, visitDate))) return;
    const ids = { id: draft.id, registrationId: registration.id, plantLocationId: tree.id };
    save.mutate({ ...ids, ...values, visitDate }, { onSuccess: props.onSaved });
  }

  const dateField = (
    <VisitDateField
      value={visitDate}
      plantDate={registration.plantDate}
      maximumDate={isClockWrong ? undefined : today}
      onChange={props.onVisitDateChange}
    />
  );
  const footer = (
    <>
      {(save.isError || saveDraft.isError) && (
        <Note icon="alert-circle-outline" tone="danger" text={t('common:saveFailed')} />
      )}
      <Row>
        {onSkip && (
          <Button
            variant="secondary"
            label={t('common:actions.skip')}
            disabled={save.isPending}
            onPress={onSkip}
          />
        )}
        <Button
          label={t(props.isLastTree ? 'save' : 'saveAndNext')}
          // It stays busy while the screen closes.
          busy={save.isPending || save.isSuccess}
          disabled={isAddingPhoto}
          onPress={() => void submitInput()}
          style={styles.save}
        />
      </Row>
    </>
  );

  return (
    <Screen header={props.header} footer={footer} scrollRef={scrollRef}>
      {isClockWrong && visitDate < latestKnownDate && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title={t('visitDate.clockTitle')}
          message={t('visitDate.clockMessage', {
            today: formatDate(today),
            date: formatDate(latestKnownDate),
          })}
        />
      )}
      {isClockWrong && dateField}
      {props.children}
      {draft.startDate < visitDate && !isClockWrong && (
        <EarlierDraftNotice draft={draft} onDiscarded={props.onDraftDiscarded} />
      )}
      <View
        onTouchStart={onEditStart}
        onLayout={({ nativeEvent }) => (fieldsY.current = nativeEvent.layout.y)}
        style={styles.fields}
      >
        <ConditionFields
          input={input}
          previous={previous && previous.visitDate <= visitDate ? previous : undefined}
          showsErrors={showsErrors}
          onChange={changeInput}
        />
        <PhotoField
          ownerRef={draft.id}
          registrationId={registration.id}
          maxCount={MAX_PHOTOS_PER_MEASUREMENT}
          // The photo's owner must be stored before Android can kill the app for the camera.
          onBeforeAdd={() => changeInput({})}
        />
        {!isClockWrong && dateField}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fields: { gap: spacing.lg },
  save: { flex: 1 },
}));
