import { writeSettings } from '@/database/settings';
import type { RegistrationStatus } from '@/domain/registration';

import { readStoredRegistration, saveQueuedRegistration } from '../../test/support/queuedItems';
import {
  setUpSyncEnvironment,
  type SyncPhone,
  waitForDatabase,
} from '../../test/support/syncPhones';

const ROUTE = 'POST /registrations';
const environment = setUpSyncEnvironment();

async function waitUntilStatus(
  phone: SyncPhone,
  record: { id: string },
  expectedStatus: RegistrationStatus,
): Promise<void> {
  const readStatus = async () => (await readStoredRegistration(phone, record))?.status;
  await waitForDatabase(phone, async () => (await readStatus()) === expectedStatus);
}

function setWifiOnly({ database }: SyncPhone, wifiOnly: boolean): Promise<void> {
  return database.runTransaction(['settings'], (transaction) =>
    writeSettings(transaction, { wifiOnly }),
  );
}

/** A started engine with one registration that waits for its first retry. */
async function setUpScheduledRetry() {
  const phone = await environment.openPhone();
  const record = await saveQueuedRegistration(phone);
  environment.server.addFault({ type: 'serverError', route: ROUTE, count: 1 });
  phone.sync.start();
  await phone.sync.syncRegistrations();
  await phone.sync.syncRegistrations();
  return { phone, record };
}

async function setUpWaitForWifi() {
  const phone = await environment.openPhone();
  phone.device.network.setConnectionType('cellular');
  await setWifiOnly(phone, true);
  const record = await saveQueuedRegistration(phone);
  phone.sync.start();
  await phone.sync.syncRegistrations();
  return { phone, record };
}

it('uploads a registration as soon as it is saved', async () => {
  const phone = await environment.openPhone();
  phone.sync.start();
  await phone.sync.syncRegistrations();

  const record = await saveQueuedRegistration(phone);

  await waitUntilStatus(phone, record, 'uploaded');
});

it('uploads when the connection returns', async () => {
  const phone = await environment.openPhone();
  phone.device.network.setConnectionType('none');
  const record = await saveQueuedRegistration(phone);
  phone.sync.start();
  await phone.sync.syncRegistrations();

  phone.device.network.setConnectionType('cellular');

  await waitUntilStatus(phone, record, 'uploaded');
});

it('uploads a minute after a captive portal stops answering', async () => {
  const phone = await environment.openPhone();
  const record = await saveQueuedRegistration(phone);
  environment.server.addFault({ type: 'captivePortal' });
  phone.sync.start();
  await phone.sync.syncRegistrations();
  await phone.sync.syncRegistrations();
  environment.server.clearFaults();

  phone.device.clock.advanceTime(60_000);

  await waitUntilStatus(phone, record, 'uploaded');
});

it('requeues and uploads once after the app is killed while uploading', async () => {
  const { server } = environment;
  const phone = await environment.openPhone();
  const record = await saveQueuedRegistration(phone);
  server.addFault({ type: 'slow', route: ROUTE, count: 1 });
  void phone.sync.uploadNow();
  await server.waitForRequest(ROUTE);

  const restartedPhone = await environment.restartPhone(phone);
  await restartedPhone.sync.uploadNow();

  expect((await readStoredRegistration(restartedPhone, record))?.platformId).toBe('RM-TEST01');
  expect(server.state.registrations.size).toBe(1);
});

it('keeps the queue and reports it when the disk is full', async () => {
  const phone = await environment.openPhone();
  const record = await saveQueuedRegistration(phone);
  phone.device.disk.isFull = true;

  await phone.sync.uploadNow();

  expect(phone.sync.store.getState().hasStorageError).toBe(true);
  expect((await readStoredRegistration(phone, record))?.status).toBe('pending');
});

describe('a stored retry time', () => {
  it('is reached by a timer', async () => {
    const { phone, record } = await setUpScheduledRetry();

    phone.device.clock.advanceTime(60_000);

    await waitUntilStatus(phone, record, 'uploaded');
  });

  it.each([
    ['forward', '2026-06-15T10:00:00Z'],
    ['back', '2010-01-01T00:00:00Z'],
  ])('is due on foreground after the clock moved %s', async (_direction, time) => {
    const { phone, record } = await setUpScheduledRetry();
    phone.device.clock.setTime(Date.parse(time));

    phone.device.system.enterForeground();

    await waitUntilStatus(phone, record, 'uploaded');
  });

  it('still applies after a restart', async () => {
    const { phone } = await setUpScheduledRetry();

    await (await environment.restartPhone(phone)).sync.syncRegistrations();

    expect(environment.server.countRequests(ROUTE)).toBe(1);
  });
});

describe('with Wi-Fi only, on mobile data', () => {
  it('uploads nothing by itself', async () => {
    await setUpWaitForWifi();

    expect(environment.server.countRequests(ROUTE)).toBe(0);
  });

  it('uploads at once when the setting is turned off', async () => {
    const { phone, record } = await setUpWaitForWifi();

    await setWifiOnly(phone, false);

    await waitUntilStatus(phone, record, 'uploaded');
  });

  it('uploads only the registration that the user asks for', async () => {
    const { phone } = await setUpWaitForWifi();
    const requested = await saveQueuedRegistration(phone);

    await phone.sync.uploadNow(requested.id);

    expect([...environment.server.state.registrations.keys()]).toEqual([requested.id]);
  });
});
