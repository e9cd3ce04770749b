import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/base';

import { SyncProgressCard } from './SyncProgressCard';
import { useSyncSummary } from './useSyncSummary';

/** Opens Uploads. Renders nothing while there is nothing to sync. */
export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const openUploads = () => navigation.navigate('Uploads');

  if (summary.activity === 'idle') return null;
  if (summary.progressFraction !== undefined) {
    return <SyncProgressCard summary={summary} onPress={openUploads} />;
  }
  const { icon, tone, title, message } = summary;
  return <Banner icon={icon} tone={tone} title={title} message={message} onPress={openUploads} />;
}
