import { randomUUID } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

export function getDatabaseUrl(): string {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL) throw new Error('DATABASE_URL is not set');
  if (!URL.canParse(DATABASE_URL)) throw new Error('DATABASE_URL is not a URL');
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
  try {
    await runSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    if ((error as { code?: string }).code !== UNKNOWN_DATABASE_CODE) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceSql(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

/** Creates an empty database on the PostgreSQL server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `rootmark_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => runMaintenanceSql(url, `DROP DATABASE ${name} WITH (FORCE)`) };
}
