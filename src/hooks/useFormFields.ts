import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import {
  deleteFormFieldRow,
  readFormFields,
  readTakenKeys,
  writeFormFields,
} from '@/database/form/formFields';
import type { ExportFile } from '@/device/types';
import type { FieldDefinition } from '@/domain/form/fieldRules';
import type { FieldSet } from '@/domain/form/fieldSetFile';
import type { FormField } from '@/domain/form/formField';
import { exportFieldSet, importFieldSet, saveFormField } from '@/services/formFields';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';

const FORM_FIELDS_KEY = ['formFields'];

export function useFormFields(): UseQueryResult<FormField[]> {
  return useDatabaseQuery({ key: FORM_FIELDS_KEY, topics: ['forms'], readData: readFormFields });
}

export interface EditableField {
  /** Undefined for a new field. */
  field: FormField | undefined;
  takenKeys: Set<string>;
}

export function useEditableField(fieldId: string | undefined): UseQueryResult<EditableField> {
  return useDatabaseQuery({
    key: ['editableField', fieldId],
    topics: ['forms'],
    readData: async (reader) => ({
      field: (await readFormFields(reader)).find((field) => field.id === fieldId),
      takenKeys: await readTakenKeys(reader, fieldId),
    }),
  });
}

export function useSaveFormField(
  fieldId: string | undefined,
): UseMutationResult<void, Error, FieldDefinition> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (field) => saveFormField(dependencies, field, fieldId) });
}

/** The update is optimistic, so that a dropped row does not jump back until the commit. */
export function useArrangeFormFields(): UseMutationResult<void, Error, FormField[]> {
  const { database, queryClient } = useDependencies();
  return useMutation({
    onMutate(fields) {
      queryClient.setQueryData<FormField[]>(FORM_FIELDS_KEY, (storedFields) =>
        sortBy(unionBy(fields, storedFields, 'id'), 'page', 'order'),
      );
    },
    onError: () => queryClient.invalidateQueries({ queryKey: FORM_FIELDS_KEY }),
    mutationFn: (fields) =>
      database.runTransaction(['forms'], (transaction) => writeFormFields(transaction, fields)),
  });
}

export function useDeleteFormField(): UseMutationResult<void, Error, string> {
  const { database } = useDependencies();
  return useMutation({
    mutationFn: (id) =>
      database.runTransaction(['forms'], (transaction) => deleteFormFieldRow(transaction, id)),
  });
}

export function useExportFieldSet(): UseMutationResult<ExportFile, Error, void> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: () => exportFieldSet(dependencies) });
}

export function useImportFieldSet(): UseMutationResult<FieldSet | null, Error, void> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: () => importFieldSet(dependencies) });
}
