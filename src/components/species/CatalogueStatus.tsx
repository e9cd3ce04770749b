import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, ProgressBar } from '@/components/base';
import { useCatalogueProgress } from '@/hooks/useCatalogueProgress';
import { createStyles } from '@/styles';

/** The download's progress, or why it is paused. It renders nothing once the catalogue is stored. */
export function CatalogueStatus(): ReactElement | null {
  const { t } = useTranslation(['species', 'common']);
  const styles = useStyles();
  const { status, checkpoint, retryDownload } = useCatalogueProgress();
  if (status === 'checking' || status === 'complete' || checkpoint?.remainingCount === 0) {
    return null;
  }

  if (status !== 'downloading') {
    return (
      <Banner
        tone={status === 'storageError' ? 'danger' : 'warning'}
        icon={status === 'offline' ? 'cloud-off-outline' : undefined}
        title={t(checkpoint ? 'catalogue.pausedTitle' : 'catalogue.missingTitle')}
        message={t(`catalogue.${status}`)}
        action={{ label: t('common:actions.retry'), onPress: retryDownload }}
      />
    );
  }

  const downloadedCount = checkpoint?.downloadedCount ?? 0;
  const totalCount = downloadedCount + (checkpoint?.remainingCount ?? 0);
  return (
    <Banner
      tone="success"
      icon="cloud-download-outline"
      title={t('catalogue.downloadingTitle')}
      message={
        checkpoint
          ? t('catalogue.progress', { downloadedCount, totalCount })
          : t('catalogue.starting')
      }
    >
      <View style={styles.progress}>
        <ProgressBar
          fraction={downloadedCount / totalCount}
          label={t('catalogue.downloadingTitle')}
        />
      </View>
    </Banner>
  );
}

const useStyles = createStyles(({ spacing }) => ({ progress: { marginTop: spacing.xs } }));
