import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '@/components/base';
import type { FieldValue } from '@/domain/registration';
import { useFormatters } from '@/hooks/useFormatters';

interface FieldValueRowProps {
  fieldValue: FieldValue;
  onPress?: () => void;
}

export function FieldValueRow({ fieldValue, onPress }: FieldValueRowProps): ReactElement {
  const { t } = useTranslation('forms');
  const { formatDate } = useFormatters();
  const { label, type, value, isPrivate } = fieldValue;

  function formatValue(): string {
    if (type === 'date') return formatDate(value);
    if (type === 'yesno' && (value === 'yes' || value === 'no')) return t(`answer.${value}`);
    return value;
  }

  return (
    <ListRow
      title={formatValue()}
      subtitle={label}
      trailing={isPrivate ? <Badge icon="lock-outline" label={t('answer.private')} /> : undefined}
      onPress={onPress}
    />
  );
}
