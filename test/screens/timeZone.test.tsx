import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import {
  fillTreeForm,
  markTreeOnSite,
  saveFromTreeForm,
  startRegistration,
  waitForSavedRegistrations,
} from '../support/registrationFlow';

// Jest's `process.env` is a copy. Only an assignment to Node's own changes the time zone.
const { env } = process.getBuiltinModule('process');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
afterAll(() => (env.TZ = originalTimeZone));

it('keeps the dates of a tree saved at 00:30 in Auckland when it is edited in Mexico City', async () => {
  env.TZ = 'Pacific/Auckland';
  const app = await startRegistration({
    seed: ({ device }) => device.clock.setTime(Date.parse('2026-03-01T00:30:00+13:00')),
  });
  await markTreeOnSite();
  await fillTreeForm();
  const { id } = await saveFromTreeForm(app);

  env.TZ = 'America/Mexico_City';
  const restartedApp = await app.restartApp();
  restartedApp.openScreen('RegistrationFlow', { registrationId: id });
  await screen.findByText('Review');
  await pressControl('Save');

  expect(await waitForSavedRegistrations(restartedApp)).toMatchObject([
    { plantDate: '2026-03-01', plantLocations: [{ measurements: [{ visitDate: '2026-03-01' }] }] },
  ]);
});
