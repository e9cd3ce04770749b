import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/styles';

interface StepProgressProps {
  /** One-based. */
  step: number;
  stepCount: number;
}

export function StepProgress({ step, stepCount }: StepProgressProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('stepProgress', { step, total: stepCount })}
      style={styles.row}
    >
      {range(stepCount).map((index) => (
        <View key={index} style={[styles.segment, index < step && styles.reachedSegment]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.primary },
}));
