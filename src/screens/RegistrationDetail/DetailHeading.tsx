import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Row, Text, useDialogs } from '@/components/base';
import { PlatformId } from '@/components/monitoring/PlatformId';
import { RegistrationTitle } from '@/components/registration/RegistrationTitle';
import { StatusBadge } from '@/components/registration/StatusBadge';
import type { Registration } from '@/domain/registration';
import { useDependencies } from '@/hooks/useDependencies';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/styles';

export function DetailHeading({ registration }: { registration: Registration }): ReactElement {
  const { t } = useTranslation('detail');
  const styles = useStyles();
  const { apiBaseUrl, device } = useDependencies();
  const { showToast } = useDialogs();
  const { platformId, status, siteName, projectName, plantDate } = registration;
  const date = useFormatters().formatDate(plantDate);
  const siteOrProject = siteName ?? projectName;

  function sharePublicLink(): void {
    device.system
      .shareLink(`${apiBaseUrl}/r/${platformId}`)
      .catch(() => showToast(t('shareFailed'), 'danger'));
  }

  return (
    <View style={styles.heading}>
      <RegistrationTitle registration={registration} role="heading" variant="title" />
      <Text variant="caption" tone="muted">
        {siteOrProject ? t('plantedAt', { siteOrProject, date }) : t('planted', { date })}
      </Text>
      <Row>
        <View style={styles.status}>
          <View style={styles.badge}>
            <StatusBadge status={status} />
          </View>
          {platformId && <PlatformId platformId={platformId} />}
        </View>
        {platformId && (
          <IconButton
            icon="share-variant-outline"
            tone="primary"
            label={t('share')}
            onPress={sharePublicLink}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { marginBottom: -spacing.md },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  badge: { marginVertical: spacing.md },
}));
