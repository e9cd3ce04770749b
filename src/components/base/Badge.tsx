import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme, type Tone } from '@/styles';

import type { IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'muted', icon }: BadgeProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();

  return (
    // The outer row keeps the pill at its content width inside a column.
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
        {icon && <LineIcon name={icon} size={15} tone={tone} />}
        <Text variant="badge" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  container: { maxWidth: '100%', flexDirection: 'row' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 1 },
}));
