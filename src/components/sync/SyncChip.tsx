import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Icon, Row, Text, Touchable } from '@/components/base';
import { createStyles } from '@/styles';

import { useSyncSummary } from './useSyncSummary';

/** Floats over the map and opens Uploads. Renders nothing while there is nothing to sync. */
export function SyncChip(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const { activity, icon, tone, title } = useSyncSummary();
  if (activity === 'idle') return null;

  return (
    <Touchable onPress={() => navigation.navigate('Uploads')} style={styles.target}>
      <Row gap="sm" style={styles.chip}>
        <Icon name={icon} size={18} tone={tone} />
        <Text variant="captionStrong" tone={tone} style={styles.label}>
          {title}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  target: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  label: { flexShrink: 1 },
}));
