import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/styles';

const MAX_WINDOW_FRACTION = 0.6;

interface BottomPanelProps extends Pick<ViewProps, 'onLayout' | 'style'> {
  children: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** A non-modal panel in normal flow, placed after a map. It overlaps the map by its radius. */
export function BottomPanel({
  children,
  onLayout,
  scrollRef,
  style,
}: BottomPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;

  return (
    <View
      onLayout={onLayout}
      style={[styles.panel, { maxHeight, paddingBottom: insets.bottom }, style]}
    >
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  panel: {
    flexShrink: 1,
    marginTop: -radii.xl,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.md, padding: spacing.lg },
}));
