import { writeSettings } from '@/database/settings';
import { signIn } from '@/services/signIn';
import { signOut } from '@/services/signOut';
import { createSyncEngine } from '@/sync/engine';

import { FAKE_ACCOUNTS, FAKE_PROJECTS, FAKE_SITES } from '../fakes/server';
import { saveQueuedRegistration } from './queuedItems';
import type { TestContext } from './testContext';

/** Signs in and uploads one tree at the site North ridge. */
export async function seedUploadedTree(
  context: TestContext,
  photoCount = 0,
): ReturnType<typeof saveQueuedRegistration> {
  await signIn(context, FAKE_ACCOUNTS.planter);
  const site = { projectId: FAKE_PROJECTS.kijabe.id, siteId: FAKE_SITES.northRidge.id };
  const record = await saveQueuedRegistration(context, { ...site, photoCount });
  await createSyncEngine(context).uploadNow();
  return record;
}

/** Leaves a colleague signed in, with a photographed tree still to download. */
export async function seedTreeOfColleague(context: TestContext): Promise<string> {
  const { id } = await seedUploadedTree(context, 1);
  await signOut(context, 'keep');
  await signIn(context, FAKE_ACCOUNTS.colleague);
  return id;
}

export async function seedWaitForWifi(context: TestContext): Promise<void> {
  await signIn(context, FAKE_ACCOUNTS.planter);
  context.device.network.setConnectionType('cellular');
  await context.database.runTransaction([], (transaction) =>
    writeSettings(transaction, { wifiOnly: true }),
  );
  await saveQueuedRegistration(context);
}
