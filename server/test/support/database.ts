import { randomBytes } from 'node:crypto';
import pg from 'pg';

import { readSettings } from '../../src/settings.ts';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Connects to the maintenance database, because the one in `databaseUrl` may not exist. */
async function runMaintenanceStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates an empty database in the cluster of `databaseUrl`. */
export async function createTemporaryDatabase(
  databaseUrl = readSettings(process.env).databaseUrl,
): Promise<TemporaryDatabase> {
  const name = `rootmark_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${name}`);
  return {
    url: replaceDatabaseName(databaseUrl, name),
    drop: () => runMaintenanceStatement(databaseUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** Ends every connection to the database, as a PostgreSQL restart does. */
export async function terminateConnections(databaseUrl: string): Promise<void> {
  const name = pg.escapeLiteral(new URL(databaseUrl).pathname.slice(1));
  await runMaintenanceStatement(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = ${name}`,
  );
}
