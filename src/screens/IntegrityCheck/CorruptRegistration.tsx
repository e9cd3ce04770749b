import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Row, Text } from '@/components/base';
import { IntegrityProblems } from '@/components/integrity/IntegrityProblems';
import { RegistrationTitle } from '@/components/registration/RegistrationTitle';
import { useRegistrationRemoval } from '@/components/registration/useRegistrationRemoval';
import type { Registration } from '@/domain/registration';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/styles';

export function CorruptRegistration({
  registration,
}: {
  registration: Registration;
}): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const { confirmDeletion } = useRegistrationRemoval();

  return (
    <View style={styles.container}>
      <Row gap="sm">
        <View style={styles.heading}>
          <RegistrationTitle registration={registration} role="heading" variant="bodyStrong" />
          <Text variant="caption" tone="muted">
            {registration.platformId ?? formatDateTime(registration.createdAt)}
          </Text>
        </View>
        {registration.platformId === null && (
          <IconButton
            icon="trash-can-outline"
            tone="danger"
            label={t('actions.delete')}
            onPress={() => void confirmDeletion(registration)}
          />
        )}
      </Row>
      <IntegrityProblems registration={registration} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.sm, marginBottom: spacing.sm },
  heading: { flex: 1, paddingLeft: spacing.xs },
}));
