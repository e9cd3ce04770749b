import { buildFieldValue } from '../../../test/builders';
import { buildFormField } from '../../../test/draftBuilders';
import {
  areAnswersValid,
  buildFieldValues,
  findAnswerError,
  listFieldsForEditing,
  listFormPages,
} from './formAnswers';

it.each([
  [{ required: true }, ' ', 'required'],
  [{ type: 'number' }, '1e2', 'notNumber'],
  [{ type: 'date' }, '2026-02-30', 'invalid'],
  [{ type: 'dropdown', options: ['clay'] }, 'sand', 'invalid'],
  [{}, 'x'.repeat(5001), 'tooLong'],
])('refuses an answer to %j', (field, text, expectedError) => {
  expect(findAnswerError(buildFormField(field), text)).toBe(expectedError);
});

it.each([
  ['number', '0', ['0']],
  ['number', ' 1,5 ', ['1.5']],
  ['yesno', 'no', ['no']],
  ['text', '  ', []],
])('stores the %s answer %p as %j', (type, text, expectedValues) => {
  const field = buildFormField({ type });
  const fieldValues = buildFieldValues([field], { [field.id]: text });
  expect(fieldValues.map(({ value }) => value)).toEqual(expectedValues);
});

it('asks no static field that has its value', () => {
  expect(listFormPages([buildFormField({ isStatic: true, staticValue: 'A' })])).toEqual([]);
});

it('keeps the saved value of a deleted field through an edit', () => {
  const saved = buildFieldValue();
  expect(buildFieldValues(listFieldsForEditing([saved], []), {})).toEqual([saved]);
});

it('does not require a field that was added after the registration was saved', () => {
  const fields = listFieldsForEditing([], [buildFormField({ required: true })]);
  expect(areAnswersValid(fields, {})).toBe(true);
});
