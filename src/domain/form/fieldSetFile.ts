import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { z } from 'zod';

import { MAX_FORM_FIELD_COUNT } from '@common/limits.ts';

import type { FormField } from './formField';
import { makeKeyUnique } from './fieldKeys';
import {
  findFieldErrors,
  FORM_FIELD_TYPES,
  normalizeField,
  type FieldDefinition,
  type FieldErrors,
} from './fieldRules';

export const MAX_FIELD_SET_BYTES = 1024 * 1024;
const FORMAT_NAME = 'rootmark-field-set';
const FORMAT_VERSION = 1;

export type FieldSetProblem =
  | { code: 'tooLarge' | 'notJson' | 'notFieldSet' | 'newerVersion' | 'empty' | 'tooManyFields' }
  | { code: 'invalidProperty'; fieldNumber: number; property: string }
  | {
      code: 'invalidField';
      fieldNumber: number;
      error: NonNullable<FieldErrors[keyof FieldErrors]>;
    };

export class FieldSetError extends Error {
  constructor(readonly problem: FieldSetProblem) {
    super(`Invalid field set: ${JSON.stringify(problem)}`);
  }
}

const envelopeSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

const fieldSchema = z.object({
  page: z.int().min(1).max(MAX_FORM_FIELD_COUNT).default(1),
  type: z.enum(FORM_FIELD_TYPES),
  label: z.string().default(''),
  key: z
    .string()
    .nullish()
    .transform((key) => key ?? ''),
  required: z.boolean().default(false),
  isPublic: z.boolean().default(false),
  isStatic: z.boolean().default(false),
  staticValue: z.string().nullable().default(null),
  defaultValue: z.string().nullable().default(null),
  options: z.array(z.string()).default([]),
});

/** Pages count from 1 in the file, without gaps. */
export function serializeFieldSet(fields: FormField[]): string {
  const pages = [...new Set(fields.map((field) => field.page))];
  const entries = fields.map((field) =>
    fieldSchema.parse({ ...field, page: pages.indexOf(field.page) + 1 }),
  );
  const fieldSet = { format: FORMAT_NAME, version: FORMAT_VERSION, fields: entries };
  return `${JSON.stringify(fieldSet, null, 2)}\n`;
}

function parseEntries(text: string): unknown[] {
  // trim also removes a byte order mark.
  const json: unknown = attempt(JSON.parse, text.trim());
  // The replacement character shows that the file was not saved as UTF-8.
  if (isError(json) || text.includes('\uFFFD')) throw new FieldSetError({ code: 'notJson' });
  const envelope = envelopeSchema.loose().safeParse(json).data;
  if (envelope && envelope.version > FORMAT_VERSION) {
    throw new FieldSetError({ code: 'newerVersion' });
  }
  if (!Array.isArray(envelope?.fields)) throw new FieldSetError({ code: 'notFieldSet' });
  if (envelope.fields.length === 0) throw new FieldSetError({ code: 'empty' });
  return envelope.fields;
}

/** Returns the file's fields with keys that avoid `existingKeys`, or throws a `FieldSetError`. */
export function parseFieldSet(text: string, existingKeys: ReadonlySet<string>): FieldDefinition[] {
  const entries = parseEntries(text);
  if (entries.length + existingKeys.size > MAX_FORM_FIELD_COUNT) {
    throw new FieldSetError({ code: 'tooManyFields' });
  }
  const takenKeys = new Set(existingKeys);
  return entries.map((entry, index) => {
    const fieldNumber = index + 1;
    const result = fieldSchema.safeParse(entry);
    if (!result.success) {
      const property = String(result.error.issues[0]?.path[0] ?? 'type');
      throw new FieldSetError({ code: 'invalidProperty', fieldNumber, property });
    }
    const field = normalizeField({ ...result.data, page: result.data.page - 1 }, takenKeys);
    const [error] = Object.values(findFieldErrors(field, new Set()));
    if (error) throw new FieldSetError({ code: 'invalidField', fieldNumber, error });
    const key = makeKeyUnique(field.key, takenKeys);
    takenKeys.add(key);
    return { ...field, key };
  });
}
