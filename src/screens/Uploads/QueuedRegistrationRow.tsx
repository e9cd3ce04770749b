import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TYPE_ICONS } from '@/components/registration/icons';
import { RegistrationTitle } from '@/components/registration/RegistrationTitle';
import type { QueueItem } from '@/domain/sync/queueItem';
import { useFormatters } from '@/hooks/useFormatters';
import { useRegistration } from '@/hooks/useRegistration';

import { QueueRow } from './QueueRow';

export function QueuedRegistrationRow({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const registration = useRegistration(item.id).data;

  return (
    <QueueRow
      item={item}
      icon={TYPE_ICONS[registration?.type ?? 'single']}
      title={registration ? <RegistrationTitle registration={registration} /> : t('common:loading')}
      subtitle={registration ? formatDateTime(registration.createdAt) : undefined}
      onPress={() => navigation.navigate('RegistrationDetail', { registrationId: item.id })}
    />
  );
}
