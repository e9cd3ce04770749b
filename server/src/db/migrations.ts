import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runner } from 'node-pg-migrate';

import { getErrorCode, OperatorError } from '../errors.ts';
import { SERVER_DIRECTORY } from '../paths.ts';
import type { Pool } from './pool.ts';

const MIGRATION_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');
const UNDEFINED_TABLE_SQL_STATE = '42P01';

export async function hasPendingMigrations(pool: Pool): Promise<boolean> {
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  try {
    const { rows } = await pool.query<{ name: string }>('SELECT name FROM migrations');
    const appliedFileNames = new Set(rows.map(({ name }) => `${name}.sql`));
    return fileNames.some((name) => name.endsWith('.sql') && !appliedFileNames.has(name));
  } catch (error) {
    if (getErrorCode(error) === UNDEFINED_TABLE_SQL_STATE) return true;
    throw error;
  }
}

async function assertCanCreateTables(pool: Pool): Promise<void> {
  const { rowCount } = await pool.query(
    `SELECT WHERE has_schema_privilege(current_schema, 'CREATE')`,
  );
  if (rowCount === 1) return;
  throw new OperatorError(
    "The user in DATABASE_URL cannot create tables. Make it the database's owner: " +
      'ALTER DATABASE name OWNER TO user',
  );
}

/** Applies up to `maxCount` pending migrations in one transaction and returns their names. */
export async function applyMigrations(pool: Pool, maxCount = Infinity): Promise<string[]> {
  await assertCanCreateTables(pool);
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      count: maxCount,
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
  }
}
