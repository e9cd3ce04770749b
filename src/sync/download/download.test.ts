import { readProjects } from '@/database/projects';
import { writeFeedCursor } from '@/database/session';
import { countSitePhotos } from '@/database/sync/photoTransfers';
import { discardCorruptCopy } from '@/services/integrity';
import { downloadSitePhotos } from '@/services/remotePhotos';
import { withdrawRegistration } from '@/services/withdrawRegistration';

import { buildFieldValue } from '../../../test/builders';
import { FAKE_ACCOUNTS, FAKE_PROJECTS, FAKE_SITES } from '../../../test/fakes/server';
import {
  readStoredRegistration,
  saveQueuedRegistration,
  saveQueuedRemeasurement,
} from '../../../test/support/queuedItems';
import { setUpSyncEnvironment } from '../../../test/support/syncPhones';
import { createSyncEngine } from '../engine';

const FEED_ROUTE = 'GET /registrations';
const environment = setUpSyncEnvironment();

async function setUpColleagues(options?: Parameters<typeof saveQueuedRegistration>[1]) {
  const author = await environment.openPhone();
  const record = await saveQueuedRegistration(author, options);
  await author.sync.uploadNow();
  const colleague = await environment.openPhone(FAKE_ACCOUNTS.colleague);
  return { author, colleague, record, server: environment.server };
}

describe('the registration download', () => {
  it("stores a colleague's registration with its history and photo keys", async () => {
    const { author, colleague, record } = await setUpColleagues({ photoCount: 1 });
    await saveQueuedRemeasurement(author, record);
    await author.sync.uploadNow();

    await colleague.sync.downloadNow();

    const photos = [{ fileName: null, remoteKey: expect.any(String) }];
    expect(await readStoredRegistration(colleague, record)).toMatchObject({
      status: 'uploaded',
      authorId: FAKE_ACCOUNTS.planter.id,
      plantLocations: [{ measurements: [{ status: 'initial', photos }, { status: 'uploaded' }] }],
    });
  });

  it('reports progress and resumes after the last stored page', async () => {
    const { author, colleague, server } = await setUpColleagues();
    await saveQueuedRegistration(author);
    await author.sync.uploadNow();
    server.state.pageSize = 1;
    const unsubscribe = colleague.sync.store.subscribe(({ downloadProgress }) => {
      if (downloadProgress?.totalCount !== 2) return;
      server.addFault({ type: 'offline', count: 1 });
      unsubscribe();
    });

    const results = [await colleague.sync.downloadNow(), await colleague.sync.downloadNow()];

    const feedRequests = server.requests.filter(({ route }) => route === FEED_ROUTE);
    expect(results).toEqual([false, true]);
    expect(feedRequests.map(({ query }) => query.get('cursor'))).toEqual([null, '1', '1']);
  });

  it('tells its listener only when it stored changes', async () => {
    const { colleague } = await setUpColleagues();
    const onChangesDownloaded = jest.fn();
    const sync = createSyncEngine(colleague, { onChangesDownloaded });

    await sync.downloadNow();
    await sync.downloadNow();

    expect(onChangesDownloaded).toHaveBeenCalledTimes(1);
  });

  it('starts again when the server refuses the stored cursor', async () => {
    const { colleague, record } = await setUpColleagues();
    await colleague.database.runTransaction([], (transaction) =>
      writeFeedCursor(transaction, 'unknown'),
    );

    await colleague.sync.downloadNow();

    expect(await readStoredRegistration(colleague, record)).not.toBeNull();
  });

  it('restores a copy that is discarded while a page is in flight', async () => {
    const { author, colleague, record, server } = await setUpColleagues();
    await colleague.sync.downloadNow();
    await saveQueuedRegistration(author);
    await author.sync.uploadNow();
    server.addFault({ type: 'slow', route: FEED_ROUTE });
    const request = server.waitForRequest(FEED_ROUTE);
    const download = colleague.sync.downloadNow();
    await request;

    await discardCorruptCopy(colleague, record.id);
    server.clearFaults();
    await download;
    await colleague.sync.downloadNow();

    expect(await readStoredRegistration(colleague, record)).not.toBeNull();
  });

  it('keeps an unsent remeasurement, local photo files and private flags', async () => {
    const { author, record } = await setUpColleagues({
      photoCount: 1,
      fieldValues: [buildFieldValue()],
    });
    await saveQueuedRemeasurement(author, record, { photoCount: 1 });
    await author.database.runTransaction([], (transaction) =>
      transaction.runStatement('UPDATE field_values SET is_private = 1'),
    );
    const expected = await readStoredRegistration(author, record);

    await author.sync.downloadNow();

    expect(await readStoredRegistration(author, record)).toEqual(expected);
  });

  it('confirms an upload whose reply was lost', async () => {
    environment.server.addFault({ type: 'lostReply', route: 'POST /registrations' });
    const { author, record } = await setUpColleagues();

    await author.sync.downloadNow();

    expect(await readStoredRegistration(author, record)).toMatchObject({
      status: 'uploaded',
      isAwaitingReply: false,
    });
  });
});

