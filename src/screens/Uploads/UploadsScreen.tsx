import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Note, QueryState, Screen, ScreenHeader, Section } from '@/components/base';
import { SyncProgressCard } from '@/components/sync/SyncProgressCard';
import { useSyncSummary } from '@/components/sync/useSyncSummary';
import type { QueueItem } from '@/domain/sync/queueItem';
import { useAccount } from '@/hooks/useAccount';
import { useUploadQueue } from '@/hooks/useUploadQueue';
import type { RootScreenProps } from '@/navigation/types';
import { createStyles } from '@/styles';

import { DownloadSection } from './DownloadSection';
import { QueuedRegistrationRow } from './QueuedRegistrationRow';
import { QueuedRemeasurementRow } from './QueuedRemeasurementRow';
import { SitePhotosSection } from './SitePhotosSection';
import { useUploadsAction } from './useUploadsAction';

function renderQueueItem({ item }: { item: QueueItem }): ReactElement {
  // The key resets a recycled row's open date picker.
  return item.tableName === 'registrations' ? (
    <QueuedRegistrationRow item={item} />
  ) : (
    <QueuedRemeasurementRow key={item.id} item={item} />
  );
}

export function UploadsScreen({ navigation }: RootScreenProps<'Uploads'>): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const query = useUploadQueue();
  const summary = useSyncSummary();
  const action = useUploadsAction(summary);
  const hasSession = useAccount()?.hasToken ?? false;
  const { icon, tone, title, message, progressFraction } = summary;

  const header = (
    <View style={styles.header}>
      {progressFraction === undefined ? (
        <Banner icon={icon} tone={tone} title={title} message={message} />
      ) : (
        <>
          <SyncProgressCard summary={summary} />
          <Note icon="information-outline" text={message} />
        </>
      )}
      {Boolean(query.data?.length) && <Section title={t('queue.title')} />}
    </View>
  );
  const downloads = (
    <View style={styles.downloads}>
      <DownloadSection />
      <SitePhotosSection />
    </View>
  );

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      footer={action && <Button {...action} />}
    >
      <QueryState query={query}>
        {(items) => (
          <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            getItemType={(item) => item.tableName}
            renderItem={renderQueueItem}
            ListHeaderComponent={header}
            ListFooterComponent={hasSession ? downloads : null}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
  downloads: { gap: spacing.lg, paddingTop: spacing.sm },
}));
