import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readRegistration } from '@/database/registrations/readRegistrations';
import { signIn } from '@/services/signIn';

import {
  buildSingleRegistration,
  POINT_INSIDE_SQUARE,
  seedRegistrations,
  SQUARE,
} from '../builders';
import { buildSingleDraft } from '../draftBuilders';
import { SAMPLE_IMAGE } from '../fakes/camera';
import { FAKE_ACCOUNTS, startFakeServer } from '../fakes/server';
import { pressControl, typeText } from '../support/controls';
import { openNewOutline } from '../support/outline';
import {
  fillTreeForm,
  markTreeOnSite,
  movePhone,
  openStoredDraft,
  startRegistration,
  waitForSavedRegistrations,
} from '../support/registrationFlow';
import { renderApp } from '../support/renderApp';

async function editRegistration(overrides = {}) {
  const record = buildSingleRegistration(overrides);
  const app = await renderApp({ seed: ({ database }) => seedRegistrations(database, [record]) });
  app.openScreen('RegistrationFlow', { registrationId: record.id, step: 'tree' });
  return app;
}

/** Both presses arrive before the screen renders again. */
async function pressTwice(name: string) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

describe('a new registration', () => {
  it('restores 4 vertices, 2 sample trees and half a form after the app is killed', async () => {
    const app = await openNewOutline('On site');
    for (const vertex of SQUARE) {
      await movePhone(app, vertex);
      await pressControl('Add my position');
    }
    await pressControl('Save');
    await pressControl('Prunus africana');
    await typeText(/^Number of trees/, '100');
    await pressControl('Continue');
    await pressControl('Add a sample tree');
    await movePhone(app, POINT_INSIDE_SQUARE);
    for (const height of ['1', '2']) {
      await typeText(/^Height/, height);
      await typeText(/^Diameter/, '3');
      await pressControl('Save and add next');
    }
    await typeText(/^Height/, '0,');

    const restartedApp = await app.restartApp();
    await pressControl('Continue');

    expect(await screen.findByLabelText(/^Height/)).toHaveDisplayValue('0,');
    await pressControl('Back');
    await pressControl('Discard');
    await pressControl('Continue');
    await pressControl('Save');
    const [, { polygon, plantLocations }] = await waitForSavedRegistrations(restartedApp, 2);
    expect(polygon).toEqual(SQUARE);
    expect(plantLocations.map((tree) => tree.measurements[0].heightM)).toEqual([1, 2]);
  });

  it('stays open while a photo is being stored', async () => {
    const app = await openStoredDraft(buildSingleDraft({ step: 'tree' }));
    app.device.camera.compressPhoto = () => new Promise(() => undefined);
    await pressControl('Camera');
    await screen.findByText('Saving the photo…');

    await pressControl('Back');

    expect(screen.getByText('One moment: the photo is still being saved')).toBeOnTheScreen();
    expect(screen.getByText('Measure the tree')).toBeOnTheScreen();
  });

  it('opens the camera once after a double tap', async () => {
    const app = await openStoredDraft(buildSingleDraft({ step: 'tree' }));
    const takePhoto = jest.spyOn(app.device.camera, 'takePhoto');

    await pressTwice('Camera');

    await screen.findByRole('button', { name: 'Photo 1' });
    expect(takePhoto).toHaveBeenCalledTimes(1);
  });

  it('is saved once after a double tap', async () => {
    const app = await openStoredDraft(buildSingleDraft());
    const playHaptic = jest.spyOn(app.device.system, 'playSuccessHaptic');

    await pressTwice('Save');

    await screen.findByRole('button', { name: 'Add remeasurement' });
    expect(playHaptic).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
  });

  it('uploads for the user who signed in while it was a draft', async () => {
    const server = await startFakeServer();
    try {
      await openStoredDraft(buildSingleDraft(), {
        apiBaseUrl: server.baseUrl,
        seed: (context) => signIn(context, FAKE_ACCOUNTS.planter),
      });

      await pressControl('Save & upload');

      expect(await screen.findByText('RM-TEST01')).toBeOnTheScreen();
    } finally {
      await server.stop();
    }
  });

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
