import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Note, ProgressBar } from '@/components/base';
import { useSitePhotos } from '@/hooks/useSitePhotos';
import { useSyncErrorText } from '@/hooks/useSyncErrorText';

export function SitePhotoDownload({ siteId }: { siteId: string }): ReactElement | null {
  const { t } = useTranslation('sync');
  const getErrorText = useSyncErrorText();
  const { counts, download, downloadedFraction } = useSitePhotos(siteId);

  if (!counts) return null;
  if (counts.totalCount === 0) return <Note icon="image-off-outline" text={t('sitePhotos.none')} />;
  const isComplete = counts.storedCount === counts.totalCount;

  return (
    <>
      {download.isPending ? (
        <ProgressBar fraction={downloadedFraction} label={t('sitePhotos.downloading')} />
      ) : (
        <Note
          icon={isComplete ? 'check-circle-outline' : 'image-outline'}
          tone={isComplete ? 'success' : 'muted'}
          text={t('sitePhotos.stored', {
            stored: counts.storedCount,
            total: counts.totalCount,
          })}
        />
      )}
      {download.error && (
        <Banner
          tone="danger"
          title={t('sitePhotos.failed')}
          message={getErrorText(download.error)}
        />
      )}
      {!isComplete && (
        <Button
          variant="secondary"
          icon="download"
          label={t('sitePhotos.download')}
          busy={download.isPending}
          onPress={() => download.mutate()}
        />
      )}
    </>
  );
}
