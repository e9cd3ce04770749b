import { StackActions, useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import { useEditorExit } from '@/components/useEditorExit';
import {
  findFieldErrors,
  normalizeField,
  type FieldDefinition,
  type FieldErrors,
} from '@/domain/form/fieldRules';
import { useDeleteFormField, useSaveFormField } from '@/hooks/useFormFields';

export interface FieldEditorOptions {
  fieldId: string | undefined;
  initialField: FieldDefinition;
  takenKeys: Set<string>;
}

export interface FieldEditorState {
  field: FieldDefinition;
  normalizedField: FieldDefinition;
  /** Empty until the first attempt to save. */
  errors: FieldErrors;
  isSaving: boolean;
  updateField: (changes: Partial<FieldDefinition>) => void;
  saveField: () => Promise<void>;
  deleteField: (id: string) => Promise<void>;
}

export function useFieldEditor(options: FieldEditorOptions): FieldEditorState {
  const { t } = useTranslation(['forms', 'common']);
  const navigation = useNavigation();
  const { askConfirmation, showSaveFailure } = useDialogs();
  const saving = useSaveFormField(options.fieldId);
  const deletion = useDeleteFormField();
  const [initialField] = useState(options.initialField);
  const [field, setField] = useState(initialField);
  const [showsErrors, setShowsErrors] = useState(false);
  const normalizedField = normalizeField(field, options.takenKeys);
  const errors = findFieldErrors(normalizedField, options.takenKeys);

  useEditorExit({
    isChanged: !isEqual(field, initialField),
    isFinished: saving.isSuccess || deletion.isSuccess,
    closeScreen() {
      // The Static switch can have moved the field to the builder's other tab.
      const tab = normalizedField.isStatic ? 'static' : 'asked';
      navigation.dispatch(StackActions.popTo('FormBuilder', { tab }));
    },
  });

  async function saveField(): Promise<void> {
    if (!isEmpty(errors)) return setShowsErrors(true);
    const isConfirmed =
      !(initialField.isPublic && !field.isPublic) ||
      (await askConfirmation({
        title: t('editor.confirmPrivate.title'),
        message: t('editor.confirmPrivate.message'),
        confirmLabel: t('editor.confirmPrivate.confirm'),
      }));
    if (isConfirmed) saving.mutate(normalizedField, { onError: showSaveFailure });
  }

  async function deleteField(id: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('editor.confirmDelete.title'),
      message: t('editor.confirmDelete.message'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(id, { onError: showSaveFailure });
  }

  return {
    field,
    normalizedField,
    errors: showsErrors && !saving.isSuccess ? errors : {},
    isSaving: saving.isPending || saving.isSuccess,
    updateField: (changes) => setField({ ...field, ...changes }),
    saveField,
    deleteField,
  };
}
