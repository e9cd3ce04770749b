import fc from 'fast-check';

import { FIELD_KEY_PATTERN } from '@common/limits.ts';

import { createKeyFromLabel, makeKeysUnique } from './fieldKeys';

it('renames a duplicate key with _2', () => {
  expect(makeKeysUnique(['soil', 'soil'], new Set())).toEqual(['soil', 'soil_2']);
});

it('renames soil to soil_3 when soil and soil_2 exist', () => {
  expect(makeKeysUnique(['soil'], new Set(['soil', 'soil_2']))).toEqual(['soil_3']);
});

it('keeps the free key soil_2 when an earlier soil has to be renamed', () => {
  expect(makeKeysUnique(['soil', 'soil_2'], new Set(['soil']))).toEqual(['soil_3', 'soil_2']);
});

it('keeps a renamed 40-character key within 40 characters', () => {
  const key = 'k'.repeat(40);
  expect(makeKeysUnique([key], new Set([key]))).toEqual([`${'k'.repeat(38)}_2`]);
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
