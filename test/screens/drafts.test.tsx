import { screen, waitFor } from '@testing-library/react-native';

import { readRegistration } from '@/database/readRegistrations';

import { buildSingleRegistration, seedRegistrations } from '../builders';
import { buildSingleDraft } from '../draftBuilders';
import { SAMPLE_IMAGE } from '../fakes/camera';
import {
  fillTreeForm,
  markTreeOnSite,
  openStoredDraft,
  pressControl,
  startRegistration,
  typeText,
  waitForSavedRegistrations,
} from '../support/registrationFlow';
import { renderApp } from '../support/renderApp';

async function editRegistration(overrides = {}) {
  const record = buildSingleRegistration(overrides);
  const app = await renderApp({ seed: ({ database }) => seedRegistrations(database, [record]) });
  app.navigate('RegistrationFlow', { registrationId: record.id, step: 'tree' });
  return app;
}

describe('a new registration', () => {
  it('reopens at its step with the typed text after the app is killed', async () => {
    const app = await startRegistration();
    await markTreeOnSite();
    await fillTreeForm({ height: '1,0' });

    await app.restartApp();
    await pressControl('Continue');

    expect(await screen.findByLabelText(/^Height/)).toHaveDisplayValue('1,0');
  });

  it('gets the photo that was being taken when the app was killed', async () => {
    const app = await openStoredDraft(buildSingleDraft({ step: 'tree' }));
    app.device.camera.takePhoto = () => new Promise(() => undefined);
    await pressControl('Camera');
    app.device.camera.pendingPhoto = SAMPLE_IMAGE;

    await app.restartApp();
    await pressControl('Continue');

    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  it('leaves no draft when it is closed before anything is entered', async () => {
    const app = await startRegistration();
    await pressControl('Mark the tree');
    await pressControl('Back');

    await pressControl('Close');

    await waitFor(async () =>
      expect(await app.database.selectRows('SELECT id FROM registrations')).toEqual([]),
    );
  });

  it('deletes the photo files with the draft', async () => {
    const app = await openStoredDraft(buildSingleDraft({ step: 'tree' }));
    await pressControl('Camera');
    await screen.findByRole('button', { name: 'Photo 1' });
    await pressControl('Close');

    await pressControl('Delete draft');

    await waitFor(() => expect(app.device.photoStorage.files.size).toBe(0));
  });
});

describe('an edit', () => {
  it('stores the change and keeps the registration queued', async () => {
    const app = await editRegistration({ status: 'pending' });
    await typeText(/^Height/, '2');

    await pressControl('Save');

    const [{ status, plantLocations }] = await waitForSavedRegistrations(app);
    expect([status, plantLocations[0].measurements[0].heightM]).toEqual(['pending', 2]);
  });

  it('restores the saved version when it is discarded', async () => {
    const app = await editRegistration({ status: 'pending' });
    await typeText(/^Height/, '2');
    await pressControl('Close');

    await pressControl('Discard changes');

    const [{ status, plantLocations }] = await waitForSavedRegistrations(app);
    expect([status, plantLocations[0].measurements[0].heightM]).toEqual(['pending', 0.42]);
  });

  it('is refused for an uploaded registration', async () => {
    const id = 'a0000000-0000-4000-8000-000000000001';
    const app = await editRegistration({ id, status: 'uploaded', platformId: 'RM-7K4Q2M' });

    expect(await screen.findByText('This registration cannot be edited')).toBeOnTheScreen();
    expect(await readRegistration(app.database, id)).toMatchObject({ status: 'uploaded' });
  });
});
