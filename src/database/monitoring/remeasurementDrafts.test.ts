import { deleteRegistration } from '@/services/registrations';
import { signIn } from '@/services/signIn';
import { signOut } from '@/services/signOut';
import { withdrawRegistration } from '@/services/withdrawRegistration';

import { FAKE_ACCOUNTS } from '../../../test/fakes/server';
import { saveQueuedRegistration, startRemeasurementDraft } from '../../../test/support/queuedItems';
import { setUpSyncEnvironment, type SyncPhone } from '../../../test/support/syncPhones';
import { readPhotos } from '../photos';
import { readRemeasurementDrafts } from './remeasurementDrafts';

const { planter, colleague } = FAKE_ACCOUNTS;
const environment = setUpSyncEnvironment();

async function setUpDraft(status: 'pending' | 'local' = 'pending') {
  const phone = await environment.openPhone();
  const record = await saveQueuedRegistration(phone, { status });
  await phone.sync.syncRegistrations();
  const draft = await startRemeasurementDraft(phone, record);
  const readDrafts = async () =>
    Object.values(await readRemeasurementDrafts(phone.database, record.id));
  return { phone, record, draft, readDrafts };
}

async function switchAccount(phone: SyncPhone, account: typeof planter): Promise<void> {
  await signOut(phone, 'keep');
  await signIn(phone, account);
  await phone.sync.syncRegistrations();
}

it('returns with its photo after a sign-out with Keep', async () => {
  const { phone, draft, readDrafts } = await setUpDraft();

  await switchAccount(phone, planter);

  expect(await readDrafts()).toEqual([draft]);
  expect(await readPhotos(phone.database, draft.id)).toHaveLength(1);
  expect(phone.device.photoStorage.files.size).toBe(1);
});

it('is hidden from a colleague who signs in on the same phone', async () => {
  const { phone, readDrafts } = await setUpDraft();

  await switchAccount(phone, colleague);

  expect(await readDrafts()).toEqual([]);
});

it("survives a colleague's draft of the same tree and their sign-out with Delete", async () => {
  const { phone, record, draft, readDrafts } = await setUpDraft();
  await switchAccount(phone, colleague);
  await startRemeasurementDraft(phone, record);

  await signOut(phone, 'delete');

  await signIn(phone, planter);
  expect(await readDrafts()).toEqual([draft]);
  expect(phone.device.photoStorage.files.size).toBe(1);
});

it('is deleted with its photo by a sign-out with Delete', async () => {
  const { phone, readDrafts } = await setUpDraft();

  await signOut(phone, 'delete');

  await signIn(phone, planter);
  expect(await readDrafts()).toEqual([]);
  expect(phone.device.photoStorage.files.size).toBe(0);
});

it('keeps its photo when the registration is withdrawn', async () => {
  const { phone, record, draft, readDrafts } = await setUpDraft();

  await withdrawRegistration(phone, record.id);

  expect(await readDrafts()).toEqual([draft]);
  expect(phone.device.photoStorage.files.size).toBe(1);
});

it('is deleted with its local registration', async () => {
  const { phone, record, readDrafts } = await setUpDraft('local');

  await deleteRegistration(phone, record.id);

  expect(await readDrafts()).toEqual([]);
  expect(phone.device.photoStorage.files.size).toBe(0);
});
