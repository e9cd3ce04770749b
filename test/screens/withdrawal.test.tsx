import { screen } from '@testing-library/react-native';

import { startFakeServer, type FakeServer } from '../fakes/server';
import { spyOnActionSheet } from '../support/actionSheet';
import { pressControl } from '../support/controls';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { seedUploadedTree } from '../support/uploadSeeds';

let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer();
});
afterEach(() => server.stop());

async function openWithdrawalDialog(): Promise<RenderedApp> {
  const app = await renderApp({ apiBaseUrl: server.baseUrl, seed: seedUploadedTree });
  const actionSheet = spyOnActionSheet();
  app.openScreen('Tabs', { screen: 'Registrations' });
  await pressControl(/^Actions for/);
  await actionSheet.chooseOption('Withdraw');
  return app;
}

it('removes a registration from the list when its author withdraws it', async () => {
  await openWithdrawalDialog();

  await pressControl('Withdraw');

  expect(await screen.findByText('No registrations yet')).toBeOnTheScreen();
});

it('says that nothing was withdrawn when the phone is offline', async () => {
  const { device } = await openWithdrawalDialog();
  device.network.setConnectionType('none');

  await pressControl('Withdraw');

  expect(await screen.findByText('It was not withdrawn')).toBeOnTheScreen();
});
