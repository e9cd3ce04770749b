import { signIn } from '@/services/signIn';

import { FAKE_ACCOUNTS, FAKE_SITES } from '../../test/fakes/server';
import { saveQueuedRegistration } from '../../test/support/queuedItems';
import { setUpSyncEnvironment } from '../../test/support/syncPhones';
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
