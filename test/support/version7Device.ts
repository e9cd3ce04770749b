import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MIGRATIONS } from '@/database/migrations';
import { openDatabase } from '@/database/openDatabase';

import { createFakeDevice, type FakeDevice } from '../fakes/device';

export const VERSION_7_MIGRATIONS = MIGRATIONS.slice(0, 7);
export const VERSION_7_ROWS_SQL = readFileSync(
  path.join(__dirname, '../fixtures/version7Rows.sql'),
  'utf8',
);

/** A phone whose database holds rows of every kind, as the release with user_version 7 left it. */
export async function createVersion7Device(): Promise<FakeDevice> {
  const device = createFakeDevice();
  const database = await openDatabase(device, VERSION_7_MIGRATIONS);
  await database.runTransaction([], (transaction) => transaction.executeScript(VERSION_7_ROWS_SQL));
  return device;
}
