import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createStyles, useTheme } from '@/styles';

import { Text } from './Text';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.primary} />
      {message ? (
        <Text tone="muted" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
}));
