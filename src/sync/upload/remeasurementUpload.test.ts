import { readUploadQueue } from '@/database/sync/uploadQueue';
import { dropUnsentPhotos } from '@/services/dropUnsentPhotos';
import { correctMeasurementDate } from '@/services/remeasurements';
import { withdrawRegistration } from '@/services/withdrawRegistration';

import { FAKE_ACCOUNTS } from '../../../test/fakes/server';
import { saveQueuedRegistration, saveQueuedRemeasurement } from '../../../test/support/queuedItems';
import { setUpSyncEnvironment } from '../../../test/support/syncPhones';

const ROUTE = 'POST /measurements';
const environment = setUpSyncEnvironment();

async function setUpUploadedTree() {
  const phone = await environment.openPhone();
  const record = await saveQueuedRegistration(phone);
  await phone.sync.uploadNow();
  return { phone, record, server: environment.server };
}

function listServerRemeasurements({ id }: { id: string }) {
  const { item } = environment.server.state.registrations.get(id)!;
  return item.plantLocations[0]!.measurements.slice(1);
}

it('sends several remeasurements in one request', async () => {
  const { phone, record, server } = await setUpUploadedTree();
  await saveQueuedRemeasurement(phone, record, { photoCount: 1 });
  await saveQueuedRemeasurement(phone, record);

  await phone.sync.uploadNow();

  expect(server.countRequests(ROUTE)).toBe(1);
  expect(listServerRemeasurements(record).map(({ photoKeys }) => photoKeys.length)).toEqual([1, 0]);
  expect(await readUploadQueue(phone.database)).toEqual([]);
});

it('sends a remeasurement after its queued registration', async () => {
  const phone = await environment.openPhone();
  const record = await saveQueuedRegistration(phone);
  await saveQueuedRemeasurement(phone, record);

  await phone.sync.uploadNow();

  const routes = environment.server.requests.map(({ route }) => route);
  expect(routes.slice(-2)).toEqual(['POST /registrations', ROUTE]);
});

it.each([false, true])(
  'sends none of a local registration with keepLocal %s',
  async (keepLocal) => {
    const phone = await environment.openPhone();
    const record = await saveQueuedRegistration(phone, { status: 'local', keepLocal });
    await saveQueuedRemeasurement(phone, record, { photoCount: 1 });
    environment.server.requests.length = 0;

    await phone.sync.uploadNow();

    expect(environment.server.requests).toEqual([]);
  },
);

it('stores one remeasurement when the reply is lost', async () => {
  const { phone, record, server } = await setUpUploadedTree();
  await saveQueuedRemeasurement(phone, record);
  server.addFault({ type: 'lostReply', route: ROUTE, count: 1 });
  await phone.sync.uploadNow();

  phone.device.clock.advanceTime(60_000);
  await phone.sync.uploadNow();

  expect(listServerRemeasurements(record)).toHaveLength(1);
  expect(await readUploadQueue(phone.database)).toEqual([]);
});

it('flags a remeasurement of a withdrawn registration and uploads the rest', async () => {
  const { phone: author, record: withdrawn } = await setUpUploadedTree();
  const colleague = await environment.openPhone(FAKE_ACCOUNTS.colleague);
  const other = await saveQueuedRegistration(colleague);
  await colleague.sync.syncRegistrations();
  const flaggedId = await saveQueuedRemeasurement(colleague, withdrawn);
  await saveQueuedRemeasurement(colleague, other);
  await withdrawRegistration(author, withdrawn.id);

  await colleague.sync.syncRegistrations();

  expect(await readUploadQueue(colleague.database)).toMatchObject([
    { id: flaggedId, status: 'error', errorCode: 'registration_withdrawn', nextAttemptAt: null },
  ]);
  expect(listServerRemeasurements(other)).toHaveLength(1);
});

it('uploads a flagged remeasurement once the operator restores its registration', async () => {
  const { phone, record, server } = await setUpUploadedTree();
  await saveQueuedRemeasurement(phone, record);
  await withdrawRegistration(phone, record.id);
  await phone.sync.uploadNow();
  server.state.registrations.get(record.id)!.isWithdrawn = false;

  await phone.sync.downloadNow();
  await phone.sync.uploadNow();

  expect(listServerRemeasurements(record)).toHaveLength(1);
});

it('uploads a remeasurement from the future once its date is corrected', async () => {
  const { phone, record } = await setUpUploadedTree();
  const id = await saveQueuedRemeasurement(phone, record, { visitDate: '2999-01-01' });
  await phone.sync.uploadNow();

  await correctMeasurementDate(phone, id, '2026-06-14');
  await phone.sync.uploadNow();

  expect(listServerRemeasurements(record)).toMatchObject([{ id, visitDate: '2026-06-14' }]);
});

it('uploads a remeasurement without its deleted photo only when the user agrees', async () => {
  const { phone, record } = await setUpUploadedTree();
  const id = await saveQueuedRemeasurement(phone, record, { photoCount: 2 });
  const { files } = phone.device.photoStorage;
  files.delete([...files.keys()][0]!);
  await phone.sync.uploadNow();
  expect(await readUploadQueue(phone.database)).toMatchObject([{ errorCode: 'photo_missing' }]);

  await dropUnsentPhotos(phone, id);
  await phone.sync.uploadNow();

  expect(listServerRemeasurements(record)[0]?.photoKeys).toHaveLength(1);
});

it('sends the photos again when the server has deleted them', async () => {
  const { phone, record, server } = await setUpUploadedTree();
  await saveQueuedRemeasurement(phone, record, { photoCount: 1 });
  server.addFault({ type: 'serverError', route: ROUTE, count: 1 });
  await phone.sync.uploadNow();
  server.state.photos.clear();

  phone.device.clock.advanceTime(60_000);
  await phone.sync.uploadNow();

  expect(listServerRemeasurements(record)).toHaveLength(1);
});
