import { createDraftSession } from '@/services/drafts/draftSession';
import { openDraft } from '@/services/drafts/openDraft';
import { signIn } from '@/services/signIn';

import { buildSingleRegistration, seedRegistrations } from '../../test/builders';
import { buildSingleDraft, seedDraft } from '../../test/draftBuilders';
import { createFakeDevice } from '../../test/fakes/device';
import { FAKE_ACCOUNTS, FAKE_SITES } from '../../test/fakes/server';
import { readStoredRegistration, saveQueuedRegistration } from '../../test/support/queuedItems';
import { setUpSyncEnvironment } from '../../test/support/syncPhones';
import { isAwaitingSite } from './containingSites';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';
import { adoptQueuedRegistrations, queueRegistration } from './sync/uploadQueue';

const environment = setUpSyncEnvironment();
const { id: siteId, projectId } = FAKE_SITES.northRidge;

it.each([
  ['the confirmation', adoptQueuedRegistrations],
  ['Upload', queueRegistration],
])('gives a tree saved while signed out its containing site on %s', async (_, queueTree) => {
  const phone = await environment.openPhone(null);
  const { id } = await saveQueuedRegistration(phone);
  await signIn(phone, FAKE_ACCOUNTS.planter);
  await phone.sync.syncProjects();

  await phone.database.runTransaction([], (transaction) => queueTree(transaction, id));
  await phone.sync.uploadNow();

  expect(environment.server.state.registrations.get(id)?.item).toMatchObject({ projectId, siteId });
});

it('leaves a tree without a site when its member chose none', async () => {
  const phone = await environment.openPhone();
  await phone.sync.syncProjects();
  const { id } = await saveQueuedRegistration(phone, { status: 'local' });

  await phone.database.runTransaction([], (transaction) => queueRegistration(transaction, id));
  await phone.sync.uploadNow();

  expect(environment.server.state.registrations.get(id)?.item.siteId).toBeNull();
});

it('gives a tree its site when its member saved it before the first project download', async () => {
  const phone = await environment.openPhone();
  const draft = buildSingleDraft();
  await seedDraft(phone.database, draft);
  const session = createDraftSession(phone, await openDraft(phone, { registrationId: draft.id }));
  await session.saveRegistration('pending');

  await phone.sync.uploadNow();

  expect(environment.server.state.registrations.get(draft.id)?.item.siteId).toBe(siteId);
});

describe('a tree that is confirmed while the project download fails', () => {
  async function confirmTree() {
    const phone = await environment.openPhone(null);
    const { id } = await saveQueuedRegistration(phone);
    await signIn(phone, FAKE_ACCOUNTS.planter);
    environment.server.addFault({ type: 'serverError', route: 'GET /projects' });
    await phone.database.runTransaction([], adoptQueuedRegistrations);
    await phone.sync.uploadNow();
    return { phone, id };
  }

  it('is not uploaded', async () => {
    await confirmTree();

    expect(environment.server.state.registrations.size).toBe(0);
  });

  it('names the projects as the cause', async () => {
    const { phone, id } = await confirmTree();

    expect((await readStoredRegistration(phone, { id }))?.errorCode).toBe('projects_unavailable');
  });

  it('is uploaded with its site by the next attempt, also after a restart', async () => {
    const { phone, id } = await confirmTree();
    environment.server.clearFaults();
    const restartedPhone = await environment.restartPhone(phone);
    restartedPhone.device.clock.advanceTime(60_000);

    await restartedPhone.sync.uploadNow();

    expect(environment.server.state.registrations.get(id)?.item.siteId).toBe(siteId);
  });

  it('is uploaded without a site when the organization has no projects', async () => {
    const { phone, id } = await confirmTree();
    environment.server.clearFaults();
    Object.assign(environment.server.state, { projects: [], sites: [] });
    phone.device.clock.advanceTime(60_000);

    await phone.sync.uploadNow();

    expect(environment.server.state.registrations.get(id)?.item.siteId).toBeNull();
  });
});

it('awaits no site for a registration that was stored at schema version 7', async () => {
  const device = createFakeDevice();
  const record = buildSingleRegistration({ status: 'pending' });
  await seedRegistrations(await openDatabase(device, MIGRATIONS.slice(0, 7)), [record]);

  expect(await isAwaitingSite(await openDatabase(device), record.id)).toBe(false);
});
