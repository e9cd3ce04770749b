import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculatePerimeterM } from '@common/geometry.ts';
import { MIN_VERTEX_COUNT } from '@common/limits.ts';
import type { Ring } from '@common/types.ts';

import { StatRow } from '@/components/base';
import { calculateAreaM2 } from '@/domain/geometry';
import { useFormatters } from '@/hooks/useFormatters';

const NO_VALUE = '–';

export const OutlineStats = memo(function OutlineStats({
  vertices,
}: {
  vertices: Ring;
}): ReactElement {
  const { t } = useTranslation('polygon');
  const { formatArea, formatCount, formatDistance } = useFormatters();
  const count = vertices.length;
  const hasArea = count >= MIN_VERTEX_COUNT;

  return (
    <StatRow
      stats={[
        { value: formatCount(count), label: t('stats.points', { count }) },
        {
          value: hasArea ? formatArea(calculateAreaM2(vertices)) : NO_VALUE,
          label: t('stats.area'),
        },
        {
          value: hasArea ? formatDistance(calculatePerimeterM(vertices)) : NO_VALUE,
          label: t('stats.perimeter'),
        },
      ]}
    />
  );
});
