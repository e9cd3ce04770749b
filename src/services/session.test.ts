import { readAccount } from '@/database/account';
import { countUnsentItems } from '@/database/accountPurge';
import { readProjects } from '@/database/projects';
import { adoptQueuedRegistrations, readUploadQueue } from '@/database/sync/uploadQueue';

import { FAKE_ACCOUNTS } from '../../test/fakes/server';
import {
  readStoredRegistration,
  saveQueuedRegistration,
  saveQueuedRemeasurement,
  startRemeasurementDraft,
} from '../../test/support/queuedItems';
import { setUpSyncEnvironment, type SyncPhone } from '../../test/support/syncPhones';
import { signIn } from './signIn';
import { signOut } from './signOut';

const { planter, colleague, outsider } = FAKE_ACCOUNTS;
const environment = setUpSyncEnvironment();

async function countRows({ database }: SyncPhone): Promise<number> {
  const tableNames = ['registrations', 'plant_locations', 'measurements', 'photos', 'sites'];
  const sql = tableNames.map((name) => `SELECT id FROM ${name}`).join(' UNION ALL ');
  return (await database.selectRows(sql)).length;
}

async function setUpUploadedTree() {
  const phone = await environment.openPhone();
  const record = await saveQueuedRegistration(phone, { photoCount: 1 });
  await phone.sync.syncRegistrations();
  return { phone, record, server: environment.server };
}

describe('signOut', () => {
  it('purges projects, uploaded registrations, photo files and the token', async () => {
    const { phone } = await setUpUploadedTree();

    await signOut(phone, 'keep');

    expect(await countRows(phone)).toBe(0);
    expect(phone.device.photoStorage.files.size).toBe(0);
    expect(phone.device.tokenStorage.token).toBeNull();
  });

  it('revokes the token on the server', async () => {
    const { phone, server } = await setUpUploadedTree();
    const logout = server.waitForRequest('POST /auth/logout');

    await signOut(phone, 'keep');
    await logout;

    expect(server.state.accountsByToken.size).toBe(0);
  });

  it('counts unsent registrations, drafts and remeasurements', async () => {
    const { phone, record } = await setUpUploadedTree();
    await saveQueuedRegistration(phone);
    await saveQueuedRegistration(phone, { status: 'local', keepLocal: true });
    await saveQueuedRegistration(phone, { status: 'draft' });
    await saveQueuedRemeasurement(phone, record);
    await startRemeasurementDraft(phone, record);

    expect(await countUnsentItems(phone.database)).toEqual({
      registrationCount: 2,
      draftCount: 1,
      remeasurementCount: 1,
      remeasurementDraftCount: 1,
    });
  });

  it('deletes every unsent item and its photo files with Delete', async () => {
    const { phone, record } = await setUpUploadedTree();
    await saveQueuedRegistration(phone, { photoCount: 1 });
    await saveQueuedRemeasurement(phone, record, { photoCount: 1 });

    await signOut(phone, 'delete');

    expect(await countRows(phone)).toBe(0);
    expect(phone.device.photoStorage.files.size).toBe(0);
  });

  it("does not delete another account's kept registration with Delete", async () => {
    const phone = await environment.openPhone();
    const record = await saveQueuedRegistration(phone);
    await signIn(phone, colleague);

    await signOut(phone, 'delete');

    await signIn(phone, planter);
    expect(await readStoredRegistration(phone, record)).not.toBeNull();
  });

  it('keeps an unsent remeasurement and its photo offline, and uploads it later', async () => {
    const { phone, record, server } = await setUpUploadedTree();
    const id = await saveQueuedRemeasurement(phone, record, { photoCount: 1 });
    phone.device.network.setConnectionType('none');

    await signOut(phone, 'keep');

    phone.device.network.setConnectionType('wifi');
    await signIn(phone, planter);
    await phone.sync.syncRegistrations();
    const [tree] = server.state.registrations.get(record.id)!.item.plantLocations;
    expect(tree?.measurements[1]).toMatchObject({ id, photoKeys: [expect.any(String)] });
  });

  it.each(['POST /registrations', 'GET /registrations', 'GET /projects'])(
    'discards a reply to %s that arrives afterwards',
    async (route) => {
      const { server } = environment;
      await setUpUploadedTree();
      const phone = await environment.openPhone();
      await saveQueuedRegistration(phone);
      server.addFault({ type: 'slow', route });
      const refresh = phone.sync.syncRegistrations();
      await server.waitForRequest(route);

      await signOut(phone, 'delete');
      server.clearFaults();
      await refresh;

      expect(await countRows(phone)).toBe(0);
    },
  );
});

