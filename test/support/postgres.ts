import { randomUUID } from 'node:crypto';

import { Client, type DatabaseError, escapeIdentifier } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

function createSetupError(cause: string): Error {
  return new Error(
    `${cause}. Start PostgreSQL 15 or later, and name a role that may create databases:\n` +
      '  export DATABASE_URL=postgres://user:password@localhost:5432/rootmark',
  );
}

export function getDatabaseUrl(): string {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL) throw createSetupError('DATABASE_URL is not set');
  if (!/^postgres(ql)?:\/\//.test(DATABASE_URL) || !URL.canParse(DATABASE_URL)) {
    throw createSetupError('DATABASE_URL is not a PostgreSQL URL');
  }
  return DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

async function runSql(connectionString: string, sql: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

function runMaintenanceSql(databaseUrl: string, sql: string): Promise<void> {
  return runSql(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runSql(databaseUrl, 'SELECT 1')
    .catch((error: DatabaseError) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
      return runMaintenanceSql(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
    })
    .catch((error: DatabaseError) => {
      // A refused connection to a host with several addresses has a code and no message.
      throw createSetupError(`DATABASE_URL cannot be used (${error.message || error.code})`);
    });
}

/** Creates an empty database on the PostgreSQL server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `rootmark_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => runMaintenanceSql(url, `DROP DATABASE ${name} WITH (FORCE)`) };
}
