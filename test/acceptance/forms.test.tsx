import { screen } from '@testing-library/react-native';

import { readFormFields } from '@/database/form/formFields';

import { buildFormField, buildSingleDraft, seedFormFields } from '../draftBuilders';
import { spyOnActionSheet } from '../support/actionSheet';
import { pressControl, typeText } from '../support/controls';
import { exportAllAsGeoJson } from '../support/exportedFiles';
import {
  fillTreeForm,
  markTreeOnSite,
  openStoredDraft,
  startRegistration,
  waitForSavedRegistrations,
} from '../support/registrationFlow';
import { renderApp } from '../support/renderApp';

it('acceptance check 8: two registrations both get the static value', async () => {
  const field = buildFormField({ isStatic: true, staticValue: 'Nursery A' });
  const app = await startRegistration({
    seed: ({ database }) => seedFormFields(database, [field]),
  });

  for (const count of [1, 2]) {
    await markTreeOnSite();
    await fillTreeForm();
    await pressControl('Continue');
    await pressControl('Save');
    await waitForSavedRegistrations(app, count);
    await pressControl('Back');
    app.openScreen('RegistrationFlow');
  }

  const withStaticValue = { fieldValues: [{ value: 'Nursery A' }] };
  expect(await waitForSavedRegistrations(app, 2)).toMatchObject([withStaticValue, withStaticValue]);
});

it('acceptance check 9: a private answer is absent from the GeoJSON export', async () => {
  const fields = [
    buildFormField({ required: true }),
    buildFormField({ label: 'Landowner', key: 'landowner', isPublic: false, required: true }),
  ];
  const app = await openStoredDraft(buildSingleDraft({ step: 'form' }), {
    seed: ({ database }) => seedFormFields(database, fields),
  });
  await typeText('Soil', 'clay');
  await typeText('Landowner', 'Parcel 12 cooperative');
  await pressControl('Continue');
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Add remeasurement' });

  const text = await exportAllAsGeoJson(app);

  expect(text).toContain('clay');
  expect(text).not.toMatch(/landowner|Parcel 12/i);
});

it('acceptance check 10: exported, deleted and imported fields return in order', async () => {
  const fields = [
    buildFormField({ label: 'Soil', key: 'soil', type: 'dropdown', options: ['clay', 'loam'] }),
    buildFormField({ label: 'Crew', key: 'crew', type: 'number', defaultValue: '4' }),
    buildFormField({ label: 'Fenced', key: 'fenced', type: 'yesno', page: 1, isPublic: false }),
  ];
  const actionSheet = spyOnActionSheet();
  const app = await renderApp({ seed: ({ database }) => seedFormFields(database, fields) });
  app.openScreen('FormBuilder');
  await screen.findByText('Fenced');
  await pressControl('More actions');
  await actionSheet.chooseOption('Export fields');
  await pressControl('Share');
  for (const { label } of fields) {
    await pressControl(new RegExp(`^${label}`));
    await pressControl('Delete field');
    await pressControl('Delete');
  }
  await screen.findByText('No questions yet');

  const [{ fileName, text }] = app.device.documents.exportedFiles;
  app.device.documents.setPickedFile({ name: fileName, text });
  await pressControl('More actions');
  await actionSheet.chooseOption('Import fields');
  await screen.findByText('3 fields imported');

  expect(await readFormFields(app.database)).toEqual(
    fields.map((field, order) => ({ ...field, order, id: expect.any(String) })),
  );
});
