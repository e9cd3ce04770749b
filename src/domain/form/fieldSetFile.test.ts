import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';

import { buildFormField } from '../../../test/draftBuilders';
import { FieldSetError, parseFieldSet, serializeFieldSet } from './fieldSetFile';

const createFile = (fields, envelope = {}) =>
  JSON.stringify({ format: 'rootmark-field-set', version: 1, fields, ...envelope });

const RELEASED_FILE_PATH = path.join(__dirname, '../../../test/fixtures/fieldSetV1.json');

const parseFields = (text) => parseFieldSet(text, new Set()).fields;

it('reads a file that was exported in version 1', () => {
  expect(parseFields(readFileSync(RELEASED_FILE_PATH, 'utf8'))).toMatchObject([
    {
      page: 0,
      type: 'dropdown',
      label: 'Qualité du sol',
      key: 'soil',
      options: ['Clay', 'Loam'],
      defaultValue: 'Loam',
      required: true,
      isPublic: true,
    },
    { page: 0, type: 'number', key: 'spacing_m', defaultValue: '2.5', isPublic: false },
    { page: 0, type: 'gap' },
    { type: 'text', key: 'nursery', isStatic: true, staticValue: 'Nursery A' },
    { page: 1, type: 'yesno', key: 'fenced', defaultValue: 'no' },
    { page: 1, type: 'date', key: 'cleared_on', defaultValue: '2026-03-01' },
  ]);
});

it('lists the renamed keys of questions, but not of gaps', () => {
  const text = createFile([
    { type: 'text', label: 'Soil' },
    { type: 'text', label: 'Crew' },
    { type: 'gap' },
  ]);
  expect(parseFieldSet(text, new Set(['soil', 'gap'])).renamedKeys).toEqual(['soil_2']);
});

it('creates no empty page for page numbers that the file skips', () => {
  const text = createFile([20, 3, 20].map((page) => ({ type: 'gap', page })));
  expect(parseFields(text).map(({ page }) => page)).toEqual([1, 0, 1]);
});

it('reads a file with a byte order mark and CRLF like the clean file', () => {
  const text = serializeFieldSet([buildFormField()]);
  const windowsText = `\ufeff${text.replaceAll('\n', '\r\n')}`;
  expect(parseFields(windowsText)).toEqual(parseFields(text));
});

it('imports a field without isPublic as private', () => {
  const [field] = parseFields(createFile([{ type: 'text', label: 'Soil' }]));
  expect(field.isPublic).toBe(false);
});

it.each([
  ['{"format":', { code: 'notJson' }],
  ['[]', { code: 'notFieldSet' }],
  [createFile([], { version: 2 }), { code: 'newerVersion' }],
  [createFile([]), { code: 'empty' }],
  [createFile([{ type: 'color' }]), { code: 'invalidProperty', fieldNumber: 1, property: 'type' }],
  [
    createFile([{ type: 'text' }]),
    { code: 'invalidField', fieldNumber: 1, error: 'labelRequired' },
  ],
])('refuses %s with its cause', (text, problem) => {
  expect(() => parseFields(text)).toThrow(new FieldSetError(problem));
});

it('refuses a file that takes the form past 200 fields', () => {
  const text = createFile(Array(200).fill({ type: 'gap' }));
  expect(() => parseFieldSet(text, new Set(['soil']))).toThrow('tooManyFields');
});

it('throws only FieldSetError for any entries', () => {
  const property = fc.property(fc.array(fc.jsonValue(), { minLength: 1 }), (entries) => {
    expect(() => parseFields(createFile(entries))).toThrow(FieldSetError);
  });
  fc.assert(property, { seed: 1 });
});

it('refuses a file whose accented letters were not saved as UTF-8', () => {
  const text = serializeFieldSet([buildFormField({ label: 'Qualit\uFFFD' })]);
  expect(() => parseFields(text)).toThrow('notUtf8');
});
