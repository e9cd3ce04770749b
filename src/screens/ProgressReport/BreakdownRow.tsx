import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { estimateSurvival, type Survival } from '@common/survival.ts';

import { ProgressBar, Text } from '@/components/base';
import { SplitRow } from '@/components/monitoring/SplitRow';
import type { ProgressTotals } from '@/domain/monitoring/progressReport';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/styles';

interface BreakdownRowProps {
  name: ReactNode;
  totals: ProgressTotals;
  /** The row's fraction of the planted trees. */
  share: number;
}

/** The bar shows survival, as it does in `SurvivalCard`. */
export function BreakdownRow({ name, totals, share }: BreakdownRowProps): ReactElement {
  const { t } = useTranslation(['report', 'monitoring', 'common']);
  const styles = useStyles();
  const { formatPercent } = useFormatters();
  const survival = estimateSurvival(totals);

  function describeSurvival({ rate, interval, remeasuredCount }: Survival): string {
    const values = { rate: formatPercent(rate), sampleSize: remeasuredCount };
    if (!interval) return t('survivalRate', values);
    const [low, high] = [formatPercent(interval.low), formatPercent(interval.high)];
    return t('survivalEstimate', { ...values, low, high });
  }

  return (
    <View style={styles.row}>
      <SplitRow>
        <Text variant="bodyStrong" style={styles.text}>
          {name}
        </Text>
        <Text variant="caption" tone="muted" style={styles.text}>
          {t('common:treeCount', { count: totals.plantedCount })} ({formatPercent(share)})
        </Text>
      </SplitRow>
      {survival && <ProgressBar fraction={survival.rate} label={t('monitoring:survival.title')} />}
      <Text variant="caption" tone={survival ? 'default' : 'muted'}>
        {survival ? describeSurvival(survival) : t('monitoring:survival.none')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  text: { flexShrink: 1 },
}));
