import path from 'node:path';
import { runner } from 'node-pg-migrate';

import { SERVER_DIRECTORY } from '../paths.ts';
import type { Pool } from './pool.ts';

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(pool: Pool): Promise<string[]> {
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: path.join(SERVER_DIRECTORY, 'migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
  }
}
