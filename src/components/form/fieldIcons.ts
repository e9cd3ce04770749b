import type { IconName } from '@/components/base';
import type { FormFieldType } from '@/domain/form/formField';

export const FIELD_ICONS: Record<FormFieldType, IconName> = {
  text: 'format-text',
  number: 'numeric',
  yesno: 'toggle-switch-outline',
  dropdown: 'form-dropdown',
  date: 'calendar-outline',
  gap: 'arrow-expand-vertical',
};
