import { screen } from '@testing-library/react-native';

import {
  buildPlantLocation,
  buildSingleRegistration,
  PRUNUS,
  seedRegistrations,
} from '../builders';
import { pressControl, typeText } from '../support/controls';
import {
  markTreeOnSite,
  startRegistration,
  waitForSavedRegistrations,
} from '../support/registrationFlow';

function buildTaggedTree(tag: string, overrides = {}) {
  return buildSingleRegistration({
    createdAt: '2026-06-15T08:00:00.000Z',
    plantLocations: [buildPlantLocation({ tag })],
    ...overrides,
  });
}

function startAfterTrees(...records) {
  return startRegistration({ seed: ({ database }) => seedRegistrations(database, records) });
}

it('registers a tree like the last one in four taps after "+"', async () => {
  const app = await startAfterTrees(buildTaggedTree('A-114'));

  await pressControl(/Another like the last/);
  await pressControl('Use my position');
  await typeText(/^Height/, '1');
  await typeText(/^Diameter/, '2');
  await pressControl('Continue');
  await pressControl('Save & upload');

  const [, { plantLocations }] = await waitForSavedRegistrations(app, 2);
  expect(plantLocations).toMatchObject([{ tag: 'A-115', species: { speciesId: PRUNUS.id } }]);
});

it('preselects no species when the user does not take the offer', async () => {
  await startAfterTrees(buildTaggedTree('A-114'));

  await markTreeOnSite();

  expect(await screen.findByRole('button', { name: 'Choose a species' })).toBeOnTheScreen();
});

it("follows the user's own tree when a colleague's is newer", async () => {
  await startAfterTrees(
    buildTaggedTree('A-114'),
    buildTaggedTree('B-7', { authorId: 'colleague', createdAt: '2026-06-15T08:30:00.000Z' }),
  );

  expect(await screen.findByText('Prunus africana · A-115')).toBeOnTheScreen();
});
