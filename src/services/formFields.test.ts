import { deleteFormFieldRow, readFormFields } from '@/database/form/formFields';
import { readRegistration } from '@/database/registrations/readRegistrations';
import { serializeFieldSet } from '@/domain/form/fieldSetFile';

import { buildFieldValue, buildSingleRegistration, seedRegistrations } from '../../test/builders';
import { buildFormField, seedFormFields } from '../../test/draftBuilders';
import { createTestContext } from '../../test/support/testContext';
import { importFieldSet, saveFormField } from './formFields';
import { checkAllRegistrations } from './integrity';

async function createContext(fields) {
  const context = await createTestContext();
  await seedFormFields(context.database, fields);
  return context;
}

it('keeps an answer intact after its field is deleted and a required one is added', async () => {
  const field = buildFormField();
  const record = buildSingleRegistration({ fieldValues: [buildFieldValue({ fieldId: field.id })] });
  const context = await createContext([field]);
  await seedRegistrations(context.database, [record]);

  await context.database.runTransaction([], (transaction) =>
    deleteFormFieldRow(transaction, field.id),
  );
  await saveFormField(context, buildFormField({ key: 'crew', required: true }));
  await checkAllRegistrations(context);

  expect(await readRegistration(context.database, record.id)).toMatchObject({
    status: 'local',
    fieldValues: [{ value: 'clay' }],
  });
});

it('imports after the existing pages', async () => {
  const context = await createContext([buildFormField()]);
  const text = serializeFieldSet([buildFormField()]);
  context.device.documents.setPickedFile({ name: 'fields.json', text });

  await importFieldSet(context);

  expect(await readFormFields(context.database)).toMatchObject([
    { key: 'soil', page: 0 },
    { key: 'soil_2', page: 1 },
  ]);
});

it('imports nothing from a file whose last field is invalid', async () => {
  const context = await createContext([]);
  const text = serializeFieldSet([buildFormField(), buildFormField({ key: 'Not valid' })]);
  context.device.documents.setPickedFile({ name: 'fields.json', text });

  await expect(importFieldSet(context)).rejects.toThrow('keyInvalid');
  expect(await readFormFields(context.database)).toEqual([]);
});

it("hides another account's fields", async () => {
  const context = await createContext([buildFormField()]);

  await context.database.runTransaction([], (transaction) =>
    transaction.runStatement("UPDATE form_fields SET owner_id = 'another-user'"),
  );

  expect(await readFormFields(context.database)).toEqual([]);
});

describe('a public field that was made private', () => {
  const field = buildFormField({ isPublic: true });

  async function concealField() {
    const context = await createContext([field]);
    await saveFormField(context, { ...field, isPublic: false }, field.id);
    return context;
  }

  async function storePublicValue({ database }) {
    const fieldValues = [buildFieldValue({ fieldId: field.id, isPrivate: false })];
    const record = buildSingleRegistration({ fieldValues });
    await seedRegistrations(database, [record]);
    return (await readRegistration(database, record.id)).fieldValues[0];
  }

  it('keeps a value private that the server sends again as public', async () => {
    const context = await concealField();

    expect(await storePublicValue(context)).toMatchObject({ isPrivate: true });
  });

  it('stores public values once it is public again', async () => {
    const context = await concealField();

    await saveFormField(context, field, field.id);

    expect(await storePublicValue(context)).toMatchObject({ isPrivate: false });
  });
});
