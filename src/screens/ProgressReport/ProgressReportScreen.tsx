import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyState,
  ErrorState,
  ProgressBar,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/base';
import { useProgressReport } from '@/hooks/useProgressReport';
import type { RootScreenProps } from '@/navigation/types';

import { OrganizationDownloads } from './OrganizationDownloads';
import { Report } from './Report';

export function ProgressReportScreen({
  navigation,
}: RootScreenProps<'ProgressReport'>): ReactElement {
  const { t } = useTranslation('report');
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
    return (
      <Card>
        <Text tone="muted">{t('calculating')}</Text>
        <ProgressBar fraction={fraction} label={t('calculating')} />
      </Card>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('title')} subtitle={t('subtitle')} onBack={navigation.goBack} />
      }
    >
      {renderContent()}
      <OrganizationDownloads />
    </Screen>
  );
}
