import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateCourse, type Course } from '@/domain/compass';
import { countPlantedTrees, type RegistrationDraft } from '@/domain/draft/registrationDraft';
import {
  findNearestTarget,
  listSampleTargets,
  type SampleTarget,
} from '@/domain/draft/sampleTrees';
import { suggestSampleCount } from '@/domain/draft/sampling';
import type { FixState } from '@/domain/locationFix';

interface SampleProgress {
  text: string;
  hasSuggestedCount: boolean;
  targets: SampleTarget[];
  /** The distance and bearing to the nearest target. */
  course: Course | null;
}

export function useSampleProgress(draft: RegistrationDraft, { fix }: FixState): SampleProgress {
  const { t } = useTranslation('register');
  const { id, polygon, usesRandomPositions, visitedPositionIndexes } = draft;
  const done = draft.sampleTrees.length;
  const suggested = suggestSampleCount(countPlantedTrees(draft));
  const targets = useMemo(
    () =>
      listSampleTargets({ id, polygon, usesRandomPositions, visitedPositionIndexes }, suggested),
    [id, polygon, usesRandomPositions, visitedPositionIndexes, suggested],
  );
  const target = fix && findNearestTarget(targets, fix.point);

  return {
    text: t('samples.progress', { done, suggested }),
    hasSuggestedCount: done >= suggested,
    targets,
    course: fix && target ? calculateCourse(fix.point, target.point) : null,
  };
}
