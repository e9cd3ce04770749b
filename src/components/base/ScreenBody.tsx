import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '@/styles';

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
}: ScreenBodyProps): ReactElement {
  const styles = useStyles();
  if (!scrollable) return <View style={styles.body}>{children}</View>;
  return (
    <ScrollView
      ref={scrollRef}
      style={styles.body}
      contentContainerStyle={styles.content}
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
