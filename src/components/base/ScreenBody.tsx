import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, useTheme } from '@/styles';

export interface ScreenBodyProps {
  children?: ReactNode;
  /** Pass false for a list or a map, which then fills the body without padding. */
  scrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function ScreenBody({
  children,
  scrollable = true,
  scrollRef,
  bottomInset = 0,
}: ScreenBodyProps & { bottomInset?: number }): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  if (!scrollable)
    return <View style={[styles.body, { marginBottom: bottomInset }]}>{children}</View>;
  return (
    <ScrollView
      ref={scrollRef}
      style={[styles.body, styles.scrollView, isScrolled && styles.scrolledView]}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      scrollEventThrottle={16}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  body: { flex: 1 },
  // A divider separates the header from the content that has scrolled under it.
  scrollView: { borderTopWidth: 1, borderTopColor: colors.page },
  scrolledView: { borderTopColor: colors.border },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
}));
