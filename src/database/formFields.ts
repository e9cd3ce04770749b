import type { FormField } from '@/domain/formField';

import type { Reader } from './database';

type FlagName = 'required' | 'isPublic' | 'isStatic';
type FormFieldRow = Omit<FormField, FlagName | 'options'> &
  Record<FlagName, number> & { options: string };

/** In the order in which they are asked. */
export async function readFormFields(reader: Reader): Promise<FormField[]> {
  const rows = await reader.selectRows<FormFieldRow>(
    `SELECT id, page, position AS "order", type, label, key, default_value AS defaultValue,
       is_required AS required, is_public AS isPublic, is_static AS isStatic,
       static_value AS staticValue, options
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
