import fc from 'fast-check';

import { FIELD_KEY_PATTERN } from '@common/limits.ts';

import { buildFormField } from '../../../test/draftBuilders';
import { createKeyFromLabel } from './fieldKeys';
import { FieldSetError, parseFieldSet, serializeFieldSet } from './fieldSetFile';

const createFile = (fields, envelope = {}) =>
  JSON.stringify({ format: 'rootmark-field-set', version: 1, fields, ...envelope });

function importKeys(keys, existingKeys) {
  const text = serializeFieldSet(keys.map((key) => buildFormField({ key })));
  return parseFieldSet(text, new Set(existingKeys)).map((field) => field.key);
}

it('renames a duplicate key with _2', () => {
  expect(importKeys(['soil', 'soil'], [])).toEqual(['soil', 'soil_2']);
});

it('renames soil to soil_3 when soil and soil_2 exist', () => {
  expect(importKeys(['soil'], ['soil', 'soil_2'])).toEqual(['soil_3']);
});

it('keeps a renamed 40-character key within 40 characters', () => {
  const key = 'k'.repeat(40);
  expect(importKeys([key], [key])).toEqual([`${'k'.repeat(38)}_2`]);
});

it('reads a file with a byte order mark and CRLF like the clean file', () => {
  const text = serializeFieldSet([buildFormField()]);
  const windowsText = `\ufeff${text.replaceAll('\n', '\r\n')}`;
  expect(parseFieldSet(windowsText, new Set())).toEqual(parseFieldSet(text, new Set()));
});

it('imports a field without isPublic as private', () => {
  const [field] = parseFieldSet(createFile([{ type: 'text', label: 'Soil' }]), new Set());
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
  expect(() => parseFieldSet(text, new Set())).toThrow(new FieldSetError(problem));
});

it('refuses a file that takes the form past 200 fields', () => {
  const text = createFile(Array(200).fill({ type: 'gap' }));
  expect(() => parseFieldSet(text, new Set(['soil']))).toThrow('tooManyFields');
});

it('throws only FieldSetError for any entries', () => {
  const property = fc.property(fc.array(fc.jsonValue(), { minLength: 1 }), (entries) => {
    expect(() => parseFieldSet(createFile(entries), new Set())).toThrow(FieldSetError);
  });
  fc.assert(property, { seed: 1 });
});

it('derives valid, distinct keys from any labels', () => {
  const property = fc.property(
    fc.array(fc.string({ unit: 'grapheme', maxLength: 60 })),
    (labels) => {
      const keys = new Set<string>();
      for (const label of [...labels, ...labels]) keys.add(createKeyFromLabel(label, keys));
      expect([...keys].filter((key) => FIELD_KEY_PATTERN.test(key))).toHaveLength(
        labels.length * 2,
      );
    },
  );
  fc.assert(property, { seed: 1 });
});

it('refuses a file whose accented letters were not saved as UTF-8', () => {
  const text = serializeFieldSet([buildFormField({ label: 'Qualit\uFFFD' })]);
  expect(() => parseFieldSet(text, new Set())).toThrow('notJson');
});
