import { screen } from '@testing-library/react-native';

import { buildSingleRegistration, seedRegistrations } from '../builders';
import { buildSingleDraft, buildTreeDraft } from '../draftBuilders';
import { pressControl, typeText } from '../support/controls';
import { openStoredDraft } from '../support/registrationFlow';
import { renderApp } from '../support/renderApp';

/** English text with decimal commas. */
const LANGUAGE_TAGS = ['en-DE'];

async function editSavedTree(): Promise<void> {
  const record = buildSingleRegistration();
  const app = await renderApp({
    seed({ device, database }) {
      device.system.languageTags = LANGUAGE_TAGS;
      return seedRegistrations(database, [record]);
    },
  });
  app.openScreen('RegistrationFlow', { registrationId: record.id, step: 'tree' });
}

it('prefills a stored size with a comma', async () => {
  await editSavedTree();

  expect(await screen.findByLabelText(/^Height/)).toHaveDisplayValue('0,42');
});

it('does not rewrite a typed point', async () => {
  await editSavedTree();

  await typeText(/^Height/, '1.');

  expect(screen.getByLabelText(/^Height/)).toHaveDisplayValue('1.');
});

it('prefills stored coordinates with a comma', async () => {
  const singleTree = buildTreeDraft({ point: [36.8219, -1.2921] });
  await openStoredDraft(buildSingleDraft({ step: 'point', onSite: false, singleTree }), {
    seed: ({ device }) => (device.system.languageTags = LANGUAGE_TAGS),
  });

  await pressControl('Type coordinates');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('-1,292100');
});
