import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Text } from '@/components/base';
import { getSpeciesLabel } from '@/components/registration/SpeciesName';
import { isCalendarDate } from '@/domain/calendarDate';
import { isStepComplete } from '@/domain/draft/draftSteps';
import { countPlantedTrees } from '@/domain/draft/registrationDraft';
import { calculateAreaM2 } from '@/domain/geometry';
import { formatPosition } from '@/domain/input/coordinateParsing';
import { useFormatters } from '@/hooks/useFormatters';

import type { StepProps } from '../flow';
import { TreeDraftRow } from '../tree/TreeDraftRow';
import { useDraftProject } from '../useDraftProject';
import { StepRow } from './StepRow';

export function ReviewSummary({ flow }: StepProps): ReactElement {
  const { t } = useTranslation(['register', 'common']);
  const { formatArea, formatDate, formatDistance } = useFormatters();
  const { draft } = flow;
  const { project, site, isUnknown } = useDraftProject(draft);
  const { point, accuracyM } = draft.singleTree;
  const isSingle = draft.type === 'single';
  const modeText = t(draft.onSite ? 'start.onSite' : 'start.offSite');
  const treeCount = countPlantedTrees(draft);
  const sampleCount = draft.sampleTrees.length;

  return (
    <ListGroup>
      {isSingle ? (
        <TreeDraftRow
          tree={draft.singleTree}
          isComplete={isStepComplete(draft, flow.fields, 'tree')}
          onPress={() => flow.goToStep('tree')}
        />
      ) : (
        <StepRow
          flow={flow}
          step="planted"
          icon="sprout"
          title={t('common:treeCount', { count: treeCount })}
          subtitle={draft.plantedSpecies.map(({ species }) => getSpeciesLabel(species)).join(', ')}
        />
      )}
      {isSingle ? (
        <StepRow
          flow={flow}
          step="point"
          icon="map-marker-outline"
          title={point ? formatPosition(point) : t('review.location')}
          subtitle={
            accuracyM ? t('review.onSiteWithin', { distance: formatDistance(accuracyM) }) : modeText
          }
        />
      ) : (
        <StepRow
          flow={flow}
          step="polygon"
          icon="vector-polygon"
          title={t('review.outline', {
            area: formatArea(calculateAreaM2(draft.polygon)),
            count: draft.polygon.length,
          })}
          subtitle={modeText}
        />
      )}
      {!isSingle && draft.onSite && (
        <StepRow
          flow={flow}
          step="samples"
          icon="ruler"
          title={sampleCount ? t('review.samples', { count: sampleCount }) : t('review.noSamples')}
        />
      )}
      <StepRow
        flow={flow}
        step={isSingle ? 'tree' : 'planted'}
        icon="calendar-outline"
        isComplete={isCalendarDate(draft.plantDate)}
        title={t('review.planted', { date: formatDate(draft.plantDate) })}
      />
      <StepRow
        flow={flow}
        step="start"
        icon="forest"
        title={project?.name ?? t(isUnknown ? 'start.unknownProject' : 'start.noProject')}
        subtitle={
          isUnknown ? <Text tone="warning">{t('start.unknownProjectHint')}</Text> : site?.name
        }
      />
    </ListGroup>
  );
}
