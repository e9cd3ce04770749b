import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '@/components/base';
import type { FieldValue } from '@/domain/registration';

import { useValueFormatter } from './useValueFormatter';

interface FieldValueRowProps {
  fieldValue: FieldValue;
  onPress?: () => void;
}

export function FieldValueRow({ fieldValue, onPress }: FieldValueRowProps): ReactElement {
  const { t } = useTranslation('forms');
  const formatValue = useValueFormatter();
  const { label, type, value, isPrivate } = fieldValue;

  return (
    <ListRow
      title={formatValue(type, value)}
      subtitle={label}
      trailing={isPrivate ? <Badge icon="lock-outline" label={t('answer.private')} /> : undefined}
      onPress={onPress}
    />
  );
}
