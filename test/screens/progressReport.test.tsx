import { screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { signIn } from '@/services/signIn';

import { PRUNUS, buildAreaRegistration, seedRegistrations } from '../builders';
import { FAKE_ACCOUNTS, FAKE_SITES, startFakeServer } from '../fakes/server';
import { buildRemeasuredTree, buildRemeasurement } from '../monitoringBuilders';
import { pressControl } from '../support/controls';
import { renderApp, type RenderedApp } from '../support/renderApp';

let server: Awaited<ReturnType<typeof startFakeServer>>;
beforeEach(async () => {
  server = await startFakeServer();
});
afterEach(() => server.stop());

function buildSiteArea(
  site: { id: string; projectId: string },
  treeCount: number,
  aliveCount: number,
) {
  return buildAreaRegistration({
    projectId: site.projectId,
    siteId: site.id,
    plantedSpecies: [{ speciesId: PRUNUS.id, speciesName: null, treeCount }],
    plantLocations: times(10, (index) =>
      buildRemeasuredTree([buildRemeasurement('2026-06-01', index < aliveCount ? 0.6 : 'drought')]),
    ),
  });
}

async function openMemberReport(): Promise<RenderedApp> {
  const app = await renderApp({
    apiBaseUrl: server.baseUrl,
    seed: (context) => signIn(context, FAKE_ACCOUNTS.planter),
  });
  await app.sync.syncRegistrations();
  await seedRegistrations(app.database, [
    buildSiteArea(FAKE_SITES.northRidge, 9000, 9),
    buildSiteArea(FAKE_SITES.riverBend, 1000, 5),
  ]);
  app.openScreen('ProgressReport');
  return app;
}

it('shows an empty state and no download when signed out', async () => {
  (await renderApp()).openScreen('ProgressReport');

  expect(await screen.findByText('Nothing to report yet')).toBeOnTheScreen();
  expect(screen.queryByText('Download registrations')).toBeNull();
});

it('weights survival by planted count', async () => {
  await openMemberReport();

  expect(await screen.findByText('86%')).toBeOnTheScreen();
});

it('narrows the figures to the chosen site', async () => {
  await openMemberReport();

  await pressControl(/^Site/);
  await pressControl('River bend', 'radio');

  expect(await screen.findByText('Covers 1,000 of 1,000 planted trees')).toBeOnTheScreen();
});

it('saves the downloaded CSV with a byte order mark', async () => {
  const { device } = await openMemberReport();

  await pressControl(/^Download measurements/);
  await pressControl('Save to this phone');

  await waitFor(() =>
    expect(device.documents.exportedFiles).toMatchObject([
      { text: '\ufeffplatform_id\r\n', destination: 'directory' },
    ]),
  );
});

it('says why the download failed when offline', async () => {
  const { device } = await openMemberReport();
  device.network.setConnectionType('none');

  await pressControl(/^Download registrations/);

  expect(await screen.findByText('There is no connection to the platform.')).toBeOnTheScreen();
});

it('says that the download did not finish when the server fails', async () => {
  await openMemberReport();
  server.addFault({ type: 'serverError', route: 'GET /reports/registrations.csv' });

  await pressControl(/^Download registrations/);

  expect(await screen.findByText(/^The download did not finish/)).toBeOnTheScreen();
});

it('asks for a sign-in when the download finds that the token has expired', async () => {
  await openMemberReport();
  server.addFault({ type: 'unauthorized' });

  await pressControl(/^Download registrations/);

  expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
});

describe('a long download', () => {
  async function startDownload(): Promise<AbortSignal> {
    const app = await openMemberReport();
    const download = jest
      .spyOn(app.device.documents, 'downloadExportFile')
      .mockImplementation((_fileName, _mimeType, _source, { signal, onProgress }) => {
        onProgress(12_400_000);
        return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
      });
    await pressControl(/^Download measurements/);
    await waitFor(() => expect(download).toHaveBeenCalled());
    return download.mock.calls[0][3].signal;
  }

  it('shows the size received so far', async () => {
    await startDownload();

    expect(await screen.findByText('12.4 MB so far')).toBeOnTheScreen();
  });

  it('shows no failure when it is cancelled', async () => {
    await startDownload();

    await pressControl('Cancel');

    await screen.findByText('Download measurements');
    expect(screen.queryByText('The file could not be downloaded')).toBeNull();
  });

  it('is aborted when the screen closes', async () => {
    const signal = await startDownload();

    await pressControl('Back');

    await waitFor(() => expect(signal.aborted).toBe(true));
  });
});
