import { range } from 'lodash';

import { concealFieldValues } from '@/database/form/fieldValues';
import { queueRegistration, requeueFailedItems } from '@/database/sync/uploadQueue';
import { findEditBlocker } from '@/domain/editability';

import { buildAreaRegistration, buildFieldValue, buildPlantLocation } from '../../../test/builders';
import { FAKE_ACCOUNTS, FAKE_PROJECTS, type Fault } from '../../../test/fakes/server';
import { readStoredRegistration, saveQueuedRegistration } from '../../../test/support/queuedItems';
import { setUpSyncEnvironment } from '../../../test/support/syncPhones';

const MINUTE_MS = 60_000;
const ROUTE = 'POST /registrations';
const environment = setUpSyncEnvironment();

async function setUpQueuedTree(options?: Parameters<typeof saveQueuedRegistration>[1]) {
  const phone = await environment.openPhone();
  const record = await saveQueuedRegistration(phone, options);
  const readTree = async () => (await readStoredRegistration(phone, record))!;
  return { phone, record, readTree, server: environment.server };
}

describe('a successful upload', () => {
  it('stores the platform IDs of the registration and its tree', async () => {
    const { phone, readTree } = await setUpQueuedTree();

    await phone.sync.uploadNow();

    expect(await readTree()).toMatchObject({
      status: 'uploaded',
      platformId: 'RM-TEST01',
      authorId: FAKE_ACCOUNTS.planter.id,
      isAwaitingReply: false,
      plantLocations: [{ platformId: 'RM-TEST01-1' }],
    });
  });

  it('sends a private value with its flag', async () => {
    const fieldValues = [buildFieldValue({ isPrivate: true })];
    const { phone, record, server } = await setUpQueuedTree({ fieldValues });

    await phone.sync.uploadNow();

    expect(server.state.registrations.get(record.id)?.item.fieldValues).toMatchObject([
      { value: 'clay', isPrivate: true },
    ]);
  });

  it('takes 11 requests for a polygon with 10 photographed trees', async () => {
    const plantLocations = range(10).map(() => buildPlantLocation());
    const area = buildAreaRegistration({ status: 'pending', plantLocations });
    const { phone, server } = await setUpQueuedTree({ ...area, photoCount: 1 });
    server.requests.length = 0;

    await phone.sync.uploadNow();

    expect(server.requests).toHaveLength(11);
    expect(server.state.photos.size).toBe(10);
  });
});

describe('what stays on the phone', () => {
  it.each(['local', 'draft', 'corrupt'] as const)('sends no %s registration', async (status) => {
    const { phone, server } = await setUpQueuedTree({ status });

    await phone.sync.uploadNow();

    expect(server.countRequests(ROUTE)).toBe(0);
  });

  it('sends nothing of a keepLocal registration, even when asked to', async () => {
    const { phone, record, server } = await setUpQueuedTree({ keepLocal: true, photoCount: 1 });
    server.requests.length = 0;

    await phone.database.runTransaction([], (transaction) =>
      queueRegistration(transaction, record.id),
    );
    await phone.sync.uploadNow(record.id);

    expect(server.requests).toEqual([]);
  });

  it('marks a registration corrupt when its photo file is gone, and uploads the next', async () => {
    const { phone, readTree } = await setUpQueuedTree({ photoCount: 1 });
    phone.device.photoStorage.files.clear();
    const next = await saveQueuedRegistration(phone);

    await phone.sync.uploadNow();

    expect((await readTree()).status).toBe('corrupt');
    expect((await readStoredRegistration(phone, next))?.status).toBe('uploaded');
  });
});

describe('a lost reply', () => {
  it.each([ROUTE, 'POST /photos'])('to %s leaves one of each on the server', async (route) => {
    const { phone, readTree, server } = await setUpQueuedTree({ photoCount: 1 });
    server.addFault({ type: 'lostReply', route, count: 1 });
    await phone.sync.uploadNow();

    phone.device.clock.advanceTime(MINUTE_MS);
    await phone.sync.uploadNow();

    expect(server.countRequests(route)).toBe(2);
    expect([server.state.registrations.size, server.state.photos.size]).toEqual([1, 1]);
    expect((await readTree()).platformId).toBe('RM-TEST01');
  });

  it('locks the registration against editing', async () => {
    const { phone, readTree, server } = await setUpQueuedTree();
    server.addFault({ type: 'lostReply', route: ROUTE });

    await phone.sync.uploadNow();

    expect(findEditBlocker(await readTree())).toBe('awaitingReply');
  });

  it('is followed by the same payload although a stored value changed', async () => {
    const { phone, readTree, server } = await setUpQueuedTree({ fieldValues: [buildFieldValue()] });
    server.addFault({ type: 'lostReply', route: ROUTE, count: 1 });
    await phone.sync.uploadNow();
    await phone.database.runTransaction([], (transaction) =>
      transaction.runStatement('UPDATE field_values SET value = value || value'),
    );

    phone.device.clock.advanceTime(MINUTE_MS);
    await phone.sync.uploadNow();

    expect((await readTree()).status).toBe('uploaded');
  });
});

