import { cloneDeep, pick } from 'lodash';

import { readUploadQueue } from '@/database/sync/uploadQueue';
import { deleteRegistration } from '@/services/registrations';
import { signIn } from '@/services/signIn';
import { signOut } from '@/services/signOut';
import { withdrawRegistration } from '@/services/withdrawRegistration';

import { FAKE_ACCOUNTS } from '../../../test/fakes/server';
import {
  readStoredRegistration,
  saveQueuedRegistration,
  saveQueuedRemeasurement,
} from '../../../test/support/queuedItems';
import { setUpSyncEnvironment, type SyncPhone } from '../../../test/support/syncPhones';

const CHECK_ROUTE = 'POST /uploads/check';
const environment = setUpSyncEnvironment();

/** Returns the function that restores the backup. */
function backUpServer(): () => void {
  const { state } = environment.server;
  const backup = cloneDeep(pick(state, 'registrations', 'photos'));
  return () => Object.assign(state, backup, { databaseEpoch: 'restored' });
}

async function downloadAndUpload({ sync }: SyncPhone): Promise<void> {
  await sync.downloadNow();
  await sync.uploadNow();
}

function listServerMeasurements({ id }: { id: string }) {
  return environment.server.state.registrations.get(id)?.item.plantLocations[0]?.measurements;
}

/** The author uploads a photographed tree after the backup, and a colleague downloads it. */
async function setUpTreeAfterBackup() {
  const restoreBackup = backUpServer();
  const author = await environment.openPhone();
  const colleague = await environment.openPhone(FAKE_ACCOUNTS.colleague);
  const record = await saveQueuedRegistration(author, { photoCount: 1 });
  await downloadAndUpload(author);
  await colleague.sync.downloadNow();
  return { author, colleague, record, restoreBackup, server: environment.server };
}

describe('after the server is restored from a backup', () => {
  it('uploads a later registration again, with its remeasurement and their photos', async () => {
    const { author, record, restoreBackup, server } = await setUpTreeAfterBackup();
    await saveQueuedRemeasurement(author, record, { photoCount: 1 });
    await author.sync.uploadNow();
    const expectedMeasurements = listServerMeasurements(record);
    restoreBackup();

    await downloadAndUpload(author);

    expect(listServerMeasurements(record)).toEqual(expectedMeasurements);
    expect(server.state.photos.size).toBe(2);
  });

  it('uploads only the later remeasurement of a registration in the backup', async () => {
    const { colleague, record, server } = await setUpTreeAfterBackup();
    const restoreBackup = backUpServer();
    const id = await saveQueuedRemeasurement(colleague, record);
    await colleague.sync.uploadNow();
    restoreBackup();

    await downloadAndUpload(colleague);

    expect(listServerMeasurements(record)).toMatchObject([{}, { id }]);
    expect(server.countRequests('POST /registrations')).toBe(1);
  });

  it("queues none of a colleague's records", async () => {
    const { author, colleague, record, restoreBackup } = await setUpTreeAfterBackup();
    await saveQueuedRemeasurement(author, record);
    await author.sync.uploadNow();
    await colleague.sync.downloadNow();
    restoreBackup();

    await colleague.sync.downloadNow();

    expect(await readUploadQueue(colleague.database)).toEqual([]);
  });

  it('does not revive a registration that its author withdrew', async () => {
    const { author, colleague, record, restoreBackup, server } = await setUpTreeAfterBackup();
    await withdrawRegistration(author, record.id);
    restoreBackup();

    await downloadAndUpload(author);
    await downloadAndUpload(colleague);

    expect(server.state.registrations.size).toBe(0);
  });

  it("uploads a remeasurement once a colleague's registration has returned", async () => {
    const { author, colleague, record, restoreBackup } = await setUpTreeAfterBackup();
    const id = await saveQueuedRemeasurement(colleague, record);
    await colleague.sync.uploadNow();
    restoreBackup();
    await downloadAndUpload(colleague);

    await downloadAndUpload(author);
    await downloadAndUpload(colleague);

    expect(listServerMeasurements(record)).toMatchObject([{}, { id }]);
  });

  it("leaves a registration to the account's phone that has its photo", async () => {
    const { author, record, restoreBackup } = await setUpTreeAfterBackup();
    const secondPhone = await environment.openPhone();
    await secondPhone.sync.downloadNow();
    restoreBackup();
    await downloadAndUpload(secondPhone);

    await downloadAndUpload(author);
    await downloadAndUpload(secondPhone);

    expect(listServerMeasurements(record)?.[0]?.photoKeys).toHaveLength(1);
    expect((await readStoredRegistration(secondPhone, record))?.status).toBe('uploaded');
  });

  it('asks for a repair when the photo is no longer on the phone', async () => {
    const { author, record, restoreBackup } = await setUpTreeAfterBackup();
    author.device.photoStorage.files.clear();
    restoreBackup();

    await downloadAndUpload(author);

    expect((await readStoredRegistration(author, record))?.status).toBe('corrupt');
  });

  it("keeps a queued registration with a colleague's remeasurement through a sign-out", async () => {
    const { author, colleague, record, restoreBackup } = await setUpTreeAfterBackup();
    await saveQueuedRemeasurement(colleague, record);
    await colleague.sync.uploadNow();
    await author.sync.downloadNow();
    restoreBackup();
    await author.sync.downloadNow();

    await signOut(author, 'keep');
    await signIn(author, FAKE_ACCOUNTS.planter);
    await author.sync.uploadNow();

    expect(listServerMeasurements(record)?.[0]?.photoKeys).toHaveLength(1);
  });

  it('keeps the remeasurements when a copy without its photo is deleted', async () => {
    const { author, record, restoreBackup } = await setUpTreeAfterBackup();
    const secondPhone = await environment.openPhone();
    await secondPhone.sync.downloadNow();
    const id = await saveQueuedRemeasurement(secondPhone, record);
    restoreBackup();
    await downloadAndUpload(secondPhone);

    await deleteRegistration(secondPhone, record.id);
    await downloadAndUpload(author);
    await downloadAndUpload(secondPhone);

    expect(listServerMeasurements(record)).toMatchObject([{}, { id }]);
  });

  it("keeps another account's remeasurement when the author signs out with Delete", async () => {
    const { colleague: sharedPhone, record, restoreBackup } = await setUpTreeAfterBackup();
    const id = await saveQueuedRemeasurement(sharedPhone, record);
    await signIn(sharedPhone, FAKE_ACCOUNTS.planter);
    await sharedPhone.sync.downloadNow();
    restoreBackup();
    await sharedPhone.sync.downloadNow();

    await signOut(sharedPhone, 'delete');
    await signIn(sharedPhone, FAKE_ACCOUNTS.colleague);

    expect(await readUploadQueue(sharedPhone.database)).toMatchObject([{ id }]);
  });

  it('repeats a check that failed', async () => {
    const { author, restoreBackup, server } = await setUpTreeAfterBackup();
    restoreBackup();
    server.addFault({ type: 'serverError', route: CHECK_ROUTE, count: 1 });
    await downloadAndUpload(author);

    await downloadAndUpload(author);

    expect(server.state.registrations.size).toBe(1);
  });
});

it('checks the uploads once per database epoch', async () => {
  const { author, server } = await setUpTreeAfterBackup();
  server.state.databaseEpoch = 'restarted';

  await author.sync.downloadNow();
  await author.sync.downloadNow();

  expect(server.countRequests(CHECK_ROUTE)).toBe(1);
});
