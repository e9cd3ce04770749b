import type { AxiosAdapter, AxiosStatic } from 'axios';

import { createApiClient } from '@/api/client';
import type { Database } from '@/database/database';
import { openDatabase } from '@/database/openDatabase';
import { writeSettings } from '@/database/settings';
import type { RegistrationRecord } from '@/domain/registrationRecord';
import type { ServiceContext } from '@/services/context';

import { seedRegistrations } from '../builders';
import { createFakeDevice, type FakeDevice } from '../fakes/device';
import { createFakeNetwork } from '../fakes/network';
import { requireInNode } from '../fakes/nodeModules';

export interface TestContext extends ServiceContext {
  device: FakeDevice;
}

export interface TestContextOptions {
  /** Pass the device of an earlier context to open its storage again. */
  device?: FakeDevice;
  /** The fake or the real server. Without it, every request fails as unreachable. */
  apiBaseUrl?: string;
}

export interface PhoneOptions extends TestContextOptions {
  /** Fills the database and sets up the device before the app starts. */
  seed?: (context: TestContext) => unknown;
  hasSeenIntroduction?: boolean;
}

/** The API options of a test phone: real HTTP requests, which fail while it is offline. */
export function createApiOptions(
  device: FakeDevice,
  apiBaseUrl?: string,
): { apiBaseUrl: string; apiAdapter: AxiosAdapter } {
  // Under jest-expo, axios resolves to its React Native build, which has no working adapter.
  const httpAdapter = (requireInNode('axios') as AxiosStatic).getAdapter('http');
  const network = apiBaseUrl ? device.network : createFakeNetwork('none');
  return {
    apiBaseUrl: apiBaseUrl ?? 'https://rootmark.invalid',
    apiAdapter: network.wrapAdapter(httpAdapter),
  };
}

/** A fake device with a migrated database and an API client. It needs neither Jest nor React. */
export async function createTestContext(options: TestContextOptions = {}): Promise<TestContext> {
  const { device = createFakeDevice() } = options;
  const { apiBaseUrl, apiAdapter } = createApiOptions(device, options.apiBaseUrl);
  return {
    device,
    database: await openDatabase(device),
    api: createApiClient({ baseUrl: apiBaseUrl, device, adapter: apiAdapter }),
  };
}

export async function createSeededContext(records: RegistrationRecord[]): Promise<TestContext> {
  const context = await createTestContext();
  await seedRegistrations(context.database, records);
  return context;
}

export async function createSeededDatabase(records: RegistrationRecord[]): Promise<Database> {
  return (await createSeededContext(records)).database;
}

/** Returns a device in the state in which the app will find it. */
export async function createSeededDevice(options: PhoneOptions): Promise<FakeDevice> {
  const { hasSeenIntroduction = true, seed } = options;
  const context = await createTestContext(options);
  await context.database.runTransaction(['settings'], (transaction) =>
    writeSettings(transaction, { hasSeenIntroduction }),
  );
  await seed?.(context);
  return context.device;
}