describe("another account's kept registration", () => {
  async function setUpKeptTree(nextAccount: typeof planter) {
    const phone = await environment.openPhone();
    const record = await saveQueuedRegistration(phone, { photoCount: 1 });
    await signOut(phone, 'keep');
    await signIn(phone, nextAccount);
    await phone.sync.syncRegistrations();
    return { phone, record, server: environment.server };
  }

  it.each([colleague, outsider])('is neither shown to nor sent as $email', async (account) => {
    const { phone, record, server } = await setUpKeptTree(account);

    expect(await readStoredRegistration(phone, record)).toBeNull();
    expect([server.state.registrations.size, server.state.photos.size]).toEqual([0, 0]);
  });

  it('uploads when its owner returns', async () => {
    const { phone, record, server } = await setUpKeptTree(colleague);

    await signIn(phone, planter);
    await phone.sync.syncRegistrations();

    expect(server.state.registrations.get(record.id)?.item.authorId).toBe(planter.id);
  });
});

describe('a 401', () => {
  async function setUpExpiredSession() {
    const { phone, record: uploaded, server } = await setUpUploadedTree();
    server.state.accountsByToken.clear();
    const queued = await saveQueuedRegistration(phone);
    await phone.sync.uploadNow();
    return { phone, uploaded, queued, server };
  }

  it('clears the token and purges nothing', async () => {
    const { phone, uploaded, queued } = await setUpExpiredSession();

    expect(phone.device.tokenStorage.token).toBeNull();
    expect(await readAccount(phone.database)).toMatchObject({
      userId: planter.id,
      hasToken: false,
    });
    expect((await readStoredRegistration(phone, uploaded))?.status).toBe('uploaded');
    expect((await readStoredRegistration(phone, queued))?.status).toBe('pending');
  });

  it('lets the queue resume after the same user signs in', async () => {
    const { phone } = await setUpExpiredSession();

    await signIn(phone, planter);
    await phone.sync.syncRegistrations();

    expect(await readUploadQueue(phone.database)).toEqual([]);
  });

  it("shows and sends none of the account's data after another user signs in", async () => {
    const { phone, server } = await setUpExpiredSession();
    await saveQueuedRegistration(phone);

    await signIn(phone, outsider);
    await phone.sync.syncRegistrations();

    expect(await phone.database.selectRows('SELECT id FROM visible_registrations')).toEqual([]);
    expect(await readProjects(phone.database)).toMatchObject([{ name: 'Gazi Bay' }]);
    expect(server.state.registrations.size).toBe(1);
  });
});

it('asks for a sign-in and purges nothing when the token is unreadable', async () => {
  const { phone, record } = await setUpUploadedTree();
  phone.device.tokenStorage.token = null;

  await phone.sync.syncRegistrations();

  expect((await readAccount(phone.database))?.hasToken).toBe(false);
  expect(await readStoredRegistration(phone, record)).not.toBeNull();
});

it('uploads work made while signed out only after the confirmation', async () => {
  const { server } = environment;
  const phone = await environment.openPhone(null);
  const record = await saveQueuedRegistration(phone);
  await saveQueuedRemeasurement(phone, record);
  await signIn(phone, colleague);
  await phone.sync.uploadNow();
  expect(server.state.registrations.size).toBe(0);

  await phone.database.runTransaction([], adoptQueuedRegistrations);
  await phone.sync.uploadNow();

  expect(server.state.registrations.get(record.id)?.item).toMatchObject({
    authorId: colleague.id,
    plantLocations: [{ measurements: [{}, {}] }],
  });
});
