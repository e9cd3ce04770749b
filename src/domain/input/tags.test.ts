import fc from 'fast-check';

import { isRepeatedTag, suggestNextTag } from './tags';

it.each([
  ['A-114', 'A-115'],
  ['A-009', 'A-010'],
  ['99', '100'],
  ['P2-7b', 'P2-8b'],
  ['north', null],
])('suggests %p -> %p', (tag, expectedTag) => {
  expect(suggestNextTag(tag)).toBe(expectedTag);
});

it('never suggests a repeat of the tag that it follows', () => {
  fc.assert(
    fc.property(fc.string(), fc.nat(), (prefix, number) => {
      const tag = `${prefix}${number}`;
      expect(isRepeatedTag(suggestNextTag(tag), [{ tag, isOwn: true }])).toBe(false);
    }),
    { seed: 1 },
  );
});

it('does not count a blank tag as repeated', () => {
  expect(isRepeatedTag(' ', [{ tag: '', isOwn: true }])).toBe(false);
});
