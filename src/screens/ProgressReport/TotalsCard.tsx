import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Row, Text } from '@/components/base';
import type { ProgressTotals } from '@/domain/monitoring/progressReport';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/styles';

interface TotalsCardProps {
  totals: ProgressTotals;
  speciesCount: number;
}

export function TotalsCard({ totals, speciesCount }: TotalsCardProps): ReactElement {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const { formatArea, formatCount } = useFormatters();
  const { plantedCount, areaM2, registrationCount } = totals;
  const stats = [
    { value: formatArea(areaM2), label: t('area') },
    { value: formatCount(speciesCount), label: t('speciesCount', { count: speciesCount }) },
    {
      value: formatCount(registrationCount),
      label: t('registrationCount', { count: registrationCount }),
    },
  ];

  return (
    <Card variant="inverse">
      <View accessible>
        <Text variant="display" tone="inverse">
          {formatCount(plantedCount)}
        </Text>
        <Text tone="inverseMuted">{t('treesPlanted', { count: plantedCount })}</Text>
      </View>
      <Row wrap gap="md" style={styles.stats}>
        {stats.map(({ value, label }) => (
          <View accessible key={label} style={styles.stat}>
            <Text variant="heading" tone="inverse">
              {value}
            </Text>
            <Text variant="caption" tone="inverseMuted">
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  stats: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.inverseTrack },
  stat: { flexGrow: 1 },
}));
