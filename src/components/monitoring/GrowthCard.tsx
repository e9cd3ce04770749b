import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateGrowth } from '@common/growth.ts';

import { Card } from '@/components/base';
import { listMeanHeightsByVisit } from '@/domain/monitoring/visit';
import type { PlantLocation } from '@/domain/registration';

import { CardHeading } from './CardHeading';
import { GrowthChart } from './GrowthChart';
import { GrowthRates } from './GrowthRates';

/** Renders nothing until living trees have been measured at two visits. */
export function GrowthCard({ trees }: { trees: PlantLocation[] }): ReactElement | null {
  const { t } = useTranslation('monitoring');
  const points = useMemo(() => listMeanHeightsByVisit(trees), [trees]);
  const growth = useMemo(() => calculateGrowth(trees), [trees]);
  if (points.length < 2) return null;

  return (
    <Card>
      <CardHeading
        title={t('growth.title')}
        caption={t(trees.length > 1 ? 'growth.meanHeight' : 'growth.height')}
      />
      <GrowthChart points={points} />
      {growth && <GrowthRates growth={growth} showsTreeCount={trees.length > 1} />}
    </Card>
  );
}
