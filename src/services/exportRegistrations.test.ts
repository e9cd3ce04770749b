import Papa from 'papaparse';

import {
  buildAreaRegistration,
  buildFieldValue,
  buildPlantLocation,
  buildSingleRegistration,
} from '../../test/builders';
import { buildFormField, seedFormFields } from '../../test/draftBuilders';
import { exportText } from '../../test/support/exportText';
import { createSeededContext } from '../../test/support/testContext';
import { saveFormField } from './formFields';

async function exportFeatures(context, registrationId?) {
  return JSON.parse(await exportText(context, { format: 'geojson', registrationId })).features;
}

it('writes one valid collection across several chunks', async () => {
  const context = await createSeededContext(
    Array.from({ length: 250 }, () => buildSingleRegistration()),
  );
  expect(await exportFeatures(context)).toHaveLength(250);
});

it('exports only the requested registration', async () => {
  const records = [buildSingleRegistration(), buildAreaRegistration()];
  const context = await createSeededContext(records);
  expect(await exportFeatures(context, records[1].id)).toMatchObject([{ id: records[1].id }]);
});

it("leaves out drafts and another account's registrations", async () => {
  const context = await createSeededContext([
    buildSingleRegistration({ status: 'draft' }),
    buildSingleRegistration({ ownerId: 'another-user' }),
  ]);
  expect(await exportFeatures(context)).toEqual([]);
});

it.each(['geojson', 'registrations', 'measurements'])(
  'writes the intact registration to %s although another is damaged',
  async (format) => {
    const damaged = buildAreaRegistration({ plantLocations: [buildPlantLocation()] });
    const intact = buildSingleRegistration();
    const context = await createSeededContext([damaged, intact]);
    await context.database.runTransaction([], (transaction) =>
      transaction.executeScript(`
        UPDATE registrations SET polygon = '[[0,', plant_date = '' WHERE type = 'multiple';
        UPDATE plant_locations SET point = '' WHERE registration_id = '${damaged.id}';
        UPDATE measurements SET height_m = NULL, taken_at = '' WHERE registration_id = '${damaged.id}'`),
    );

    expect(await exportText(context, { format })).toContain(intact.id);
  },
);

it('drops the saved values of a field that is made private', async () => {
  const field = buildFormField();
  const fieldValues = [buildFieldValue({ fieldId: field.id })];
  const context = await createSeededContext([buildSingleRegistration({ fieldValues })]);
  await seedFormFields(context.database, [field]);

  await saveFormField(context, { ...field, isPublic: false }, field.id);

  expect(await exportText(context, { format: 'registrations' })).not.toMatch(/soil|clay/);
});

it.each([
  ['=1+1', "'=1+1"],
  ['<b>x</b>', '<b>x</b>'],
  ['\'; --, "é"\nnext', '\'; --, "é"\nnext'],
])('keeps the value %p as text in one CSV cell', async (value, expectedCell) => {
  const fieldValues = [buildFieldValue({ value })];
  const context = await createSeededContext([buildSingleRegistration({ fieldValues })]);

  const text = await exportText(context, { format: 'measurements' });

  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
  expect(data).toMatchObject([{ field_soil: expectedCell }]);
});
