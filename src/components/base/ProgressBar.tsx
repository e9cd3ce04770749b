import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/styles';

interface ProgressBarProps {
  /** From 0 to 1. NaN, as from 0 / 0, is drawn as 0. */
  fraction: number;
  /** The accessible name. */
  label: string;
  /** For use on an inverse card. */
  inverse?: boolean;
}

export function ProgressBar({ fraction, label, inverse }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(clamp(fraction || 0, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, inverse && styles.inverseTrack]}
    >
      <View style={[styles.fill, inverse && styles.inverseFill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  inverseTrack: { backgroundColor: colors.inverseTrack },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  inverseFill: { backgroundColor: colors.inverseAccent },
}));
