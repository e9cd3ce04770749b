import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type IconName } from '@/components/base';
import type { RegistrationStatus } from '@/domain/registration';
import { STATUS_TONES } from '@/styles';

export const STATUS_ICONS: Record<RegistrationStatus, IconName> = {
  draft: 'pencil-outline',
  local: 'cellphone',
  pending: 'clock-outline',
  uploading: 'cloud-upload-outline',
  uploaded: 'cloud-check-outline',
  error: 'alert-circle-outline',
  corrupt: 'wrench-outline',
};

export function StatusBadge({ status }: { status: RegistrationStatus }): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} icon={STATUS_ICONS[status]} />
  );
}
