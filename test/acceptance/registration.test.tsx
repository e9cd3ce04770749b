import { act, screen } from '@testing-library/react-native';

import { signIn } from '@/services/signIn';

import { buildAreaDraft, buildTreeDraft } from '../draftBuilders';
import { FAKE_ACCOUNTS, startFakeServer } from '../fakes/server';
import { pressControl } from '../support/controls';
import { exportAllAsGeoJson } from '../support/exportedFiles';
import {
  fillTreeForm,
  markTreeOnSite,
  movePhone,
  openStoredDraft,
  startRegistration,
  waitForSavedRegistrations,
} from '../support/registrationFlow';

describe('with a server', () => {
  let server;
  beforeAll(async () => (server = await startFakeServer()));
  afterAll(() => server.stop());

  it('acceptance check 2: a tree saved in airplane mode is pending, then uploads', async () => {
    const app = await startRegistration({
      apiBaseUrl: server.baseUrl,
      async seed(context) {
        await signIn(context, FAKE_ACCOUNTS.planter);
        context.device.network.setConnectionType('none');
      },
    });
    await markTreeOnSite();
    await fillTreeForm();
    await pressControl('Continue');
    await pressControl('Save & upload');
    expect(await waitForSavedRegistrations(app)).toMatchObject([{ status: 'pending' }]);
    expect(await screen.findByText('Pending')).toBeOnTheScreen();

    await act(async () => app.device.network.setConnectionType('cellular'));

    expect(await screen.findByText('RM-TEST01')).toBeOnTheScreen();
  });
});

it('acceptance check 6: 1.236 m is stored, listed, shown and exported as 1.24', async () => {
  const app = await startRegistration();
  await markTreeOnSite();
  await fillTreeForm({ height: '1.236' });
  await pressControl('Continue');
  await pressControl('Save');

  const [{ plantLocations }] = await waitForSavedRegistrations(app);
  expect(plantLocations[0].measurements[0].heightM).toBe(1.24);
  await screen.findByRole('button', { name: 'Add remeasurement' });
  expect(screen.getByText('1.24 m')).toBeOnTheScreen();
  await pressControl('Back');
  app.openScreen('Tabs', { screen: 'Registrations' });
  expect(await screen.findByText(/^1\.24 m · 2\.1 cm/)).toBeOnTheScreen();
  expect(JSON.parse(await exportAllAsGeoJson(app)).features[0].properties.heightM).toBe(1.24);
});

it('acceptance check 7: a sample tree outside the polygon is rejected with an error', async () => {
  const openSampleTree = buildTreeDraft({ point: null });
  const app = await openStoredDraft(buildAreaDraft({ step: 'samples', openSampleTree }));
  await screen.findByText('Sample tree 1');
  await movePhone(app, [36.802, -1.2995]);

  await pressControl('Save');

  expect(screen.getByText(/This tree is outside the planted area/)).toBeOnTheScreen();
  expect(screen.getByText('0 of 10 suggested samples done')).toBeOnTheScreen();
});

it('acceptance check 12: only off-site mode is offered when location is denied', async () => {
  await startRegistration({ seed: ({ device }) => (device.location.access = 'denied') });

  expect(await screen.findByRole('radio', { name: 'Off site', checked: true })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'On site' })).toBeNull();
});