describe('a withdrawal', () => {
  it("removes the registration and its photo files from the author's phone", async () => {
    const { author, record } = await setUpColleagues({ photoCount: 1 });

    await withdrawRegistration(author, record.id);

    expect(await readStoredRegistration(author, record)).toBeNull();
    expect(author.device.photoStorage.files.size).toBe(0);
  });

  it("removes the registration from a colleague's phone", async () => {
    const { author, colleague, record } = await setUpColleagues();
    await colleague.sync.downloadNow();
    await withdrawRegistration(author, record.id);

    await colleague.sync.downloadNow();

    expect(await readStoredRegistration(colleague, record)).toBeNull();
  });

  it('fails and removes nothing while offline', async () => {
    const { author, record } = await setUpColleagues();
    author.device.network.setConnectionType('none');

    await expect(withdrawRegistration(author, record.id)).rejects.toMatchObject({
      code: 'no_connection',
    });
    expect(await readStoredRegistration(author, record)).not.toBeNull();
  });
});

describe('the project download', () => {
  it('runs once per session unless the user asks', async () => {
    const phone = await environment.openPhone();

    await phone.sync.syncRegistrations();
    await phone.sync.syncRegistrations();
    await phone.sync.syncProjects();

    expect(environment.server.countRequests('GET /projects')).toBe(2);
  });

  it('keeps the cache and reports the cause when it fails', async () => {
    const phone = await environment.openPhone();
    await phone.sync.syncProjects();
    environment.server.addFault({ type: 'serverError' });

    await phone.sync.syncProjects();

    expect(await readProjects(phone.database)).toMatchObject([{ name: 'Kijabe Escarpment' }]);
    expect(phone.sync.store.getState().projectsErrorCode).toBe('server_error');
  });
});

describe('the site photo download', () => {
  const siteId = FAKE_SITES.northRidge.id;
  const siteOptions = { projectId: FAKE_PROJECTS.kijabe.id, siteId, photoCount: 1 };

  it("stores only each tree's last photo", async () => {
    const { author, colleague, record } = await setUpColleagues(siteOptions);
    await saveQueuedRemeasurement(author, record, { photoCount: 1 });
    await saveQueuedRemeasurement(author, record);
    await author.sync.uploadNow();
    await colleague.sync.downloadNow();

    await downloadSitePhotos(colleague, siteId, jest.fn());

    const { measurements } = (await readStoredRegistration(colleague, record))!.plantLocations[0]!;
    expect(measurements.map(({ photos }) => Boolean(photos[0]?.fileName))).toEqual([
      false,
      true,
      false,
    ]);
    expect(await countSitePhotos(colleague.database, siteId)).toEqual({
      totalCount: 1,
      storedCount: 1,
    });
  });

  it('requests no photo that is on the phone', async () => {
    const { author, server } = await setUpColleagues(siteOptions);

    await downloadSitePhotos(author, siteId, jest.fn());

    expect(server.countRequests('GET /photos')).toBe(0);
  });
});
