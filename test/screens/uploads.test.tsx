import { act, screen, waitFor } from '@testing-library/react-native';

import { signIn } from '@/services/signIn';
import { withdrawRegistration } from '@/services/withdrawRegistration';
import { createSyncEngine } from '@/sync/engine';

import { FAKE_ACCOUNTS, FAKE_PROJECTS, type FakeServer, startFakeServer } from '../fakes/server';
import { pressControl } from '../support/controls';
import { saveQueuedRegistration, saveQueuedRemeasurement } from '../support/queuedItems';
import { renderApp } from '../support/renderApp';
import type { PhoneOptions } from '../support/testContext';
import { seedTreeOfColleague, seedUploadedTree, seedWaitForWifi } from '../support/uploadSeeds';

const IDLE_TEXT = 'Nothing is waiting to upload';
let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer();
});
afterEach(() => server.stop());

async function openUploads(seed: PhoneOptions['seed']) {
  const app = await renderApp({ apiBaseUrl: server.baseUrl, seed });
  app.openScreen('Uploads');
  return app;
}

describe('Uploads', () => {
  it('says that a registration waits for a sign-in', async () => {
    await openUploads(saveQueuedRegistration);

    expect(await screen.findByText('Waiting for sign-in')).toBeOnTheScreen();
  });

  it('shows the retry time after a 500, and uploads on "Retry now"', async () => {
    server.addFault({ type: 'serverError', route: 'POST /registrations', count: 1 });
    await openUploads(async (context) => {
      await signIn(context, FAKE_ACCOUNTS.planter);
      await saveQueuedRegistration(context);
    });
    await screen.findByText(/^Next try at \d+:01/);

    await pressControl('Retry now');

    expect(await screen.findByText(IDLE_TEXT)).toBeOnTheScreen();
  });

  it('also downloads the projects on "Retry now" once a captive portal is gone', async () => {
    await openUploads(async (context) => {
      await signIn(context, FAKE_ACCOUNTS.planter);
      await saveQueuedRegistration(context);
      server.addFault({ type: 'captivePortal' });
    });
    await screen.findByText('Projects could not be synced');
    await screen.findByText('Can’t reach the platform');
    server.clearFaults();

    await pressControl('Retry now');

    expect(await screen.findByText('1 project on this phone')).toBeOnTheScreen();
  });

  it('uploads on mobile data when asked, although it waits for Wi-Fi', async () => {
    await openUploads(seedWaitForWifi);
    await screen.findByText('Waiting for Wi-Fi');

    await pressControl('Upload now');

    expect(await screen.findByText(IDLE_TEXT)).toBeOnTheScreen();
  });

  it('uploads a remeasurement from the future after its date is corrected', async () => {
    const { device } = await openUploads(async (context) =>
      saveQueuedRemeasurement(context, await seedUploadedTree(context), {
        visitDate: '2999-01-01',
      }),
    );

    await pressControl(/The date is in the future/);
    await pressControl('Correct the date');
    const picker = await waitFor(device.getOpenDatePicker);
    act(() => picker.onSelect('2026-06-14'));

    expect(await screen.findByText(IDLE_TEXT)).toBeOnTheScreen();
  });

  it("corrects a whole day's future dates at once", async () => {
    const { device } = await openUploads(async (context) => {
      for (const record of [await seedUploadedTree(context), await seedUploadedTree(context)]) {
        await saveQueuedRemeasurement(context, record, { visitDate: '2999-01-01' });
      }
      await createSyncEngine(context).uploadNow();
    });
    await screen.findByText('RM-TEST01-1 · Prunus africana');

    await pressControl(/RM-TEST01-1/);
    await pressControl('Correct all 2 of that date');
    const picker = await waitFor(device.getOpenDatePicker);
    act(() => picker.onSelect('2026-06-14'));

    expect(await screen.findByText(IDLE_TEXT)).toBeOnTheScreen();
  });

  it('names the tree of a remeasurement whose registration was withdrawn', async () => {
    await openUploads(async (context) => {
      const record = await seedUploadedTree(context);
      await saveQueuedRemeasurement(context, record);
      await withdrawRegistration(context, record.id);
    });

    expect(await screen.findByText(/registration was withdrawn/)).toBeOnTheScreen();
    expect(await screen.findByText('RM-TEST01-1 · Prunus africana')).toBeOnTheScreen();
  });

  describe('with two remeasurements of a withdrawn registration and one of another', () => {
    async function openWithdrawnRemeasurement() {
      const app = await openUploads(async (context) => {
        const [withdrawn, other] = [
          await seedUploadedTree(context),
          await seedUploadedTree(context),
        ];
        await saveQueuedRemeasurement(context, withdrawn, { photoCount: 1 });
        await saveQueuedRemeasurement(context, withdrawn);
        await saveQueuedRemeasurement(context, other);
        await withdrawRegistration(context, withdrawn.id);
        await withdrawRegistration(context, other.id);
        await createSyncEngine(context).uploadNow();
      });
      await pressControl(/RM-TEST01-1/);
      return app;
    }

    it('deletes only the chosen one on "Delete"', async () => {
      await openWithdrawnRemeasurement();

      await pressControl('Delete');
      await screen.findByText('Delete this remeasurement?');
      await pressControl('Delete');

      expect(await screen.findByText('2 uploads failed')).toBeOnTheScreen();
    });

    it('deletes those of that registration, with their photos, on "Delete all"', async () => {
      const { database, device } = await openWithdrawnRemeasurement();

      await pressControl('Delete all 2 of that registration');
      await screen.findByText('Delete 2 remeasurements?');
      await pressControl('Delete');

      await screen.findByText('1 upload failed');
      expect(await database.selectRows('SELECT tree_label AS label FROM measurements')).toEqual([
        { label: 'RM-TEST02-1 · Prunus africana' },
      ]);
      expect(device.photoStorage.files.size).toBe(0);
    });
  });

  it('retries a failed remeasurement from its row', async () => {
    server.addFault({ type: 'serverError', route: 'POST /measurements', count: 1 });
    await openUploads(async (context) =>
      saveQueuedRemeasurement(context, await seedUploadedTree(context)),
    );

    await pressControl(/The platform had a problem/);
    await screen.findByRole('button', { name: 'Delete' });
    await pressControl('Retry now');

    expect(await screen.findByText(IDLE_TEXT)).toBeOnTheScreen();
  });

  it("downloads a site's photos", async () => {
    const { device } = await openUploads(seedTreeOfColleague);
    await screen.findByText('Photos on this phone: 0 of 1');

    await pressControl('Download photos');

    await screen.findByText('Photos on this phone: 1 of 1');
    expect(device.photoStorage.files.size).toBe(1);
  });
});

