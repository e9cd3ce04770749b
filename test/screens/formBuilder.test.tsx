import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readFormFields } from '@/database/formFields';

import { buildFormField, buildSingleDraft, seedFormFields } from '../draftBuilders';
import { spyOnActionSheet } from '../support/actionSheet';
import { openStoredDraft, pressControl, typeText } from '../support/registrationFlow';
import { renderApp } from '../support/renderApp';

async function openBuilder(fields = []) {
  const app = await renderApp({ seed: ({ database }) => seedFormFields(database, fields) });
  app.navigate('FormBuilder');
  await screen.findByText('Advanced mode');
  return app;
}

function waitForFields(app, expectedFields) {
  return waitFor(async () =>
    expect(await readFormFields(app.database)).toMatchObject(expectedFields),
  );
}

it('adds a private field whose key comes from its label', async () => {
  const app = await openBuilder();
  await pressControl('Add field');
  await typeText('Label', 'Qualité du sol');

  await pressControl('Save');

  await waitForFields(app, [{ key: 'qualite_du_sol', isPublic: false }]);
});

it('refuses a key that another field has', async () => {
  await openBuilder([buildFormField()]);
  await pressControl(/Advanced mode/, 'switch');
  await pressControl('Add field');
  await typeText('Label', 'Ground');
  await typeText('Field name', 'soil');

  await pressControl('Save');

  expect(screen.getByText('Another field has this name')).toBeOnTheScreen();
});

it('asks before it discards a typed label', async () => {
  await openBuilder();
  await pressControl('Add field');
  await typeText('Label', 'Soil');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('moves a field to the next page with the screen reader action', async () => {
  const app = await openBuilder([buildFormField(), buildFormField({ label: 'Crew', page: 1 })]);

  await act(async () =>
    fireEvent(screen.getByLabelText('Move Soil'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    }),
  );

  await waitForFields(app, [{ label: 'Soil', page: 1 }, { label: 'Crew' }]);
});

it('names the cause when a file is refused', async () => {
  const actionSheet = spyOnActionSheet();
  const app = await openBuilder();
  app.device.documents.setPickedFile({ name: 'fields.json', text: '{"format":' });
  await pressControl('More actions');

  actionSheet.chooseOption('Import fields');

  expect(await screen.findByText(/not readable JSON/)).toBeOnTheScreen();
});

it('keeps a registration on the page that has an unanswered required field', async () => {
  await openStoredDraft(buildSingleDraft({ step: 'form' }), {
    seed: ({ database }) => seedFormFields(database, [buildFormField({ required: true })]),
  });

  await pressControl('Continue');

  expect(screen.getByText('This needs an answer')).toBeOnTheScreen();
});
