import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/base';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles, useTheme } from '@/styles';

import { applyOpacity } from '../paints';
import type { SymbolAppearance } from '../scene';
import { MarkerSymbol } from './MarkerSymbol';

function ClusterSymbol({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  const { formatCount } = useFormatters();
  return (
    <View style={styles.clusterHalo}>
      <View style={[styles.circle, styles.cluster]}>
        <Text variant="captionStrong" allowFontScaling={false} style={styles.clusterCount}>
          {formatCount(count)}
        </Text>
      </View>
    </View>
  );
}

/** Drawn by both maps. Symbols have no shadow, because Google clips a marker to its bounds. */
export function MapSymbol({ appearance }: { appearance: SymbolAppearance }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  switch (appearance.type) {
    case 'marker':
      return <MarkerSymbol kind={appearance.kind} />;
    case 'cluster':
      return <ClusterSymbol count={appearance.count} />;
    case 'label':
      return (
        <View style={styles.label}>
          <Text variant="badge" tone="heading" numberOfLines={1} allowFontScaling={false}>
            {appearance.text}
          </Text>
        </View>
      );
    case 'midpoint':
      return (
        <View style={[styles.circle, styles.midpoint]}>
          <Icon name="plus" size={14} tone="primary" />
        </View>
      );
    case 'vertex': {
      const { number, isNumbered, isSelected } = appearance;
      if (!isNumbered && !isSelected) return <View style={[styles.circle, styles.plainVertex]} />;
      return (
        <View style={[styles.circle, styles.vertex, isSelected && styles.selectedVertex]}>
          <Text variant="badge" allowFontScaling={false} style={isSelected && styles.selectedText}>
            {number}
          </Text>
        </View>
      );
    }
    case 'problem':
      return (
        <View style={[styles.circle, styles.problem]}>
          <Icon name="exclamation-thick" size={18} color={colors.onDanger} />
        </View>
      );
    case 'user':
      return <View style={[styles.circle, styles.user]} />;
  }
}

const useStyles = createStyles(({ colors, map, radii, spacing }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: map.markerOutline,
    backgroundColor: colors.card,
  },
  clusterHalo: {
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.primary, 0.24),
  },
  cluster: { minWidth: 36, height: 36, paddingHorizontal: 5, backgroundColor: map.cluster },
  clusterCount: { color: map.onCluster },
  label: {
    maxWidth: 160,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  midpoint: { width: 20, height: 20, borderWidth: 1, borderColor: colors.primary },
  vertex: { minWidth: 30, height: 30, borderWidth: 3, borderColor: colors.primary },
  plainVertex: { width: 14, height: 14, borderColor: colors.primary },
  selectedVertex: {
    minWidth: 38,
    height: 38,
    paddingHorizontal: spacing.xs,
    borderColor: map.markerOutline,
    backgroundColor: colors.primary,
  },
  selectedText: { color: colors.onPrimary },
  problem: { width: 32, height: 32, backgroundColor: colors.danger },
  user: { width: 20, height: 20, borderWidth: 3, backgroundColor: map.userPosition },
}));
