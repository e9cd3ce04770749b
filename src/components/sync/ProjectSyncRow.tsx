import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Icon, ListRow, Text, useDialogs } from '@/components/base';
import { useAccount } from '@/hooks/useAccount';
import { useDependencies } from '@/hooks/useDependencies';
import { useProjects } from '@/hooks/useProjects';
import { useSyncErrorText } from '@/hooks/useSyncErrorText';
import { useSyncState } from '@/hooks/useSyncState';
import { createStyles } from '@/styles';

export function ProjectSyncRow(): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const { sync } = useDependencies();
  const getErrorText = useSyncErrorText();
  const account = useAccount();
  const projectCount = useProjects().length;
  const isSyncing = useSyncState('isSyncingProjects');
  const errorCode = useSyncState('projectsErrorCode');
  const rowProps = { icon: 'map-marker-radius-outline', title: t('projects.title') } as const;

  async function syncProjects(): Promise<void> {
    // A project includes its registrations, which otherwise wait for the next periodic download.
    const [hasProjects, hasRegistrations] = await Promise.all([
      sync.syncProjects(),
      sync.downloadNow(),
    ]);
    if (!hasProjects) return;
    if (hasRegistrations) showToast(t('projects.done'));
    else showToast(t('download.failed'), 'danger');
  }

  if (!account?.hasToken) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('projects.signedOut')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  return (
    <View>
      <ListRow
        {...rowProps}
        subtitle={isSyncing ? t('projects.syncing') : t('projects.count', { count: projectCount })}
        trailing={<Icon name="sync" size={22} tone="muted" />}
        disabled={isSyncing}
        onPress={() => void syncProjects()}
      />
      {errorCode && (
        <Banner
          tone="warning"
          title={t('projects.failed')}
          message={getErrorText(errorCode)}
          style={styles.banner}
        >
          {projectCount > 0 && <Text variant="caption">{t('projects.cacheKept')}</Text>}
        </Banner>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ banner: { margin: spacing.md, marginTop: 0 } }));
