import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStyles, type Tone } from '@/styles';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SeedlingIllustration } from './SeedlingIllustration';
import { Text } from './Text';

const MAX_ILLUSTRATION_SIZE = 176;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the seedling drawing. */
  icon?: IconName;
  iconTone?: Tone;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** Further buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  iconTone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const illustrationSize = Math.min(MAX_ILLUSTRATION_SIZE, useWindowDimensions().height / 4.5);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {icon ? (
        <IconTile icon={icon} tone={iconTone} size={64} />
      ) : (
        <SeedlingIllustration size={illustrationSize} />
      )}
      <View style={styles.group}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      <View style={[styles.group, styles.actions]}>
        {action && <Button {...action} />}
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  group: { width: '100%', maxWidth: 320, gap: spacing.sm },
  actions: { maxWidth: 264, marginTop: spacing.xs },
}));
