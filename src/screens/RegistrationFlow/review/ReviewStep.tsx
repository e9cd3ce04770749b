import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Screen, SwitchRow } from '@/components/base';
import { RegistrationMap } from '@/components/map/RegistrationMap';
import { findIncompleteStep } from '@/domain/draft/draftSteps';

import type { StepProps } from '../flow';
import { MapFrame } from '../MapFrame';
import { SaveButtons } from '../SaveButtons';
import { StepHeader } from '../StepHeader';
import { ReviewAnswers } from './ReviewAnswers';
import { ReviewSummary } from './ReviewSummary';

export function ReviewStep({ flow }: StepProps): ReactElement {
  const { t } = useTranslation('register');
  const { draft, fields } = flow;
  const isSingle = draft.type === 'single';
  const trees = useMemo(
    () => draft.sampleTrees.flatMap(({ id, point }) => (point ? { id, point, isAlive: true } : [])),
    [draft.sampleTrees],
  );

  function saveDraft(status: 'local' | 'pending'): void {
    const incompleteStep = findIncompleteStep(draft, fields);
    if (incompleteStep) flow.goToStep(incompleteStep);
    else flow.saveRegistration(status);
  }

  return (
    <Screen
      header={<StepHeader flow={flow} title={t('review.title')} subtitle={t('review.subtitle')} />}
      footer={
        <SaveButtons
          disabled={flow.isSaving}
          onSave={() => saveDraft('local')}
          primaryAction={
            draft.keepLocal
              ? null
              : {
                  label: t('review.saveAndUpload'),
                  icon: 'cloud-upload-outline',
                  onPress: () => saveDraft('pending'),
                }
          }
        />
      }
    >
      <MapFrame height={160}>
        <RegistrationMap
          point={isSingle ? draft.singleTree.point : null}
          polygon={isSingle ? null : draft.polygon}
          trees={isSingle ? undefined : trees}
          status="new"
        />
      </MapFrame>
      <ReviewSummary flow={flow} />
      <ReviewAnswers flow={flow} />
      <ListGroup>
        {isSingle && draft.previousStatus === null && (
          <SwitchRow
            icon="repeat"
            title={t('review.registerAnother')}
            subtitle={t('review.registerAnotherHint')}
            value={draft.registersAnother}
            onValueChange={(registersAnother) => flow.updateDraft({ registersAnother })}
          />
        )}
        <SwitchRow
          icon="cellphone-lock"
          title={t('review.keepLocal')}
          subtitle={t('review.keepLocalHint')}
          value={draft.keepLocal}
          onValueChange={(keepLocal) => flow.updateDraft({ keepLocal })}
        />
      </ListGroup>
    </Screen>
  );
}
