import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, ListRow } from '@/components/base';
import type { IntegrityProblem } from '@/domain/integrity';
import type { Registration } from '@/domain/registration';
import { useIntegrityProblems } from '@/hooks/useIntegrity';

import { useProblemRepair } from './useProblemRepair';

const MAX_SHOWN_COUNT = 20;

/** An uploaded registration cannot be edited, so its repair is a new download. */
export function IntegrityProblems({ registration }: { registration: Registration }): ReactElement {
  const { t } = useTranslation('integrity');
  const problems = useIntegrityProblems(registration).slice(0, MAX_SHOWN_COUNT);
  const { repairProblem, downloadAgain } = useProblemRepair(registration.id);
  const isUploaded = registration.platformId !== null;

  function getSubject({ treeId, fieldLabel }: IntegrityProblem): string | undefined {
    const treeIndex = registration.plantLocations.findIndex((tree) => tree.id === treeId);
    const tag = registration.plantLocations[treeIndex]?.tag;
    if (tag) return t('taggedTree', { tag });
    const isSample = registration.type === 'multiple' && treeIndex >= 0;
    return isSample ? t('sampleTree', { number: treeIndex + 1 }) : fieldLabel;
  }

  return (
    <>
      {problems.length > 0 && (
        <ListGroup>
          {problems.map((problem, index) => (
            <ListRow
              key={index}
              icon={problem.photoId ? 'image-off-outline' : 'wrench-outline'}
              iconTone="attention"
              title={t(`problems.${problem.code}`)}
              subtitle={getSubject(problem)}
              onPress={isUploaded ? undefined : () => void repairProblem(problem)}
            />
          ))}
        </ListGroup>
      )}
      {isUploaded && (
        <Banner
          tone="info"
          icon="cloud-download-outline"
          message={t('uploadedCopy.message')}
          action={{ label: t('uploadedCopy.action'), onPress: () => void downloadAgain() }}
        />
      )}
    </>
  );
}
