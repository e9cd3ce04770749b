import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/base';
import { useCorruptRegistrationCount } from '@/hooks/useRegistrationList';

export function CorruptionBanner(): ReactElement | null {
  const { t } = useTranslation('list');
  const navigation = useNavigation();
  const count = useCorruptRegistrationCount();
  if (count === 0) return null;

  return (
    <Banner
      tone="attention"
      title={t('needsFixing', { count })}
      onPress={() => navigation.navigate('IntegrityCheck')}
    />
  );
}
