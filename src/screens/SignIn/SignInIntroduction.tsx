import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, SeedlingIllustration, Text, useIsTextLarge } from '@/components/base';
import { createStyles } from '@/styles';

export function SignInIntroduction(): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <Row gap="lg">
      {!isTextLarge && <SeedlingIllustration size={72} />}
      <View style={styles.texts}>
        <Text variant="heading">{t('form.heading')}</Text>
        <Text variant="caption" tone="muted">
          {t('form.introduction')}
        </Text>
      </View>
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({ texts: { flex: 1, gap: spacing.xs } }));
