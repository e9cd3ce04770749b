import { readUserSpecies } from '@/database/species/userSpecies';

import { startFakeServer, type FakeServer } from '../../test/fakes/server';
import {
  ACACIA_SYNONYM,
  SENEGALIA,
  seedUserSpecies,
  SMALL_CATALOGUE,
} from '../../test/speciesBuilders';
import { createTestContext, type TestContext } from '../../test/support/testContext';
import {
  createCatalogueDownloader,
  type CatalogueDownloader,
  type CatalogueProgress,
} from './catalogue';

let server: FakeServer;
let context: TestContext;
let downloader: CatalogueDownloader;

beforeEach(async () => {
  server = await startFakeServer();
  Object.assign(server.state, { species: [...SMALL_CATALOGUE], pageSize: 4 });
  context = await createTestContext({ apiBaseUrl: server.baseUrl });
  downloader = createCatalogueDownloader(context);
});

afterEach(async () => {
  downloader.stop();
  await server.stop();
});

async function countSpecies(): Promise<number> {
  return (await context.database.selectRows('SELECT id FROM species')).length;
}

function waitForStatus(expectedStatus: CatalogueProgress['status']): Promise<void> {
  return new Promise((resolve) => {
    downloader.progress.subscribe(({ status }) => status === expectedStatus && resolve());
  });
}

it('stores every page without a sign-in', async () => {
  await downloader.downloadChanges();

  expect(await countSpecies()).toBe(SMALL_CATALOGUE.length);
});

it('reports the downloaded count after each page', async () => {
  const counts = new Set<number | undefined>();
  downloader.progress.subscribe(({ checkpoint }) => counts.add(checkpoint?.downloadedCount));

  await downloader.downloadChanges();

  expect([...counts]).toEqual([undefined, 4, 8, 10]);
});

it('makes one request when nothing changed', async () => {
  await downloader.downloadChanges();
  server.requests.length = 0;

  await createCatalogueDownloader(context).downloadChanges();

  expect(server.requests).toHaveLength(1);
});

it('resumes at the interrupted page after the app is killed', async () => {
  context.device.sqlite.onBeforeStatement = (sql) => {
    const isSecondCheckpoint = server.requests.length === 2 && sql.startsWith('REPLACE');
    if (isSecondCheckpoint) context.device.killApp();
  };
  await downloader.downloadChanges();
  context.device.sqlite.onBeforeStatement = null;
  context = await createTestContext({ apiBaseUrl: server.baseUrl, device: context.device });

  await createCatalogueDownloader(context).downloadChanges();

  expect(server.requests.map(({ query }) => query.get('cursor'))).toEqual([null, '4', '4', '8']);
  expect(await countSpecies()).toBe(SMALL_CATALOGUE.length);
});

it('downloads when the connection returns', async () => {
  context.device.network.setConnectionType('none');
  downloader.start();
  await waitForStatus('offline');

  context.device.network.setConnectionType('cellular');
  await waitForStatus('complete');

  expect(await countSpecies()).toBe(SMALL_CATALOGUE.length);
});

it('retries at once when the network changed during the failed request', async () => {
  server.addFault({ type: 'lostReply', count: 1 });
  downloader.start();
  await server.waitForRequest('GET /species');

  context.device.network.setConnectionType('cellular');
  await waitForStatus('complete');

  expect(await countSpecies()).toBe(SMALL_CATALOGUE.length);
});

it('retries a minute after a server error', async () => {
  server.addFault({ type: 'serverError', count: 1 });
  downloader.start();
  await waitForStatus('serverError');

  context.device.clock.advanceTime(60_000);
  await waitForStatus('complete');

  expect(await countSpecies()).toBe(SMALL_CATALOGUE.length);
});

it('fetches a new species on foreground', async () => {
  server.state.species = [SENEGALIA];
  downloader.start();
  await waitForStatus('complete');
  server.state.species.push(ACACIA_SYNONYM);

  context.device.system.enterForeground();
  await waitForStatus('complete');

  expect(await countSpecies()).toBe(2);
});

it('reports a captive portal as offline', async () => {
  server.addFault({ type: 'captivePortal' });

  await downloader.downloadChanges();

  expect(downloader.progress.getState()).toEqual({ status: 'offline', checkpoint: null });
});

it('reports a full disk as a storage error', async () => {
  context.device.disk.isFull = true;

  await downloader.downloadChanges();

  expect(downloader.progress.getState().status).toBe('storageError');
});

it('writes nothing from a reply that arrives after stop', async () => {
  const download = downloader.downloadChanges();
  await server.waitForRequest('GET /species');

  downloader.stop();
  await download;

  expect(await countSpecies()).toBe(0);
});

it('moves an alias to the accepted species when its species becomes a synonym', async () => {
  await seedUserSpecies(context.database, ACACIA_SYNONYM.id, 'Hashab');

  await downloader.downloadChanges();

  expect(await readUserSpecies(context.database)).toMatchObject([
    { speciesId: SENEGALIA.id, alias: 'Hashab' },
  ]);
});