describe('the other screens', () => {
  it("offer the platform's version of a registration that it already has", async () => {
    let registrationId = '';
    const app = await renderApp({
      apiBaseUrl: server.baseUrl,
      async seed(context) {
        const record = await seedUploadedTree(context);
        await createSyncEngine(context).downloadNow();
        await saveQueuedRegistration(context, { ...record, plantDate: '2026-01-01' });
        registrationId = record.id;
      },
    });
    app.openScreen('RegistrationDetail', { registrationId });

    await pressControl('Use the platform’s version');
    await pressControl('Replace');

    expect(await screen.findByText('RM-TEST01')).toBeOnTheScreen();
  });

  it('say in the list row that it waits for Wi-Fi', async () => {
    const app = await renderApp({ apiBaseUrl: server.baseUrl, seed: seedWaitForWifi });

    app.openScreen('Tabs', { screen: 'Registrations' });

    expect(await screen.findByText('Waiting for Wi-Fi')).toBeOnTheScreen();
  });

  it("load a colleague's photo as a thumbnail", async () => {
    let registrationId = '';
    const app = await renderApp({
      apiBaseUrl: server.baseUrl,
      seed: async (context) => (registrationId = await seedTreeOfColleague(context)),
    });
    await app.sync.syncRegistrations();

    app.openScreen('RegistrationDetail', { registrationId });

    await waitFor(() => expect(server.requests.at(-1)?.query.get('size')).toBe('thumbnail'));
  });

  it('offer to edit a registration whose project is refused', async () => {
    const app = await renderApp({
      apiBaseUrl: server.baseUrl,
      seed: (context) => signIn(context, FAKE_ACCOUNTS.planter),
    });
    const { id } = await saveQueuedRegistration(app, { projectId: FAKE_PROJECTS.gazi.id });

    app.openScreen('RegistrationDetail', { registrationId: id });

    expect(await screen.findByText(/Choose another project/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit details' })).toBeOnTheScreen();
  });
});
