import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SeedlingIllustration, Text } from '@/components/base';
import { createStyles } from '@/styles';

/** The empty state of "My species". It shares a scroll view with the rows below it. */
export function SpeciesIntroduction(): ReactElement {
  const { t } = useTranslation('species');
  const styles = useStyles();
  return (
    <View style={styles.introduction}>
      <SeedlingIllustration size={132} />
      <Text role="heading" variant="title" align="center">
        {t('empty.title')}
      </Text>
      <Text tone="muted" align="center">
        {t('empty.message')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
}));
