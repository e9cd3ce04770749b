import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, ScreenHeader, useActionMenu } from '@/components/base';
import type { FormField } from '@/domain/form/formField';

import { useFieldSetTransfer } from './useFieldSetTransfer';

export function BuilderHeader({ fields }: { fields: FormField[] }): ReactElement {
  const { t } = useTranslation(['forms', 'common']);
  const navigation = useNavigation();
  const showActionMenu = useActionMenu();
  const { importFields, exportFields } = useFieldSetTransfer(fields);

  function showActions(): void {
    const importAction = {
      label: t('builder.import'),
      icon: 'import' as const,
      onSelect: () => void importFields(),
    };
    if (fields.length === 0) return showActionMenu(t('builder.title'), [importAction]);
    showActionMenu(t('builder.title'), [
      importAction,
      { label: t('builder.export'), icon: 'export-variant', onSelect: () => void exportFields() },
    ]);
  }

  return (
    <ScreenHeader
      title={t('builder.title')}
      subtitle={t('builder.subtitle')}
      onBack={navigation.goBack}
      trailing={
        <Row gap="xs">
          {fields.length > 0 && (
            <IconButton
              icon="eye-outline"
              label={t('builder.preview')}
              onPress={() => navigation.navigate('FormPreview')}
            />
          )}
          <IconButton icon="dots-vertical" label={t('common:actions.more')} onPress={showActions} />
        </Row>
      }
    />
  );
}
