import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/styles';

import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A large title, for a question such as "What did you plant?". */
  prominent?: boolean;
  children?: ReactNode;
}

export function Section({ title, prominent, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {prominent ? (
        <Text role="heading" variant="title">
          {title}
        </Text>
      ) : (
        <Text role="heading" variant="captionStrong" tone="muted" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
}));
