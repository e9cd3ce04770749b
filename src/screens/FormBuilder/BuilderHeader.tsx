import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, ScreenHeader, useActionMenu } from '@/components/base';

import type { FieldSetTransfer } from './useFieldSetTransfer';

interface BuilderHeaderProps {
  hasFields: boolean;
  transfer: FieldSetTransfer;
}

export function BuilderHeader({ hasFields, transfer }: BuilderHeaderProps): ReactElement {
  const { t } = useTranslation(['forms', 'common']);
  const navigation = useNavigation();
  const showActionMenu = useActionMenu();
  const { importFields, exportFields } = transfer;

  function showActions(): void {
    const importAction = {
      label: t('builder.import'),
      icon: 'import' as const,
      onSelect: () => void importFields(),
    };
    if (!hasFields) return showActionMenu(t('builder.title'), [importAction]);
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
          {hasFields && (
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
