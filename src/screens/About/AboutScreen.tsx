import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  Section,
  SeedlingIllustration,
  Text,
} from '@/components/base';
import { useDependencies } from '@/hooks/useDependencies';
import type { RootScreenProps } from '@/navigation/types';
import { createStyles } from '@/styles';

const CREDITS = { catalogue: ['ncbi', 'wcvp'], design: ['outlines', 'fonts', 'icons'] } as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const { t } = useTranslation('menu');
  const styles = useStyles();
  const { system } = useDependencies().device;

  return (
    <Screen header={<ScreenHeader title={t('about.title')} onBack={navigation.goBack} />}>
      <View style={styles.identity}>
        <SeedlingIllustration size={96} />
        <Text variant="display" style={styles.name}>
          {t('about.appName')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('about.version', { version: system.getAppVersion() })}
        </Text>
      </View>
      <Banner
        tone="warning"
        icon="cellphone"
        title={t('about.unsent.title')}
        message={t('about.unsent.message')}
      />
      {(['catalogue', 'design'] as const).map((group) => (
        <Section key={group} title={t(`about.groups.${group}`)}>
          <ListGroup>
            {CREDITS[group].map((credit) => (
              <ListRow
                key={credit}
                title={t(`about.credits.${credit}.title`)}
                subtitle={t(`about.credits.${credit}.text`)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  identity: { alignItems: 'center', gap: spacing.xs },
  name: { marginTop: spacing.sm },
}));
