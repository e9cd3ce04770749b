import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/styles';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface FloatingHeaderProps extends ScreenHeaderProps {
  /** Reports how far down the header reaches, in points. It grows with the text size. */
  onBottomChange?: (bottom: number) => void;
}

/** A header card at the top of a full-screen map. `children` float below the card. */
export function FloatingHeader({
  children,
  trailing,
  onBottomChange,
  ...headerProps
}: FloatingHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[styles.container, { top: insets.top }]}
      onLayout={({ nativeEvent: { layout } }) => onBottomChange?.(layout.y + layout.height)}
    >
      <View style={styles.card}>
        <ScreenHeader {...headerProps} trailing={<View style={styles.trailing}>{trailing}</View>} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  card: { borderRadius: radii.lg, backgroundColor: colors.card, boxShadow: shadows.floating },
  trailing: { paddingRight: spacing.sm },
}));
