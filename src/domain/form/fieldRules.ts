import { FIELD_KEY_PATTERN, MAX_LABEL_LENGTH } from '@common/limits.ts';
import { FIELD_VALUE_TYPES } from '@common/types.ts';

import { normalizeDecimal } from '../input/numberParsing';
import { cleanText } from '../input/text';
import { createKeyFromLabel } from './fieldKeys';
import { findAnswerError } from './formAnswers';
import type { FormField, FormFieldType } from './formField';

export const FORM_FIELD_TYPES = [...FIELD_VALUE_TYPES, 'gap'] as const;
const MAX_OPTION_COUNT = 200;

export type FieldDefinition = Omit<FormField, 'id' | 'order'>;

export interface FieldErrors {
  label?: 'labelRequired' | 'labelTooLong';
  key?: 'keyInvalid' | 'keyTaken';
  options?: 'optionsRequired' | 'optionsTooLong';
  defaultValue?: 'defaultInvalid';
  staticValue?: 'staticValueInvalid';
}

/** New fields are private, so nothing becomes public by oversight. */
export function createFieldDefinition(page: number, isStatic: boolean): FieldDefinition {
  return {
    page,
    type: 'text',
    label: '',
    key: '',
    defaultValue: null,
    required: false,
    isPublic: false,
    isStatic,
    staticValue: null,
    options: [],
  };
}

/** A number is stored with a decimal point, so that an exported form suits every locale. */
function normalizeValue(type: FormFieldType, text: string | null): string | null {
  const value = cleanText(text ?? '');
  return (type === 'number' ? normalizeDecimal(value) : value) || null;
}

/** Trims the texts, derives a blank key from the label, and drops what the type does not use. */
export function normalizeField<Field extends FieldDefinition>(
  field: Field,
  takenKeys: ReadonlySet<string>,
): Field {
  const isGap = field.type === 'gap';
  const isStatic = field.isStatic && !isGap;
  const label = isGap ? '' : cleanText(field.label);
  const key = isGap ? '' : cleanText(field.key);
  const options = [...new Set(field.options.map(cleanText))].filter(Boolean);
  return {
    ...field,
    label,
    key: key || createKeyFromLabel(label || field.type, takenKeys),
    required: field.required && !isGap,
    isStatic,
    defaultValue: isGap || isStatic ? null : normalizeValue(field.type, field.defaultValue),
    staticValue: isStatic ? normalizeValue(field.type, field.staticValue) : null,
    options: field.type === 'dropdown' ? options : [],
  };
}

/** `field` must be normalized. The result has no keys when it is valid. */
export function findFieldErrors(
  field: FieldDefinition,
  takenKeys: ReadonlySet<string>,
): FieldErrors {
  const { type, label, key, options, defaultValue, staticValue } = field;
  const isInvalidValue = (value: string | null) =>
    value !== null && findAnswerError(field, value) !== null;
  const errors: FieldErrors = {};
  if (type !== 'gap' && label === '') errors.label = 'labelRequired';
  if (label.length > MAX_LABEL_LENGTH) errors.label = 'labelTooLong';
  if (!FIELD_KEY_PATTERN.test(key)) errors.key = 'keyInvalid';
  if (takenKeys.has(key)) errors.key = 'keyTaken';
  if (type === 'dropdown' && options.length === 0) errors.options = 'optionsRequired';
  if (
    options.length > MAX_OPTION_COUNT ||
    options.some(({ length }) => length > MAX_LABEL_LENGTH)
  ) {
    errors.options = 'optionsTooLong';
  }
  if (isInvalidValue(defaultValue)) errors.defaultValue = 'defaultInvalid';
  if (isInvalidValue(staticValue)) errors.staticValue = 'staticValueInvalid';
  return errors;
}
