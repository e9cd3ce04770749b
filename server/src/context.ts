import { pino, type Logger } from 'pino';

import { connectPool, type Pool } from './db/pool.ts';
import type { Settings } from './settings.ts';

/** The long-lived dependencies of routes, services and commands. */
export interface ServerContext {
  pool: Pool;
  logger: Logger;
  photoDirectory: string;
  trustedProxyCount: number;
}

export async function createContext(settings: Settings): Promise<ServerContext> {
  const logger = pino({ level: settings.logLevel });
  return {
    pool: await connectPool(settings, logger),
    logger,
    photoDirectory: settings.photoDirectory,
    trustedProxyCount: settings.trustedProxyCount,
  };
}
