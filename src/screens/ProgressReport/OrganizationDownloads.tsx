import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { CsvTableName } from '@common/export/tables.ts';

import { Banner, IconButton, ListGroup, ListRow, Section } from '@/components/base';
import type { Account } from '@/domain/account';
import { useFormatters } from '@/hooks/useFormatters';
import { useSyncErrorText } from '@/hooks/useSyncErrorText';
import { createStyles, useTheme } from '@/styles';

import { useOrganizationDownload } from './useOrganizationDownload';

const TABLE_NAMES: CsvTableName[] = ['registrations', 'measurements'];
const BYTES_PER_MEGABYTE = 1e6;

export function OrganizationDownloads({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const getErrorText = useSyncErrorText();
  const { mutation, receivedByteCount, cancelDownload } = useOrganizationDownload();
  const title = t('download.title', { organization: account.organizationName });

  function signIn(): void {
    mutation.reset();
    navigation.navigate('SignIn');
  }

  if (!account.hasToken) {
    return (
      <Section title={title}>
        <Banner
          tone="warning"
          icon="account-lock-outline"
          message={t('download.expired')}
          action={{ label: t('download.signIn'), onPress: signIn }}
        />
      </Section>
    );
  }

  const megabytes = formatNumber(receivedByteCount / BYTES_PER_MEGABYTE, 1);
  return (
    <Section title={title}>
      {mutation.isError && (
        <Banner
          tone="danger"
          icon="cloud-alert-outline"
          title={t('download.failed')}
          message={getErrorText(mutation.error)}
        />
      )}
      <ListGroup>
        {TABLE_NAMES.map((tableName) =>
          mutation.isPending && mutation.variables === tableName ? (
            <ListRow
              key={tableName}
              leading={
                <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
              }
              title={t('download.downloading')}
              subtitle={t('download.received', { megabytes })}
              action={
                <IconButton
                  icon="close"
                  label={t('common:actions.cancel')}
                  onPress={cancelDownload}
                />
              }
            />
          ) : (
            <ListRow
              key={tableName}
              icon="file-download-outline"
              title={t(`download.${tableName}`)}
              subtitle={t('download.format')}
              disabled={mutation.isPending}
              onPress={() => mutation.mutate(tableName)}
            />
          ),
        )}
      </ListGroup>
    </Section>
  );
}

const useStyles = createStyles(() => ({ spinner: { width: 40, height: 40 } }));
