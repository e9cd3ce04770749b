import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base';
import { listFormPages } from '@/domain/form/formAnswers';
import { useFormFields } from '@/hooks/useFormFields';

export function FormBuilderRow(): ReactElement {
  const { t } = useTranslation(['menu', 'forms']);
  const navigation = useNavigation();
  const fields = (useFormFields().data ?? []).filter(({ type }) => type !== 'gap');
  const pageCount = listFormPages(fields).length;

  function getSubtitle(): string {
    if (fields.length === 0) return t('forms.subtitle');
    const fieldsText = t('forms:builder.fieldCount', { count: fields.length });
    if (pageCount === 0) return fieldsText;
    const pagesText = t('forms:builder.pageCount', { count: pageCount });
    return t('forms:builder.summary', { fields: fieldsText, pages: pagesText });
  }

  return (
    <ListRow
      icon="form-select"
      title={t('forms.title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('FormBuilder')}
    />
  );
}
