import fc from 'fast-check';

import { buildAreaDraft, buildTreeDraft } from '../../../test/draftBuilders';
import { parseDraftDocument } from './draftDocument';

const sampleTrees = [
  buildTreeDraft({ tag: ',"answers":[{"id":' }),
  buildTreeDraft({ tag: 'A-2' }),
  buildTreeDraft({ tag: 'A-3', heightText: '' }),
];
const stored = buildAreaDraft({
  sampleTrees,
  openSampleTree: buildTreeDraft({ heightText: '0,' }),
  answers: { soil: 'clay' },
});
const text = JSON.stringify(stored);
const fallback = buildAreaDraft({ id: stored.id, polygon: [] });

it('loses only the sample tree whose JSON is damaged', () => {
  const draft = parseDraftDocument(text.replace('"A-2"', '"A-2'), fallback);

  expect(draft).toEqual({ ...stored, sampleTrees: [sampleTrees[0], sampleTrees[2]] });
});

it('takes a damaged sample tree from the rows when they hold it', () => {
  const rows = { ...fallback, sampleTrees: sampleTrees.slice(0, 2) };

  const draft = parseDraftDocument(text.replace('"A-2"', '"A-2'), rows);

  expect(draft.sampleTrees.map(({ tag }) => tag).slice(1)).toEqual(['A-3', 'A-2']);
});

it('keeps the sample trees that precede the end of a truncated document', () => {
  const draft = parseDraftDocument(text.slice(0, text.indexOf('A-3')), fallback);

  expect(draft.sampleTrees).toEqual(sampleTrees.slice(0, 2));
});

it('never takes a part of the outline from a document that is truncated at any index', () => {
  fc.assert(
    fc.property(fc.nat(text.length), (length) => {
      const { polygon } = parseDraftDocument(text.slice(0, length), fallback);
      expect([stored.polygon, fallback.polygon]).toContainEqual(polygon);
    }),
    { seed: 1, numRuns: 500 },
  );
});
