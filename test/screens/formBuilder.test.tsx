import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readFormFields } from '@/database/form/formFields';
import { serializeFieldSet } from '@/domain/form/fieldSetFile';

import { buildFormField, seedFormFields } from '../draftBuilders';
import { spyOnActionSheet } from '../support/actionSheet';
import { spyOnBackButton } from '../support/backButton';
import { pressControl, typeText } from '../support/controls';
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

it('derives the key from the label when a gap becomes a question', async () => {
  const app = await openBuilder([buildFormField({ type: 'gap', label: '', key: 'gap' })]);
  await pressControl(/^Gap/);
  await pressControl('Type');
  await pressControl('Text', 'radio');
  await typeText('Label', 'Soil');

  await pressControl('Save');

  await waitForFields(app, [{ key: 'soil' }]);
});

it('saves a gap although an invalid key was typed before its type was chosen', async () => {
  const app = await openBuilder();
  await pressControl(/Advanced mode/, 'switch');
  await pressControl('Add field');
  await typeText('Field name', 'Not valid');
  await pressControl('Type');
  await pressControl('Gap', 'radio');

  await pressControl('Save');

  await waitForFields(app, [{ type: 'gap' }]);
});

it('stores a default value that has a decimal comma with a point', async () => {
  const app = await openBuilder([buildFormField({ type: 'number' })]);
  await pressControl(/Advanced mode/, 'switch');
  await pressControl(/^Soil/);
  await typeText(/^Default value/, '2,5');

  await pressControl('Save');

  await waitForFields(app, [{ defaultValue: '2.5' }]);
});

it('lists the key and the default value in advanced mode', async () => {
  await openBuilder([buildFormField({ defaultValue: 'Clay' })]);

  await pressControl(/Advanced mode/, 'switch');

  expect(await screen.findByText('soil · default: Clay')).toBeOnTheScreen();
});

it('reports a key that an import renamed', async () => {
  const app = await openBuilder([buildFormField({ isStatic: true })]);
  const text = serializeFieldSet([buildFormField()]);
  app.device.documents.setPickedFile({ name: 'fields.json', text });

  await pressControl('Import fields');

  expect(await screen.findByText(/it became “soil_2”/)).toBeOnTheScreen();
});

it("returns to the preview's previous page with Android's back button", async () => {
  const pressBackButton = spyOnBackButton();
  await openBuilder([buildFormField(), buildFormField({ label: 'Crew', page: 1 })]);
  await pressControl('Preview');
  await pressControl('Continue');

  await pressBackButton();

  expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
});
