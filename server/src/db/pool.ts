import pg from 'pg';
import type { Logger } from 'pino';

import { getErrorCode, OperatorError } from '../errors.ts';

export type Pool = pg.Pool;
/** A connection inside `runTransaction`. */
export type Transaction = pg.PoolClient;
/** A pool or a transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 15_000;

const types = new pg.TypeOverrides();
// pg's default parses a date into a local-time Date, which shifts it by the time zone.
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
// Every bigint and numeric in the schema is exact as a double.
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** The pool opens its connections on demand. */
export function createPool(databaseUrl: string, maxSize: number, logger: Logger): Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // JIT compilation costs more than it saves on this schema's queries.
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
    types,
  });
  // An `error` event without a listener ends the process. The pool emits it for idle clients,
  // and a checked-out client emits it itself.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn(`Database connection lost: ${error.message}`));
  });
  return pool;
}

export async function assertDatabaseReachable(pool: Pool): Promise<void> {
  try {
    await pingDatabase(pool);
  } catch (error) {
    const cause = (error instanceof Error && error.message) || getErrorCode(error);
    throw new OperatorError(
      `Cannot connect to the database in DATABASE_URL (${cause}). Check that PostgreSQL is ` +
        'running, that the database exists, and that the user and the percent-encoded password ' +
        'are correct.',
    );
  }
}

export async function pingDatabase(database: Queryable): Promise<void> {
  await database.query('SELECT 1');
}

/** Commits when `work` resolves and rolls back when it rejects. */
export async function runTransaction<Result>(
  pool: Pool,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}
