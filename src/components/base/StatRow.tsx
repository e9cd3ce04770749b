import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '@/styles';

import { Text } from './Text';
import { useFontScale } from './useTextSize';

interface StatRowProps {
  stats: readonly { value: string; label: string }[];
}

export function StatRow({ stats }: StatRowProps): ReactElement {
  const styles = useStyles();
  const columnGap = useTheme().spacing.md * useFontScale();
  return (
    <View style={[styles.row, { columnGap }]}>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  stat: { flexGrow: 1, maxWidth: '100%' },
}));
