import isEmpty from 'lodash/isEmpty';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Note, Screen, SelectField } from '@/components/base';
import { FIELD_ICONS } from '@/components/form/fieldIcons';
import { FORM_FIELD_TYPES } from '@/domain/form/fieldRules';
import type { FormFieldType } from '@/domain/form/formField';

import { QuestionSettings } from './QuestionSettings';
import { useFieldEditor, type FieldEditorOptions } from './useFieldEditor';

export function FieldEditor({
  header,
  ...options
}: FieldEditorOptions & { header: ReactElement }): ReactElement {
  const { t } = useTranslation(['forms', 'common', 'register']);
  const editor = useFieldEditor(options);
  const { field, updateField } = editor;
  const { fieldId } = options;
  const typeOptions = FORM_FIELD_TYPES.filter((type) => type !== 'gap' || !field.isStatic).map(
    (type) => ({ value: type, label: t(`types.${type}`), icon: FIELD_ICONS[type] }),
  );

  function changeType(type: FormFieldType): void {
    if (type === field.type) return;
    // The stored key of a gap is only a placeholder.
    const key = field.type === 'gap' && options.initialField.type === 'gap' ? '' : field.key;
    updateField({ type, key, defaultValue: null, staticValue: null });
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {!isEmpty(editor.errors) && (
            <Note icon="alert-circle-outline" tone="danger" text={t('register:checkAnswers')} />
          )}
          <Button
            label={t('common:actions.save')}
            busy={editor.isSaving}
            onPress={() => void editor.saveField()}
          />
        </>
      }
    >
      <SelectField
        label={t('editor.type')}
        hint={field.type === 'gap' ? t('editor.gapHint') : undefined}
        options={typeOptions}
        value={field.type}
        onChange={changeType}
      />
      {field.type !== 'gap' && <QuestionSettings editor={editor} />}
      {fieldId && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={t('editor.delete')}
          onPress={() => void editor.deleteField(fieldId)}
        />
      )}
    </Screen>
  );
}