describe('a field that becomes private between two attempts', () => {
  async function uploadWithConcealment(faultType: Fault['type']) {
    const fieldValue = buildFieldValue();
    const { phone, record, readTree, server } = await setUpQueuedTree({
      fieldValues: [fieldValue],
    });
    server.addFault({ type: faultType, route: ROUTE, count: 1 });
    await phone.sync.uploadNow();
    await phone.database.runTransaction([], (transaction) =>
      concealFieldValues(transaction, { id: fieldValue.fieldId, key: fieldValue.key }),
    );
    phone.device.clock.advanceTime(MINUTE_MS);
    await phone.sync.uploadNow();
    return { stored: server.state.registrations.get(record.id), readTree };
  }

  it('is stored as private when the first request never arrived', async () => {
    const { stored } = await uploadWithConcealment('offline');

    expect(stored?.item.fieldValues).toMatchObject([{ isPrivate: true }]);
  });

  it('causes no conflict when the first request arrived', async () => {
    const { readTree } = await uploadWithConcealment('lostReply');

    expect((await readTree()).status).toBe('uploaded');
  });
});

describe('a failed upload', () => {
  it('uploads A and C and schedules B when B gets a 500', async () => {
    const { phone, record: first, server } = await setUpQueuedTree();
    const second = await saveQueuedRegistration(phone);
    const third = await saveQueuedRegistration(phone);
    server.addFault({ type: 'serverError', bodyText: second.id });

    await phone.sync.uploadNow();

    expect([...server.state.registrations.keys()]).toEqual([first.id, third.id]);
    expect(await readStoredRegistration(phone, second)).toMatchObject({
      status: 'error',
      nextAttemptAt: '2026-06-15T09:01:00.000Z',
    });
  });

  it('is retried after 1, 5 and 30 minutes and then no more', async () => {
    const { phone, server } = await setUpQueuedTree();
    server.addFault({ type: 'serverError', route: ROUTE });
    const attemptMinutes: number[] = [];

    for (const minute of range(120)) {
      await phone.sync.uploadNow();
      if (server.countRequests(ROUTE) > attemptMinutes.length) attemptMinutes.push(minute);
      phone.device.clock.advanceTime(MINUTE_MS);
    }

    expect(attemptMinutes).toEqual([0, 1, 6, 36]);
  });

  it('is retried at once by a manual retry', async () => {
    const { phone, readTree, server } = await setUpQueuedTree();
    server.addFault({ type: 'serverError', route: ROUTE, count: 1 });
    await phone.sync.uploadNow();

    await phone.database.runTransaction([], requeueFailedItems);
    await phone.sync.uploadNow();

    expect((await readTree()).status).toBe('uploaded');
  });

  it('counts a timeout as an attempt', async () => {
    const { phone, readTree, server } = await setUpQueuedTree();
    server.addFault({ type: 'slow', route: ROUTE });
    const upload = phone.sync.uploadNow();
    await server.waitForRequest(ROUTE);

    phone.device.clock.advanceTime(4 * MINUTE_MS);
    await upload;

    expect(await readTree()).toMatchObject({ status: 'error', errorCode: 'timeout' });
  });

  it('leaves a refused registration editable, with its message and no retry', async () => {
    const { phone, readTree } = await setUpQueuedTree({ projectId: FAKE_PROJECTS.gazi.id });

    await phone.sync.uploadNow();

    expect(await readTree()).toMatchObject({
      status: 'error',
      errorCode: 'project_not_found',
      errorMsg: expect.stringContaining('422'),
      nextAttemptAt: null,
      isAwaitingReply: false,
    });
  });

  it.each(['offline', 'captivePortal'] as const)('stays pending when %s', async (type) => {
    const { phone, readTree, server } = await setUpQueuedTree();
    server.addFault({ type });

    await phone.sync.uploadNow();

    expect(await readTree()).toMatchObject({ status: 'pending', platformId: null });
  });

  it('locks no further registration while the server is unreachable', async () => {
    const { phone, server } = await setUpQueuedTree();
    const next = await saveQueuedRegistration(phone);
    server.addFault({ type: 'offline' });

    await phone.sync.uploadNow();
    await phone.sync.uploadNow();

    expect(server.countRequests(ROUTE)).toBe(1);
    expect((await readStoredRegistration(phone, next))?.isAwaitingReply).toBe(false);
  });
});

describe('photos', () => {
  it('are not sent again once they have arrived', async () => {
    const { phone, server } = await setUpQueuedTree({ photoCount: 3 });
    server.addFault({ type: 'serverError', route: 'POST /photos', count: 1 });
    await phone.sync.uploadNow();

    phone.device.clock.advanceTime(MINUTE_MS);
    await phone.sync.uploadNow();

    expect(server.countRequests('POST /photos')).toBe(4);
    expect(server.state.registrations.size).toBe(1);
  });

  it('are sent again when the server has deleted them', async () => {
    const { phone, readTree, server } = await setUpQueuedTree({ photoCount: 2 });
    server.addFault({ type: 'serverError', route: ROUTE, count: 1 });
    await phone.sync.uploadNow();
    server.state.photos.clear();

    phone.device.clock.advanceTime(MINUTE_MS);
    await phone.sync.uploadNow();

    expect(server.state.photos.size).toBe(2);
    expect((await readTree()).status).toBe('uploaded');
  });

  it('stop being sent after a whole round of failures', async () => {
    const plantLocations = range(30).map(() => buildPlantLocation());
    const area = buildAreaRegistration({ status: 'pending', plantLocations });
    const { phone, server } = await setUpQueuedTree({ ...area, photoCount: 1 });
    server.addFault({ type: 'serverError' });

    await phone.sync.uploadNow();

    expect(server.countRequests('POST /photos')).toBeLessThan(8);
  });
});
