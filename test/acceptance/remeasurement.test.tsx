import { screen, waitFor } from '@testing-library/react-native';

import { signIn } from '@/services/signIn';

import { buildAreaRegistration, buildPlantLocation } from '../builders';
import { FAKE_ACCOUNTS, startFakeServer } from '../fakes/server';
import { spyOnActionSheet } from '../support/actionSheet';
import { pressControl, typeText } from '../support/controls';
import { saveQueuedRegistration } from '../support/queuedItems';
import { renderApp } from '../support/renderApp';

let server: Awaited<ReturnType<typeof startFakeServer>>;
beforeEach(async () => {
  server = await startFakeServer();
});
afterEach(() => server.stop());

async function openUploadedRegistration(): Promise<string> {
  const app = await renderApp({
    apiBaseUrl: server.baseUrl,
    seed: (context) => signIn(context, FAKE_ACCOUNTS.planter),
  });
  const area = buildAreaRegistration({ status: 'pending', plantLocations: [buildPlantLocation()] });
  await saveQueuedRegistration(app, area);
  await app.sync.syncRegistrations();
  app.openScreen('RegistrationDetail', { registrationId: area.id });
  await screen.findByText('RM-TEST01');
  return area.id;
}

it('acceptance check 5: an uploaded registration does not offer Edit polygon', async () => {
  await openUploadedRegistration();
  const sheet = spyOnActionSheet();

  await pressControl('More actions');

  expect(sheet.listOptions()).toEqual([
    'Add remeasurement',
    'Export GeoJSON',
    'Withdraw',
    'Cancel',
  ]);
  expect(screen.queryByText('Edit polygon')).toBeNull();
});

it('acceptance check 5: Add remeasurement works on an uploaded registration', async () => {
  const registrationId = await openUploadedRegistration();

  await pressControl('Add remeasurement');
  await typeText(/^Height/, '0.9');
  await typeText(/^Diameter/, '1.4');
  await pressControl('Save remeasurement');

  expect(await screen.findByText('1 of 1 alive')).toBeOnTheScreen();
  await waitFor(() => {
    const [tree] = server.state.registrations.get(registrationId)?.item.plantLocations ?? [];
    expect(tree?.measurements).toMatchObject([{ heightM: 0.42 }, { heightM: 0.9 }]);
  });
});
