import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateMeanHeightM } from '@common/growth.ts';
import { calculateSurvival, countSurvivors } from '@common/survival.ts';

import { Card, Note, StatRow } from '@/components/base';
import { SurvivalMethod } from '@/components/monitoring/SurvivalMethod';
import type { Registration } from '@/domain/registration';
import { useFormatters } from '@/hooks/useFormatters';

import { NextVisitNote } from './NextVisitNote';

export function AreaStats({ registration }: { registration: Registration }): ReactElement {
  const { t } = useTranslation(['detail', 'monitoring']);
  const { formatArea, formatCount, formatHeight, formatPercent } = useFormatters();
  const { areaM2, treeCount, plantLocations: trees } = registration;
  const meanHeightM = calculateMeanHeightM(trees);
  const counts = countSurvivors(treeCount, trees);
  const survival = calculateSurvival([counts]);
  const stats = [
    survival
      ? {
          value: formatPercent(survival.rate),
          label: t('monitoring:survival.aliveOf', { ...counts }),
        }
      : { value: formatCount(treeCount), label: t('stats.planted') },
    ...(areaM2 ? [{ value: formatArea(areaM2), label: t('stats.area') }] : []),
    ...(meanHeightM ? [{ value: formatHeight(meanHeightM), label: t('stats.meanHeight') }] : []),
  ];

  return (
    <Card>
      <StatRow stats={stats} />
      {survival && <SurvivalMethod survival={survival} />}
      {survival && survival.remeasuredCount < trees.length && (
        <Note
          icon="map-marker-path"
          text={t('monitoring:survival.visited', { ...counts, sampleCount: trees.length })}
        />
      )}
      {!survival && (
        <Note
          icon="information-outline"
          text={t(trees.length > 0 ? 'monitoring:survival.none' : 'noSampleTrees')}
        />
      )}
      {trees.length > 0 && <NextVisitNote registration={registration} />}
    </Card>
  );
}
