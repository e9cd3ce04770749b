import fc from 'fast-check';
import omit from 'lodash/omit';

import { findIncompleteStep } from '@/domain/draft/draftSteps';

import {
  buildFieldValue,
  buildSingleRegistration,
  seedRegistrations,
} from '../../../test/builders';
import {
  buildAreaDraft,
  buildSingleDraft,
  buildTreeDraft,
  seedDraft,
} from '../../../test/draftBuilders';
import { createTestContext, type TestContext } from '../../../test/support/testContext';
import { openDraft } from './openDraft';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

async function openWithDocument(registrationId: string, document: string) {
  await context.database.runTransaction([], (transaction) =>
    transaction.runStatement('UPDATE registration_drafts SET document = ?', [document]),
  );
  return openDraft(context, { registrationId });
}

it.each(['{"step":', '{}', 'null', '[1]'])(
  'rebuilds a draft from its rows when its document is %p',
  async (document) => {
    const stored = buildAreaDraft({ sampleTrees: [buildTreeDraft({ tag: 'A-1' })] });
    await seedDraft(context.database, stored);

    const { draft } = await openWithDocument(stored.id, document);

    expect(draft).toMatchObject({
      previousStatus: null,
      polygon: stored.polygon,
      plantedSpecies: stored.plantedSpecies,
      sampleTrees: [{ tag: 'A-1', heightText: '1.24' }],
    });
  },
);

it('keeps the typed text of a document that lacks newer properties', async () => {
  const stored = buildSingleDraft({ singleTree: buildTreeDraft({ heightText: '1,' }) });
  await seedDraft(context.database, stored);
  const olderDocument = omit(stored, 'answers', 'singleTree.visitDate');

  const { draft } = await openWithDocument(stored.id, JSON.stringify(olderDocument));

  expect(draft).toEqual({ ...stored, isOpen: true });
});

it('opens a usable draft when any one property holds any JSON value', async () => {
  const stored = buildAreaDraft({ sampleTrees: [buildTreeDraft()] });
  await seedDraft(context.database, stored);

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(stored)),
      fc.jsonValue(),
      async (key, value) => {
        const document = JSON.stringify({ ...stored, [key]: value });
        const { draft, fields } = await openWithDocument(stored.id, document);
        expect(() => findIncompleteStep(draft, fields)).not.toThrow();
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

it('keeps the saved answers of an edit whose document is damaged', async () => {
  const record = buildSingleRegistration({ fieldValues: [buildFieldValue({ value: 'clay' })] });
  await seedRegistrations(context.database, [record]);
  await openDraft(context, { registrationId: record.id });

  const { fields } = await openWithDocument(record.id, '');

  expect(fields).toMatchObject([{ defaultValue: 'clay' }]);
});

it('opens Review when the stored step is a form that no longer has fields', async () => {
  const stored = buildSingleDraft({ step: 'form' });
  await seedDraft(context.database, stored);

  const { draft } = await openDraft(context, { registrationId: stored.id });

  expect(draft.step).toBe('review');
});
