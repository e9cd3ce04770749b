import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconTile, Row, Text, Touchable, useIsTextLarge } from '@/components/base';
import { useAccount } from '@/hooks/useAccount';
import { createStyles } from '@/styles';

import { useSignOutDialog } from './useSignOutDialog';

export function AccountCard(): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const account = useAccount();
  const showSignOutDialog = useSignOutDialog();
  const openSignIn = () => navigation.navigate('SignIn');

  if (!account) {
    return (
      <Card variant="inverse" style={styles.card}>
        <View style={styles.texts}>
          <Text variant="heading" tone="inverse">
            {t('signedOut.title')}
          </Text>
          <Text variant="caption" tone="inverseMuted">
            {t('signedOut.message')}
          </Text>
        </View>
        <Button variant="inverse" label={t('signIn')} onPress={openSignIn} />
      </Card>
    );
  }
  return (
    <Card variant="inverse" style={styles.card}>
      <Row>
        {!isTextLarge && <IconTile icon="account-outline" tone="inverse" size={48} />}
        <View style={styles.identity}>
          <Text variant="heading" tone="inverse">
            {account.organizationName}
          </Text>
          <Text variant="caption" tone="inverseMuted">
            {account.email}
          </Text>
        </View>
      </Row>
      {!account.hasToken && (
        <>
          <Text variant="caption" tone="inverse">
            {t('expired.message')}
          </Text>
          <Button variant="inverse" label={t('expired.action')} onPress={openSignIn} />
        </>
      )}
      <Touchable onPress={showSignOutDialog} style={styles.signOutButton}>
        <Text variant="button" tone="inverse">
          {t('signOut.action')}
        </Text>
      </Touchable>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: { gap: spacing.md },
  texts: { gap: spacing.xs },
  identity: { flex: 1 },
  signOutButton: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.onInverseMuted,
    borderRadius: radii.md,
  },
}));
