import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Section } from '@/components/base';
import { FieldValueRow } from '@/components/form/FieldValueRow';
import type { FieldValue } from '@/domain/registration';

export function FieldValueList({ values }: { values: FieldValue[] }): ReactElement | null {
  const { t } = useTranslation('detail');
  if (values.length === 0) return null;

  return (
    <Section title={t('fieldValues')}>
      <ListGroup>
        {values.map((value, index) => (
          <FieldValueRow key={index} fieldValue={value} />
        ))}
      </ListGroup>
    </Section>
  );
}
