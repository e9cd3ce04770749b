import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListGroup, ListRow, Section, useDialogs } from '@/components/base';
import { ProjectSyncRow } from '@/components/sync/ProjectSyncRow';
import { useDependencies } from '@/hooks/useDependencies';
import { useSyncErrorText } from '@/hooks/useSyncErrorText';
import { useIsOffline, useSyncState } from '@/hooks/useSyncState';

export function DownloadSection(): ReactElement {
  const { t } = useTranslation('sync');
  const { sync } = useDependencies();
  const { showToast } = useDialogs();
  const getErrorText = useSyncErrorText();
  const errorCode = useSyncState('downloadErrorCode');
  const isServerUnreachable = useSyncState('isServerUnreachable');
  const isOffline = useIsOffline();

  function getSubtitle(): string {
    if (isOffline || isServerUnreachable) return t('download.offline');
    return errorCode ? getErrorText(errorCode) : t('download.upToDate');
  }

  async function downloadChanges(): Promise<void> {
    if (await sync.downloadNow()) showToast(t('download.done'));
  }

  return (
    <Section title={t('download.section')}>
      <ListGroup>
        <ListRow
          icon="cloud-download-outline"
          iconTone={errorCode ? 'warning' : 'success'}
          title={t('download.title')}
          subtitle={getSubtitle()}
          trailing={<Icon name="sync" size={22} tone="muted" />}
          onPress={() => void downloadChanges()}
        />
        <ProjectSyncRow />
      </ListGroup>
    </Section>
  );
}
