import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, ListRow, Section } from '@/components/base';
import { useAccount } from '@/hooks/useAccount';
import { useSyncErrorText } from '@/hooks/useSyncErrorText';

import { useOrganizationDownload } from './useOrganizationDownload';

const TABLES = ['registrations', 'measurements'] as const;

/** Renders nothing when signed out. */
export function OrganizationDownloads(): ReactElement | null {
  const { t } = useTranslation('report');
  const account = useAccount();
  const download = useOrganizationDownload();
  const getErrorText = useSyncErrorText();
  if (!account) return null;

  return (
    <Section title={t('download.title', { organization: account.organizationName })}>
      {download.isError && (
        <Banner
          tone="danger"
          icon="cloud-alert-outline"
          title={t('download.failed')}
          message={getErrorText(download.error)}
        />
      )}
      <ListGroup>
        {TABLES.map((table) => (
          <ListRow
            key={table}
            icon="file-download-outline"
            title={t(`download.${table}`)}
            subtitle={t(
              download.isPending && download.variables === table
                ? 'download.downloading'
                : 'download.format',
            )}
            disabled={download.isPending}
            onPress={() => download.mutate(table)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
