import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Growth } from '@common/growth.ts';

import { StatRow, Text } from '@/components/base';
import { useFormatters } from '@/hooks/useFormatters';

import { formatChange } from './formatChange';

interface GrowthRatesProps {
  growth: Growth;
  /** False on the page of one tree, where the number of trees says nothing. */
  showsTreeCount?: boolean;
}

export function GrowthRates({ growth, showsTreeCount = true }: GrowthRatesProps): ReactElement {
  const { t } = useTranslation('monitoring');
  const { formatDiameter, formatHeight } = useFormatters();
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
      {showsTreeCount && (
        <Text variant="caption" tone="muted">
          {t('growth.basis', { count: treeCount })}
        </Text>
      )}
    </>
  );
}
