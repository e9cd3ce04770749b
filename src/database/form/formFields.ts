import type { FormField } from '@/domain/form/formField';

import { readAccount } from '../account';
import type { Reader, Transaction } from '../database';
import { upsertRows } from '../upsertRows';

type FlagName = 'required' | 'isPublic' | 'isStatic';
type FormFieldRow = Omit<FormField, FlagName | 'options'> &
  Record<FlagName, number> & { options: string };

/** In the order in which they are asked. */
export async function readFormFields(reader: Reader): Promise<FormField[]> {
  const rows = await reader.selectRows<FormFieldRow>(
    `SELECT id, page, position AS "order", type, label, key, default_value AS defaultValue,
       is_required AS required, is_public AS isPublic, is_static AS isStatic,
       static_value AS staticValue, iif(json_valid(options), options, '[]') AS options
     FROM visible_form_fields ORDER BY page, position`,
  );
  return rows.map((row) => ({
    ...row,
    required: row.required === 1,
    isPublic: row.isPublic === 1,
    isStatic: row.isStatic === 1,
    options: JSON.parse(row.options) as string[],
  }));
}

/** A field made while signed out is visible to every account, so its key must avoid all keys. */
export async function readTakenKeys(reader: Reader, excludedId = ''): Promise<Set<string>> {
  const rows = await reader.selectRows<{ key: string }>(
    `SELECT key FROM form_fields WHERE id != ?
       AND (id IN (SELECT id FROM visible_form_fields) OR NOT EXISTS (SELECT 1 FROM account))`,
    [excludedId],
  );
  return new Set(rows.map((row) => row.key));
}

/** A new field belongs to the current account; an existing one keeps its owner. */
export async function writeFormFields(
  transaction: Transaction,
  fields: FormField[],
): Promise<void> {
  const accountId = (await readAccount(transaction))?.userId ?? null;
  const rows = await transaction.selectRows<{ id: string; ownerId: string | null }>(
    'SELECT id, owner_id AS ownerId FROM form_fields',
  );
  const ownerIds = new Map(rows.map((row) => [row.id, row.ownerId]));
  await upsertRows(
    transaction,
    'form_fields',
    fields.map((field) => ({
      id: field.id,
      owner_id: ownerIds.has(field.id) ? (ownerIds.get(field.id) ?? null) : accountId,
      page: field.page,
      position: field.order,
      type: field.type,
      label: field.label,
      key: field.key,
      default_value: field.defaultValue,
      is_required: field.required,
      is_public: field.isPublic,
      is_static: field.isStatic,
      static_value: field.staticValue,
      options: JSON.stringify(field.options),
    })),
  );
}

export async function deleteFormFieldRow(transaction: Transaction, id: string): Promise<void> {
  await transaction.runStatement('DELETE FROM form_fields WHERE id = ?', [id]);
}
