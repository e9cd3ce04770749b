import { signIn } from '@/services/signIn';
import { createSyncEngine, type SyncEngine } from '@/sync/engine';

import type { FakeDevice } from '../fakes/device';
import { FAKE_ACCOUNTS, type FakeServer, startFakeServer } from '../fakes/server';
import type { Credentials } from './realServer';
import { createTestContext, type TestContext } from './testContext';

export interface SyncPhone extends TestContext {
  /** Not started: it runs only when the test calls it. */
  sync: SyncEngine;
}

interface SyncEnvironment {
  server: FakeServer;
  /** A phone that is signed in as `account`, or signed out for null. */
  openPhone(account?: Credentials | null): Promise<SyncPhone>;
  /** Opens the storage of `device`, or of a new one. */
  launchApp(device?: FakeDevice): Promise<SyncPhone>;
  /** Kills the app and opens the same storage again. */
  restartPhone(phone: SyncPhone): Promise<SyncPhone>;
}

/** Gives each test of the calling file its own stand-in server. */
export function setUpSyncEnvironment(): SyncEnvironment {
  const phones: SyncPhone[] = [];

  async function launchApp(device?: FakeDevice): Promise<SyncPhone> {
    const context = await createTestContext({ device, apiBaseUrl: environment.server.baseUrl });
    const phone = { ...context, sync: createSyncEngine(context) };
    phones.push(phone);
    return phone;
  }

  const environment = {
    launchApp,
    async openPhone(account = FAKE_ACCOUNTS.planter) {
      const phone = await launchApp();
      if (account) await signIn(phone, account);
      return phone;
    },
    restartPhone({ device, sync }) {
      sync.stop();
      device.killApp();
      return launchApp(device);
    },
  } as SyncEnvironment;

  beforeEach(async () => {
    environment.server = await startFakeServer();
  });
  afterEach(async () => {
    phones.splice(0).forEach(({ sync }) => sync.stop());
    await environment.server.stop();
  });
  return environment;
}

/** Resolves once `isMet` holds, checking it now and after every commit. */
export function waitForDatabase(
  { database }: TestContext,
  isMet: () => Promise<boolean>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = database.watchChanges(checkCondition);
    function checkCondition(): void {
      isMet().then((result) => {
        if (!result) return;
        unsubscribe();
        resolve();
      }, reject);
    }
    checkCondition();
  });
}
