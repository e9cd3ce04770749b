import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, ScreenHeader } from '@/components/base';
import { createFieldDefinition } from '@/domain/form/fieldRules';
import { useEditableField } from '@/hooks/useFormFields';
import type { RootScreenProps } from '@/navigation/types';

import { FieldEditor } from './FieldEditor';

export function FieldEditorScreen({
  navigation,
  route,
}: RootScreenProps<'FieldEditor'>): ReactElement {
  const { t } = useTranslation('forms');
  const { fieldId, page = 0, isStatic = false } = route.params;
  const query = useEditableField(fieldId);
  const header = (
    <ScreenHeader
      title={t(fieldId ? 'editor.editTitle' : 'editor.newTitle')}
      onClose={navigation.goBack}
    />
  );

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <FieldEditor
      header={header}
      fieldId={fieldId}
      initialField={query.data.field ?? createFieldDefinition(page, isStatic)}
      takenKeys={query.data.takenKeys}
    />
  );
}
