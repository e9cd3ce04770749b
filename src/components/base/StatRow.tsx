import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/styles';

import { Text } from './Text';

interface StatRowProps {
  stats: readonly { value: string; label: string }[];
}

export function StatRow({ stats }: StatRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <View accessible key={label} style={styles.stat}>
          <Text variant="title">{value}</Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  stat: { flexGrow: 1, maxWidth: '100%' },
}));
