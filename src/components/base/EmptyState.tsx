import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStyles, type Tone } from '@/styles';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SeedlingIllustration } from './SeedlingIllustration';
import { Text } from './Text';
import { useFontScale } from './useTextSize';

const MAX_ILLUSTRATION_SIZE = 176;
const MAX_TEXT_WIDTH = 320;
const MAX_BUTTON_WIDTH = 264;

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
  const fontScale = useFontScale();
  const { height } = useWindowDimensions();
  const illustrationSize = Math.min(MAX_ILLUSTRATION_SIZE, height / 4.5 / fontScale);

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
      <View style={[styles.group, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      <View style={[styles.group, styles.actions, { maxWidth: MAX_BUTTON_WIDTH * fontScale }]}>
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
  group: { width: '100%', gap: spacing.sm },
  actions: { marginTop: spacing.xs },
}));
