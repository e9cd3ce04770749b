import type { RegistrationType } from '@common/types.ts';

import type { IconName } from '@/components/base';
import type { RegistrationStatus } from '@/domain/registration';
import type { RegistrationAction } from '@/domain/registrationActions';

export const TYPE_ICONS: Record<RegistrationType, IconName> = {
  single: 'sprout',
  multiple: 'vector-polygon',
};

export const STATUS_ICONS: Record<RegistrationStatus, IconName> = {
  draft: 'pencil-outline',
  local: 'cellphone',
  pending: 'clock-outline',
  uploading: 'cloud-upload-outline',
  uploaded: 'cloud-check-outline',
  error: 'alert-circle-outline',
  corrupt: 'wrench-outline',
};

export const ACTION_ICONS: Record<RegistrationAction, IconName> = {
  continueDraft: 'pencil-outline',
  fix: 'wrench-outline',
  remeasure: 'ruler-square',
  upload: 'cloud-upload-outline',
  editDetails: 'pencil-outline',
  editPolygon: 'vector-polygon',
  keepLocal: 'cellphone-lock',
  allowUpload: 'cloud-outline',
  export: 'export-variant',
  delete: 'trash-can-outline',
  withdraw: 'cloud-remove-outline',
};
