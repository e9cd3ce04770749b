import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base';

import { useSyncSummary } from './useSyncSummary';

export function UploadsRow(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { icon, tone, title } = useSyncSummary();

  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={t('title')}
      subtitle={title}
      onPress={() => navigation.navigate('Uploads')}
    />
  );
}
