import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Survival } from '@common/survival.ts';

import { Text } from '@/components/base';
import { useFormatters } from '@/hooks/useFormatters';

/** States the sample size and the interval, which must accompany every survival rate. */
export function SurvivalMethod({ survival }: { survival: Survival }): ReactElement {
  const { t } = useTranslation('monitoring');
  const { formatPercent } = useFormatters();
  const { interval, remeasuredCount: sampleSize } = survival;

  return (
    <Text variant="caption" tone="muted">
      {interval
        ? t('survival.interval', {
            low: formatPercent(interval.low),
            high: formatPercent(interval.high),
            sampleSize,
          })
        : t('survival.fullCount', { sampleSize })}
    </Text>
  );
}
