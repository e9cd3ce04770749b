import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, Screen, ScreenHeader } from '@/components/base';
import { ProgressCard } from '@/components/ProgressCard';
import { useAccount } from '@/hooks/useAccount';
import { useProgressReport } from '@/hooks/useProgressReport';
import type { RootScreenProps } from '@/navigation/types';

import { OrganizationDownloads } from './OrganizationDownloads';
import { Report } from './Report';

export function ProgressReportScreen({
  navigation,
}: RootScreenProps<'ProgressReport'>): ReactElement {
  const { t } = useTranslation('report');
  const account = useAccount();
  const { query, fraction } = useProgressReport();

  function renderContent(): ReactElement {
    if (query.data?.length) return <Report groups={query.data} />;
    if (query.data) {
      const action = {
        label: t('empty.action'),
        onPress: () => navigation.navigate('RegistrationFlow'),
      };
      return <EmptyState title={t('empty.title')} message={t('empty.message')} action={action} />;
    }
    if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
    return <ProgressCard label={t('calculating')} fraction={fraction} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('title')} subtitle={t('subtitle')} onBack={navigation.goBack} />
      }
    >
      {renderContent()}
      {account && <OrganizationDownloads account={account} />}
    </Screen>
  );
}
