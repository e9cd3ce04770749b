import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme, type Tone } from '@/styles';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** `primary` is a solid tile; `inverse` sits on an inverse card. */
  tone?: Tone | 'primary' | 'inverse';
  size?: number;
}

export function IconTile({ icon, tone = 'success', size = 40 }: IconTileProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { foreground, background } = {
    ...tones,
    primary: { foreground: colors.onPrimary, background: colors.primary },
    inverse: { foreground: colors.onInverse, background: colors.inverseTrack },
  }[tone];

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
}));
