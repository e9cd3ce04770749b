import groupBy from 'lodash/groupBy';

import { MAX_FORM_FIELD_COUNT, MAX_TEXT_VALUE_LENGTH } from '@common/limits.ts';

import { isCalendarDate } from '../calendarDate';
import { normalizeDecimal, parseDecimal } from '../input/numberParsing';
import { cleanText } from '../input/text';
import type { FieldValue } from '../registration';
import type { FormAnswers, FormField } from './formField';

export type AnswerError = 'required' | 'notNumber' | 'invalid' | 'tooLong';

export function getAnswerText(field: FormField, answers: FormAnswers): string {
  return answers[field.id] ?? (field.isStatic ? field.staticValue : field.defaultValue) ?? '';
}

type AnswerRules = Pick<FormField, 'type' | 'required' | 'options'>;

function isValidValue({ type, options }: AnswerRules, value: string): boolean {
  if (type === 'yesno') return value === 'yes' || value === 'no';
  if (type === 'date') return isCalendarDate(value);
  return type !== 'dropdown' || options.includes(value);
}

export function findAnswerError(field: AnswerRules, text: string): AnswerError | null {
  const value = cleanText(text);
  if (field.type === 'gap') return null;
  if (value === '') return field.required ? 'required' : null;
  if (value.length > MAX_TEXT_VALUE_LENGTH) return 'tooLong';
  if (field.type === 'number') return parseDecimal(value).error === null ? null : 'notNumber';
  return isValidValue(field, value) ? null : 'invalid';
}

export function areAnswersValid(fields: FormField[], answers: FormAnswers): boolean {
  return fields.every((field) => findAnswerError(field, getAnswerText(field, answers)) === null);
}

/** The pages that have something to ask. A static field is asked only while it lacks its value. */
export function listFormPages(fields: FormField[]): FormField[][] {
  const askedFields = fields.filter((field) => !field.isStatic || !areAnswersValid([field], {}));
  return Object.values(groupBy(askedFields, 'page')).filter((page) =>
    page.some((field) => field.type !== 'gap'),
  );
}

/** A blank answer is not stored. `answers` must be valid. */
export function buildFieldValues(fields: FormField[], answers: FormAnswers): FieldValue[] {
  return fields.flatMap((field) => {
    const { id, key, label, type } = field;
    const text = cleanText(getAnswerText(field, answers));
    if (type === 'gap' || text === '') return [];
    const value = type === 'number' ? normalizeDecimal(text) : text;
    return {
      fieldId: id,
      key,
      label,
      type,
      value,
      isPrivate: !field.isPublic,
      isRequired: field.required,
    };
  });
}

/**
 * The fields for editing a saved registration: its own values as they were defined when it was
 * saved, then the form's other questions, which it need not answer.
 */
export function listFieldsForEditing(
  savedValues: FieldValue[],
  formFields: FormField[],
): FormField[] {
  const savedFields = savedValues.map((saved, order): FormField => {
    const currentOptions = formFields.find((field) => field.id === saved.fieldId)?.options ?? [];
    const options = [...new Set([...currentOptions, saved.value])].filter(Boolean);
    return {
      id: saved.fieldId,
      page: 0,
      order,
      type: saved.type === 'dropdown' && options.length === 0 ? 'text' : saved.type,
      label: saved.label,
      key: saved.key,
      defaultValue: saved.value,
      required: saved.isRequired,
      isPublic: !saved.isPrivate,
      isStatic: false,
      staticValue: null,
      options,
    };
  });
  const unansweredFields = formFields
    .filter((field) => !field.isStatic && field.type !== 'gap')
    .filter(({ id, key }) => !savedFields.some((saved) => saved.id === id || saved.key === key))
    .map((field) => ({ ...field, page: 0, required: false, defaultValue: null }));
  return [...savedFields, ...unansweredFields].slice(0, MAX_FORM_FIELD_COUNT);
}
