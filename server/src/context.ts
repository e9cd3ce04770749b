import { pino, type Logger } from 'pino';

import { assertDatabaseReachable, createPool, type Pool } from './db/pool.ts';
import type { Settings } from './settings.ts';

const REPORT_POOL_SIZE = 4;

/** The long-lived dependencies of routes, services and commands. */
export interface ServerContext {
  pool: Pool;
  /** Serves public pages, downloads and totals, so that visitors cannot exhaust `pool`. */
  reportPool: Pool;
  logger: Logger;
  photoDirectory: string;
  trustedProxyCount: number;
}

export async function createContext(settings: Settings): Promise<ServerContext> {
  const logger = pino({ level: settings.logLevel });
  const pool = createPool(settings.databaseUrl, settings.databasePoolSize, logger);
  await assertDatabaseReachable(pool);
  return {
    pool,
    reportPool: createPool(settings.databaseUrl, REPORT_POOL_SIZE, logger),
    logger,
    photoDirectory: settings.photoDirectory,
    trustedProxyCount: settings.trustedProxyCount,
  };
}

export async function closeContext({ pool, reportPool }: ServerContext): Promise<void> {
  await Promise.all([pool.end(), reportPool.end()]);
}
