import { screen, waitFor } from '@testing-library/react-native';

import { buildSingleRegistration, PRUNUS, seedRegistrations } from '../builders';
import { SAMPLE_IMAGE } from '../fakes/camera';
import { seedCatalogue, seedUserSpecies } from '../speciesBuilders';
import { pressControl, typeText } from '../support/controls';
import { markTreeOnSite, saveFromTreeForm, startRegistration } from '../support/registrationFlow';
import type { RenderedApp } from '../support/renderApp';
import type { PhoneOptions } from '../support/testContext';
import { waitForUserSpecies } from '../support/userSpecies';

async function openPicker(seed?: PhoneOptions['seed']): Promise<RenderedApp> {
  const app = await startRegistration({ seed });
  await markTreeOnSite();
  await pressControl('Choose a species');
  return app;
}

async function saveTree(app: RenderedApp): Promise<unknown> {
  await typeText(/^Height/, '1.2');
  await typeText(/^Diameter/, '2.1');
  const registration = await saveFromTreeForm(app);
  return registration.plantLocations[0]?.species;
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

describe('a typed name whose picture is being taken', () => {
  async function openCamera(): Promise<RenderedApp> {
    const app = await openPicker();
    const takePhoto = jest.fn(app.device.camera.takePhoto);
    app.device.camera.takePhoto = takePhoto;
    app.device.camera.nextPhoto = null;
    await pressControl(/Not in the list/);
    await typeText('Species name', 'Mukau');
    await pressControl('Camera');
    await waitFor(() => expect(takePhoto).toHaveBeenCalled());
    return app;
  }

  it('is among my species, with the picture, after the app is killed', async () => {
    const app = await openCamera();
    app.device.camera.pendingPhoto = SAMPLE_IMAGE;

    const restartedApp = await app.restartApp();

    await waitForUserSpecies(restartedApp, [
      { speciesName: 'Mukau', photo: { id: expect.any(String) } },
    ]);
  });

  it('is stored once, as it was last typed', async () => {
    const app = await openCamera();

    await typeText('Species name', 'Mukao');
    await pressControl('Use this name');

    await waitForUserSpecies(app, [{ speciesName: 'Mukao' }]);
  });

  it('is removed when the form is discarded', async () => {
    const app = await openCamera();

    await pressControl('Close');
    await pressControl('Discard');

    await waitForUserSpecies(app, []);
  });
});

it('removes a null character, which the server refuses, from a typed name', async () => {
  const app = await openPicker();
  await pressControl(/Not in the list/);

  await typeText('Species name', 'Muk\u0000au');
  await pressControl('Use this name');

  expect(await saveTree(app)).toMatchObject({ speciesName: 'Mukau' });
});
