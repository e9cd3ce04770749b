import { countUnsentItems } from '@/database/accountPurge';
import { readUploadQueue } from '@/database/sync/uploadQueue';
import { createDraftSession, type DraftSession } from '@/services/drafts/draftSession';
import { openDraft } from '@/services/drafts/openDraft';
import { setKeepLocal } from '@/services/registrations';
import { deleteUnsentMeasurement, MeasurementLockedError } from '@/services/remeasurements';

import { buildAreaRegistration, buildPlantLocation } from '../../../test/builders';
import {
  readStoredRegistration,
  saveQueuedRegistration,
  saveQueuedRemeasurement,
  startRemeasurementDraft,
} from '../../../test/support/queuedItems';
import { setUpSyncEnvironment, type SyncPhone } from '../../../test/support/syncPhones';

const environment = setUpSyncEnvironment();

async function openEdit(phone: SyncPhone, registrationId: string): Promise<DraftSession> {
  return createDraftSession(phone, await openDraft(phone, { registrationId }));
}

/** Starts an upload and holds its request to `route`. The returned function lets it finish. */
async function holdUpload(phone: SyncPhone, route: string): Promise<() => Promise<void>> {
  const { server } = environment;
  server.addFault({ type: 'slow', route });
  const request = server.waitForRequest(route);
  const upload = phone.sync.uploadNow();
  await request;
  return () => {
    server.clearFaults();
    return upload;
  };
}

it('refuses "Keep only on this device" once the photos are being sent', async () => {
  const phone = await environment.openPhone();
  const record = await saveQueuedRegistration(phone, { photoCount: 1 });
  const finishUpload = await holdUpload(phone, 'POST /photos');

  await expect(setKeepLocal(phone, record.id, true)).rejects.toThrow('awaitingReply');

  await finishUpload();
});

it('refuses to delete a remeasurement whose request is in flight', async () => {
  const phone = await environment.openPhone();
  const id = await saveQueuedRemeasurement(phone, await saveQueuedRegistration(phone));
  const finishUpload = await holdUpload(phone, 'POST /measurements');

  await expect(deleteUnsentMeasurement(phone, id)).rejects.toThrow(MeasurementLockedError);

  await finishUpload();
});

it('uploads a remeasurement that is saved while its registration is in flight', async () => {
  const phone = await environment.openPhone();
  const record = await saveQueuedRegistration(phone);
  const finishUpload = await holdUpload(phone, 'POST /registrations');

  await saveQueuedRemeasurement(phone, record);
  await finishUpload();

  const [tree] = environment.server.state.registrations.get(record.id)!.item.plantLocations;
  expect(tree?.measurements).toHaveLength(2);
});

it('skips a registration whose edit opens while an earlier one is in flight', async () => {
  const phone = await environment.openPhone();
  await saveQueuedRegistration(phone, { createdAt: '2026-04-01T09:00:00.000Z' });
  const record = await saveQueuedRegistration(phone);
  const finishUpload = await holdUpload(phone, 'POST /registrations');

  await openEdit(phone, record.id);
  await finishUpload();

  expect(environment.server.state.registrations.has(record.id)).toBe(false);
});

it('leaves nothing of a remeasured sample tree that an edit removes', async () => {
  const phone = await environment.openPhone();
  const plantLocations = [buildPlantLocation(), buildPlantLocation()];
  const area = buildAreaRegistration({ status: 'local', plantLocations });
  const record = await saveQueuedRegistration(phone, area);
  await saveQueuedRemeasurement(phone, record, { photoCount: 1 });
  await startRemeasurementDraft(phone, record);
  const session = await openEdit(phone, record.id);

  session.updateDraft({ sampleTrees: session.store.getState().draft.sampleTrees.slice(1) });
  await session.saveRegistration('pending');
  await phone.sync.uploadNow();

  expect(Object.values(await countUnsentItems(phone.database))).toEqual([0, 0, 0, 0]);
  expect(phone.device.photoStorage.files.size).toBe(0);
});

it('keeps a remeasurement and its photo through an edit of its registration', async () => {
  const phone = await environment.openPhone();
  const record = await saveQueuedRegistration(phone, { status: 'local' });
  await saveQueuedRemeasurement(phone, record, { photoCount: 1 });

  await (await openEdit(phone, record.id)).saveRegistration('pending');
  await phone.sync.uploadNow();

  const [tree] = environment.server.state.registrations.get(record.id)!.item.plantLocations;
  expect(tree?.measurements[1]?.photoKeys).toHaveLength(1);
});

it('uploads once when the disk fills between the request and its reply', async () => {
  const phone = await environment.openPhone();
  const record = await saveQueuedRegistration(phone);
  const finishUpload = await holdUpload(phone, 'POST /registrations');

  phone.device.disk.isFull = true;
  await finishUpload();
  phone.device.disk.isFull = false;
  await phone.sync.uploadNow();

  expect((await readStoredRegistration(phone, record))?.platformId).toBe('RM-TEST01');
  expect(await readUploadQueue(phone.database)).toEqual([]);
});
