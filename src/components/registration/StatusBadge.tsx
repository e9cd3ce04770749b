import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/base';
import type { RegistrationStatus } from '@/domain/registration';
import { STATUS_TONES } from '@/styles';

import { STATUS_ICONS } from './icons';

export function StatusBadge({ status }: { status: RegistrationStatus }): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} icon={STATUS_ICONS[status]} />
  );
}
