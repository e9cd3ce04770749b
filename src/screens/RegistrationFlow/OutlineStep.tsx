import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isLocatedByGps } from '@/domain/draft/registrationDraft';

import type { StepProps } from './flow';
import { PolygonStep } from './polygon/PolygonStep';
import { useDraftProject } from './useDraftProject';

/** Connects the polygon editor to the draft. */
export function OutlineStep({ flow }: StepProps): ReactElement {
  const { t } = useTranslation('register');
  const { draft } = flow;
  const { site } = useDraftProject(draft);
  const sampleTrees = useMemo(
    () =>
      draft.sampleTrees.flatMap(({ id, tag, point }, index) =>
        point ? { id, point, label: tag || t('samples.number', { number: index + 1 }) } : [],
      ),
    [draft.sampleTrees, t],
  );

  return (
    <PolygonStep
      onSite={isLocatedByGps(draft)}
      isEditing={draft.hasReachedReview}
      vertices={draft.polygon}
      sampleTrees={sampleTrees}
      site={site}
      onChange={(polygon) => flow.updateDraft({ polygon })}
      onSave={(polygon) => flow.goForward({ polygon })}
      onBack={flow.goBack}
    />
  );
}
