import type { Device } from '@/device/types';

import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';

async function applyMigrations(database: Database, migrations: readonly string[]): Promise<void> {
  const row = await database.selectFirstRow<{ user_version: number }>('PRAGMA user_version');
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > migrations.length) {
    throw new Error(
      `Database user_version ${appliedCount} is newer than the supported ${migrations.length}`,
    );
  }
  for (const [index, script] of migrations.entries()) {
    if (index < appliedCount) continue;
    await database.runTransaction([], (transaction) =>
      transaction.executeScript(`${script};PRAGMA user_version = ${index + 1}`),
    );
  }
}

export async function openDatabase(
  device: Pick<Device, 'openSqlite'>,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const connection = await device.openSqlite();
  // synchronous = FULL keeps a commit through a power loss, which NORMAL does not under WAL.
  // cache_size is in KiB: the default of 2 MB is less than one index of 50,000 registrations.
  await connection.executeScript(`
    PRAGMA busy_timeout = 5000;
    PRAGMA cache_size = -16384;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
  `);
  const database = createDatabase(connection);
  await applyMigrations(database, migrations);
  return database;
}
