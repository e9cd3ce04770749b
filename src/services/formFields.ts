import { concealFieldValues, stopConcealingField } from '@/database/form/fieldValues';
import { readFormFields, readTakenKeys, writeFormFields } from '@/database/form/formFields';
import type { ExportFile } from '@/device/types';
import { countPages } from '@/domain/form/builderRows';
import type { FieldDefinition } from '@/domain/form/fieldRules';
import {
  FieldSetError,
  MAX_FIELD_SET_BYTES,
  parseFieldSet,
  serializeFieldSet,
  type FieldSet,
} from '@/domain/form/fieldSetFile';
import type { FormField } from '@/domain/form/formField';

import type { StorageContext } from './context';

function getNextOrder(fields: FormField[]): number {
  return Math.max(-1, ...fields.map((field) => field.order)) + 1;
}

/** Appends a field, or replaces the one with `id`. Making it private hides its saved values. */
export function saveFormField(
  { database, device }: StorageContext,
  definition: FieldDefinition,
  id = device.system.createUuid(),
): Promise<void> {
  return database.runTransaction(['forms', 'registrations'], async (transaction) => {
    const fields = await readFormFields(transaction);
    const previous = fields.find((field) => field.id === id);
    const order = previous?.order ?? getNextOrder(fields);
    await writeFormFields(transaction, [{ ...definition, id, order }]);
    if (definition.isPublic) await stopConcealingField(transaction, id);
    else if (previous?.isPublic) await concealFieldValues(transaction, previous);
  });
}

export async function exportFieldSet({ database, device }: StorageContext): Promise<ExportFile> {
  const file = await device.documents.createExportFile('rootmark-fields.json', 'application/json');
  await file.appendText(serializeFieldSet(await readFormFields(database)));
  return file;
}

/**
 * Appends a picked file's pages to the form, and resolves to what was added, or to null when
 * the user cancels. It rejects with a `FieldSetError`, and changes nothing, for a bad file.
 */
export async function importFieldSet({
  database,
  device,
}: StorageContext): Promise<FieldSet | null> {
  const document = await device.documents.pickDocument();
  if (!document) return null;
  if (document.sizeBytes > MAX_FIELD_SET_BYTES) throw new FieldSetError({ code: 'tooLarge' });
  const text = await document.readText();

  return database.runTransaction(['forms'], async (transaction) => {
    const fieldSet = parseFieldSet(text, await readTakenKeys(transaction));
    const existingFields = await readFormFields(transaction);
    const askedFields = existingFields.filter((field) => !field.isStatic);
    const firstPage = askedFields.length > 0 ? countPages(askedFields) : 0;
    const firstOrder = getNextOrder(existingFields);
    const fields = fieldSet.fields.map((definition, index) => ({
      ...definition,
      id: device.system.createUuid(),
      page: firstPage + definition.page,
      order: firstOrder + index,
    }));
    await writeFormFields(transaction, fields);
    return fieldSet;
  });
}
