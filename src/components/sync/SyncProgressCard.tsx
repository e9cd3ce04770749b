import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, ProgressBar, Row, Text } from '@/components/base';
import { createStyles } from '@/styles';

import type { SyncSummary } from './useSyncSummary';

interface SyncProgressCardProps {
  summary: SyncSummary;
  onPress?: () => void;
}

export function SyncProgressCard({ summary, onPress }: SyncProgressCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="inverse" onPress={onPress} accessibilityLabel={summary.title}>
      <Row>
        <Icon name={summary.icon} tone="inverse" />
        <View style={styles.progress}>
          <Text variant="bodyStrong" tone="inverse">
            {summary.title}
          </Text>
          <ProgressBar inverse fraction={summary.progressFraction ?? 0} label={summary.title} />
        </View>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ progress: { flex: 1, gap: spacing.sm } }));
