import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyState,
  ErrorState,
  QueryState,
  Screen,
  ScreenHeader,
} from '@/components/base';
import { ProgressCard } from '@/components/ProgressCard';
import type { Registration } from '@/domain/registration';
import { useCorruptRegistrations, useIntegrityCheck } from '@/hooks/useIntegrity';
import type { RootScreenProps } from '@/navigation/types';

import { CorruptRegistration } from './CorruptRegistration';

export function IntegrityCheckScreen({
  navigation,
  route,
}: RootScreenProps<'IntegrityCheck'>): ReactElement {
  const { t } = useTranslation(['integrity', 'common']);
  const registrationId = route.params?.registrationId;
  const { query: check, fraction } = useIntegrityCheck(registrationId);
  const corruptQuery = useCorruptRegistrations(registrationId);

  function renderResult(registrations: Registration[], checkedCount: number): ReactElement {
    if (registrations.length > 0) {
      return (
        <>
          {registrations.some(({ platformId }) => platformId === null) && (
            <Banner tone="attention" title={t('damaged.title')} message={t('damaged.message')} />
          )}
          {registrations.map((registration) => (
            <CorruptRegistration key={registration.id} registration={registration} />
          ))}
        </>
      );
    }
    return (
      <EmptyState
        icon="shield-check-outline"
        title={t(checkedCount > 0 ? 'intact.title' : 'empty.title')}
        message={
          checkedCount > 0 ? t('intact.message', { count: checkedCount }) : t('empty.message')
        }
        action={{ label: t('common:actions.done'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}>
      {check.isPending && <ProgressCard label={t('checking')} fraction={fraction} />}
      {check.isError && <ErrorState onRetry={() => void check.refetch()} />}
      {check.isSuccess && (
        <QueryState query={corruptQuery}>
          {(registrations) => renderResult(registrations, check.data)}
        </QueryState>
      )}
    </Screen>
  );
}
