import type { ReactElement, ReactNode, Ref } from 'react';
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
  if (!scrollable)
    return <View style={[styles.body, { marginBottom: bottomInset }]}>{children}</View>;
  return (
    <ScrollView
      ref={scrollRef}
      style={styles.body}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
}));
