import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Growth } from '@common/growth.ts';

import { StatRow, Text } from '@/components/base';
import { useFormatters } from '@/hooks/useFormatters';

import { formatChange } from './formatChange';

export function GrowthRates({ growth }: { growth: Growth }): ReactElement {
  const { t } = useTranslation('monitoring');
  const { formatCount, formatDiameter, formatHeight } = useFormatters();
  const { heightMPerYear, diameterCmPerYear, treeCount } = growth;

  return (
    <>
      <StatRow
        stats={[
          { value: formatChange(heightMPerYear, formatHeight), label: t('growth.heightRate') },
          {
            value: formatChange(diameterCmPerYear, formatDiameter),
            label: t('growth.diameterRate'),
          },
        ]}
      />
      <Text variant="caption" tone="muted">
        {t('growth.basis', { count: treeCount, formattedCount: formatCount(treeCount) })}
      </Text>
    </>
  );
}
