import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/base';
import { STATUS_ICONS } from '@/components/registration/icons';
import { createStyles, useTheme } from '@/styles';

import { getMarkerColor } from '../paints';
import type { MarkerKind } from '../types';

export function MarkerSymbol({ kind }: { kind: MarkerKind }): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const color = getMarkerColor(theme, kind);
  const fill = { backgroundColor: color };

  switch (kind) {
    case 'alive':
      return <View style={[styles.circle, styles.tree, fill]} />;
    case 'dead':
      return (
        <View style={[styles.circle, styles.tree, fill]}>
          <Icon name="close-thick" size={10} color={theme.map.markerOutline} />
        </View>
      );
    case 'suggested':
      return <View style={[styles.circle, styles.suggestion, { borderColor: color }]} />;
    default:
      return (
        <View style={[styles.circle, fill]}>
          <Icon
            name={kind === 'uploaded' || kind === 'new' ? 'sprout' : STATUS_ICONS[kind]}
            size={18}
            color={theme.map.markerOutline}
          />
        </View>
      );
  }
}

const useStyles = createStyles(({ map, radii }) => ({
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: map.markerOutline,
  },
  tree: { width: 16, height: 16 },
  suggestion: { width: 18, height: 18, borderWidth: 3, backgroundColor: map.markerOutline },
}));
