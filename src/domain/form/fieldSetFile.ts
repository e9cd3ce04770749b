import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import { MAX_FORM_FIELD_COUNT } from '@common/limits.ts';

import { makeKeysUnique } from './fieldKeys';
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
  | { code: 'tooLarge' | 'notJson' | 'notUtf8' | 'notFieldSet' | 'newerVersion' }
  | { code: 'empty' | 'tooManyFields' }
  | { code: 'invalidProperty'; fieldNumber: number; property: string }
  | {
      code: 'invalidField';
      fieldNumber: number;
      error: NonNullable<FieldErrors[keyof FieldErrors]>;
    };

export interface FieldSet {
  /** Their pages count from 0, with no empty page between them. */
  fields: FieldDefinition[];
  /** The new keys of the questions whose key in the file was taken. */
  renamedKeys: string[];
}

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

/** Renumbers the pages from 0, without the empty ones. */
function compactPages(fields: FieldDefinition[]): FieldDefinition[] {
  const pages = uniq(fields.map((field) => field.page)).sort((first, second) => first - second);
  return fields.map((field) => ({ ...field, page: pages.indexOf(field.page) }));
}

/** Pages count from 1 in the file. */
export function serializeFieldSet(fields: FieldDefinition[]): string {
  const entries = compactPages(fields).map((field) =>
    fieldSchema.parse({ ...field, page: field.page + 1 }),
  );
  const fieldSet = { format: FORMAT_NAME, version: FORMAT_VERSION, fields: entries };
  return `${JSON.stringify(fieldSet, null, 2)}\n`;
}

function parseEntries(text: string): unknown[] {
  // trim also removes a byte order mark.
  const json: unknown = attempt(JSON.parse, text.trim());
  if (isError(json)) throw new FieldSetError({ code: 'notJson' });
  // The decoder writes U+FFFD for each byte sequence that is not UTF-8.
  if (text.includes('\uFFFD')) throw new FieldSetError({ code: 'notUtf8' });
  const envelope = envelopeSchema.loose().safeParse(json).data;
  if (envelope && envelope.version > FORMAT_VERSION) {
    throw new FieldSetError({ code: 'newerVersion' });
  }
  if (!Array.isArray(envelope?.fields)) throw new FieldSetError({ code: 'notFieldSet' });
  if (envelope.fields.length === 0) throw new FieldSetError({ code: 'empty' });
  return envelope.fields;
}

function parseField(entry: unknown, fieldNumber: number): FieldDefinition {
  const result = fieldSchema.safeParse(entry);
  if (!result.success) {
    const property = String(result.error.issues[0]?.path[0] ?? 'type');
    throw new FieldSetError({ code: 'invalidProperty', fieldNumber, property });
  }
  const field = normalizeField(result.data, new Set());
  const [error] = Object.values(findFieldErrors(field, new Set()));
  if (error) throw new FieldSetError({ code: 'invalidField', fieldNumber, error });
  return field;
}

/** Returns the file's fields with keys that avoid `existingKeys`, or throws a `FieldSetError`. */
export function parseFieldSet(text: string, existingKeys: ReadonlySet<string>): FieldSet {
  const entries = parseEntries(text);
  if (entries.length + existingKeys.size > MAX_FORM_FIELD_COUNT) {
    throw new FieldSetError({ code: 'tooManyFields' });
  }
  const fileFields = compactPages(entries.map((entry, index) => parseField(entry, index + 1)));
  const fileKeys = fileFields.map(({ key }) => key);
  const keys = makeKeysUnique(fileKeys, existingKeys);
  const fields = fileFields.map((field, index) => ({ ...field, key: keys[index] ?? field.key }));
  const renamedKeys = fields
    .filter(({ type, key }, index) => type !== 'gap' && key !== fileKeys[index])
    .map(({ key }) => key);
  return { fields, renamedKeys };
}
