import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readFormFields } from '@/database/form/formFields';

import { buildFormField, buildSingleDraft, seedFormFields } from '../draftBuilders';
import { spyOnActionSheet } from '../support/actionSheet';
import { pressControl, typeText } from '../support/controls';
import { openStoredDraft, waitForSavedRegistrations } from '../support/registrationFlow';
import { renderApp } from '../support/renderApp';

async function openBuilder(fields = []) {
  const app = await renderApp({ seed: ({ database }) => seedFormFields(database, fields) });
  app.openScreen('FormBuilder');
  await screen.findByText('Advanced mode');
  return app;
}

function waitForFields(app, expectedFields) {
  return waitFor(async () =>
    expect(await readFormFields(app.database)).toMatchObject(expectedFields),
  );
}

async function moveFieldDown(label) {
  await act(async () =>
    fireEvent(screen.getByLabelText(`Move ${label}`), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    }),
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

  await moveFieldDown('Soil');

  await waitForFields(app, [{ label: 'Soil', page: 1 }, { label: 'Crew' }]);
});

it('names the cause when a file is refused', async () => {
  const actionSheet = spyOnActionSheet();
  const app = await openBuilder();
  app.device.documents.setPickedFile({ name: 'fields.json', text: '{"format":' });
  await pressControl('More actions');

  await actionSheet.chooseOption('Import fields');

  expect(await screen.findByText(/not readable JSON/)).toBeOnTheScreen();
});

it('keeps a registration on the page that has an unanswered required field', async () => {
  await openStoredDraft(buildSingleDraft({ step: 'form' }), {
    seed: ({ database }) => seedFormFields(database, [buildFormField({ required: true })]),
  });

  await pressControl('Continue');

  expect(screen.getByText('This needs an answer')).toBeOnTheScreen();
});

it.each([
  ['date', '2026-04-12'],
  ['dropdown', 'Clay'],
  ['yesno', 'no'],
])('clears the default value of a %s field', async (type, defaultValue) => {
  const app = await openBuilder([buildFormField({ type, defaultValue, options: ['Clay'] })]);
  await pressControl(/Advanced mode/, 'switch');
  await pressControl(/^Soil/);

  await pressControl('Clear Default value');
  await pressControl('Save');

  await waitForFields(app, [{ defaultValue: null }]);
});

it('saves no value for an optional answer that was cleared', async () => {
  const field = buildFormField({ type: 'yesno', defaultValue: 'yes' });
  const app = await openStoredDraft(buildSingleDraft({ step: 'form' }), {
    seed: ({ database }) => seedFormFields(database, [field]),
  });

  await pressControl('Clear Soil');
  await pressControl('Continue');
  await pressControl('Save');

  expect(await waitForSavedRegistrations(app)).toMatchObject([{ fieldValues: [] }]);
});

it('ends the drag when the handle is only tapped', async () => {
  await openBuilder([buildFormField()]);
  await act(async () => fireEvent(screen.getByLabelText('Move Soil'), 'pressIn'));

  // fireEvent skips a dragged row, which takes no new touches. The touch that began it still ends.
  await act(async () => screen.getByLabelText('Move Soil').props.onClick({}));

  expect(screen.getByLabelText('Move Soil')).not.toBeSelected();
});

it('restores the order when a move cannot be saved', async () => {
  const app = await openBuilder([buildFormField(), buildFormField({ label: 'Crew' })]);
  app.device.disk.isFull = true;

  await moveFieldDown('Soil');

  await screen.findByText(/could not be saved/);
  await waitFor(() => expect(screen.getAllByLabelText(/^Move /)[0]).toHaveAccessibleName(/Soil/));
});

it('opens the preview from the header', async () => {
  await openBuilder([buildFormField()]);

  await pressControl('Preview');

  expect(await screen.findByLabelText('Soil (optional)')).toBeOnTheScreen();
});

it('counts the fields and pages in the Menu', async () => {
  const app = await openBuilder([buildFormField(), buildFormField({ page: 1 })]);

  app.openScreen('Tabs', { screen: 'Menu' });

  expect(await screen.findByText('2 fields on 2 pages')).toBeOnTheScreen();
});

it('shows the Static tab after a field is saved as static', async () => {
  await openBuilder();
  await pressControl('Add field');
  await typeText('Label', 'Nursery');
  await pressControl(/^Static/, 'switch');

  await pressControl('Save');

  expect(await screen.findByLabelText('Move Nursery')).toBeOnTheScreen();
});
