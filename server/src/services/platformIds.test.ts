import { expect, it } from 'vitest';

import { parsePlatformId } from './platformIds.ts';

it.each(['RM-7K402M', ' rm-7k402m ', 'RM 7K4 02M', '7K402M', 'RM-7K4O2M'])(
  'reads "%s" as RM-7K402M',
  (text) => {
    expect(parsePlatformId(text)).toEqual({ platformId: 'RM-7K402M' });
  },
);

it('keeps characters that start with RM when the prefix is omitted', () => {
  expect(parsePlatformId('RM402M')).toEqual({ platformId: 'RM-RM402M' });
});

it("separates a tree's number", () => {
  expect(parsePlatformId('RM-7K402M-12')).toEqual({ platformId: 'RM-7K402M', treeNumber: '12' });
});

it.each(['', 'RM-7K40', 'RM-7K402M-', 'A-101'])('returns null for "%s"', (text) => {
  expect(parsePlatformId(text)).toBeNull();
});
