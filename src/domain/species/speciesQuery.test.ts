import fc from 'fast-check';

import { listSingleEdits, segmentByMatch } from './speciesQuery';

it.each(['grevilea', 'grevillia', 'greviillea', 'grevillae', 'rgevillea'])(
  'lists "grevillea" among the single edits of "%s"',
  (text) => {
    expect(listSingleEdits(text)).toContain('grevillea');
  },
);

it('marks the word starts that the query matches', () => {
  const segments = segmentByMatch('Prunus africana', 'pru AFR');

  expect(segments.filter(({ isMatched }) => isMatched).map(({ text }) => text)).toEqual([
    'Pru',
    'afr',
  ]);
});

it('returns segments that join to the name for any query', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (name, query) => {
      const texts = segmentByMatch(name, query).map(({ text }) => text);
      return texts.join('') === name;
    }),
    { seed: 1 },
  );
});
