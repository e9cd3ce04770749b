import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, SwitchRow, TextField } from '@/components/base';
import { AnswerInput } from '@/components/form/AnswerInput';
import { useSettings } from '@/hooks/useSettings';

import type { FieldEditorState } from './useFieldEditor';

export function QuestionSettings({ editor }: { editor: FieldEditorState }): ReactElement {
  const { t } = useTranslation('forms');
  const { isAdvancedFormMode } = useSettings();
  const { field, normalizedField, errors, updateField } = editor;
  const valueName = field.isStatic ? 'staticValue' : 'defaultValue';
  // An advanced setting that blocks saving is shown even outside advanced mode.
  const showsAdvanced = isAdvancedFormMode || Boolean(errors.key ?? errors.defaultValue);

  return (
    <>
      <TextField
        label={t('editor.label')}
        placeholder={t(field.isStatic ? 'editor.staticLabelExample' : 'editor.labelExample')}
        value={field.label}
        error={errors.label && t(`errors.${errors.label}`)}
        onChangeText={(label) => updateField({ label })}
      />
      {field.type === 'dropdown' && (
        <TextField
          multiline
          label={t('editor.options')}
          hint={t('editor.optionsHint')}
          value={field.options.join('\n')}
          error={errors.options && t(`errors.${errors.options}`)}
          onChangeText={(text) => updateField({ options: text.split('\n') })}
        />
      )}
      {(field.isStatic || showsAdvanced) && (
        <AnswerInput
          field={{
            ...normalizedField,
            label: t(`editor.${valueName}`),
            required: false,
            isPublic: true,
          }}
          text={field[valueName] ?? ''}
          showsError={errors[valueName] !== undefined}
          onChange={(text) => updateField({ [valueName]: text })}
        />
      )}
      {showsAdvanced && (
        <TextField
          label={t('editor.key')}
          hint={t('editor.keyHint')}
          placeholder={normalizedField.label && normalizedField.key}
          autoCapitalize="none"
          autoCorrect={false}
          value={field.key}
          error={errors.key && t(`errors.${errors.key}`)}
          onChangeText={(key) => updateField({ key })}
        />
      )}
      <ListGroup>
        <SwitchRow
          icon="asterisk"
          title={t('editor.required')}
          subtitle={t('editor.requiredHint')}
          value={field.required}
          onValueChange={(required) => updateField({ required })}
        />
        <SwitchRow
          icon={field.isPublic ? 'earth' : 'lock-outline'}
          title={t('editor.public')}
          subtitle={t(field.isPublic ? 'editor.publicHint' : 'editor.privateHint')}
          value={field.isPublic}
          onValueChange={(isPublic) => updateField({ isPublic })}
        />
        <SwitchRow
          icon="pin-outline"
          title={t('editor.static')}
          subtitle={t('editor.staticHint')}
          value={field.isStatic}
          onValueChange={(isStatic) => updateField({ isStatic })}
        />
      </ListGroup>
    </>
  );
}
