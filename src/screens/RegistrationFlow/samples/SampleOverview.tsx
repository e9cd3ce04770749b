import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SAMPLE_TREE_COUNT } from '@common/limits.ts';

import { Button, ListGroup, Note, Screen, SwitchRow, Text, useDialogs } from '@/components/base';
import { CourseCard } from '@/components/location/CourseCard';
import { LocationNotice } from '@/components/location/LocationNotice';
import { isStepComplete } from '@/domain/draft/draftSteps';
import { findSampleLimit } from '@/domain/draft/sampleTrees';
import type { FixState } from '@/domain/locationFix';

import type { StepProps } from '../flow';
import { StepHeader } from '../StepHeader';
import { SampleList } from './SampleList';
import { SampleMap } from './SampleMap';
import { useSampleProgress } from './useSampleProgress';

interface SampleOverviewProps extends StepProps {
  fixState: FixState;
  onAdd: () => void;
}

export function SampleOverview({ flow, fixState, onAdd }: SampleOverviewProps): ReactElement {
  const { t } = useTranslation(['register', 'common']);
  const { showToast } = useDialogs();
  const { draft } = flow;
  const { text, hasSuggestedCount, targets, course } = useSampleProgress(draft, fixState);
  const hasSamples = draft.sampleTrees.length > 0;
  const limit = findSampleLimit(draft);

  function finishStep(): void {
    if (isStepComplete(draft, flow.fields, 'samples')) flow.goForward();
    else showToast(t('samples.incomplete'), 'danger');
  }

  return (
    <Screen
      header={<StepHeader flow={flow} title={t('samples.title')} subtitle={text} />}
      footer={
        <>
          {limit ? (
            <Note
              icon="information-outline"
              tone="muted"
              text={t(`samples.${limit}`, { max: MAX_SAMPLE_TREE_COUNT })}
            />
          ) : (
            <Button
              variant={hasSuggestedCount ? 'secondary' : 'primary'}
              icon="plus"
              label={t('samples.add')}
              onPress={onAdd}
            />
          )}
          <Button
            variant={hasSuggestedCount ? 'primary' : 'secondary'}
            label={hasSamples ? t('common:actions.continue') : t('samples.skip')}
            busy={flow.isSaving}
            onPress={finishStep}
          />
        </>
      }
    >
      <LocationNotice />
      {targets.length > 0 && <CourseCard course={course} subtitle={t('samples.target')} />}
      <SampleMap draft={draft} targets={targets} fix={fixState.fix} />
      {!hasSamples && <Text tone="muted">{t('samples.intro')}</Text>}
      <ListGroup>
        <SwitchRow
          icon="dice-5-outline"
          title={t('samples.random')}
          subtitle={t('samples.randomHint')}
          value={draft.usesRandomPositions}
          onValueChange={(usesRandomPositions) => flow.updateDraft({ usesRandomPositions })}
        />
      </ListGroup>
      {hasSamples && <SampleList draft={draft} updateDraft={flow.updateDraft} />}
    </Screen>
  );
}
