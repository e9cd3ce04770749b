import { screen } from '@testing-library/react-native';

import { buildSingleRegistration, PRUNUS, seedRegistrations } from '../builders';
import { seedCatalogue, seedUserSpecies } from '../speciesBuilders';
import {
  markTreeOnSite,
  pressControl,
  startRegistration,
  typeText,
  waitForSavedRegistrations,
} from '../support/registrationFlow';
import type { RenderedApp } from '../support/renderApp';
import type { PhoneOptions } from '../support/testContext';

async function openPicker(seed?: PhoneOptions['seed']): Promise<RenderedApp> {
  const app = await startRegistration({ seed });
  await markTreeOnSite();
  await pressControl('Choose a species');
  return app;
}

async function saveTree(app: RenderedApp): Promise<unknown> {
  await typeText(/^Height/, '1.2');
  await typeText(/^Diameter/, '2.1');
  await pressControl('Continue');
  await pressControl('Save');
  const [registration] = await waitForSavedRegistrations(app);
  return registration?.plantLocations[0]?.species;
}

it('registers the accepted species when a synonym is searched', async () => {
  const app = await openPicker(({ database }) => seedCatalogue(database));

  await typeText('Search species', 'Acacia senegal');
  await pressControl(/^Senegalia senegal/);

  expect(await saveTree(app)).toMatchObject({ scientificName: 'Senegalia senegal' });
});

it('registers the query as a typed name when it is not in the list', async () => {
  const app = await openPicker();

  await typeText('Search species', 'Mukau');
  await pressControl(/Not in the list/);
  await pressControl('Use this name');

  expect(await saveTree(app)).toMatchObject({ speciesId: null, speciesName: 'Mukau' });
});

it('registers one of my species without typing', async () => {
  const app = await openPicker(({ database }) => seedUserSpecies(database, PRUNUS.id, 'Muiri'));

  await pressControl('Muiri');

  expect(await saveTree(app)).toMatchObject({ speciesId: PRUNUS.id, alias: 'Muiri' });
});

it('offers the species of earlier registrations', async () => {
  await openPicker(({ database }) => seedRegistrations(database, [buildSingleRegistration()]));

  expect(await screen.findByText('Recently used')).toBeOnTheScreen();
});
