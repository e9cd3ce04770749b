import path from 'node:path';
import { z } from 'zod';

import { OperatorError } from './errors.ts';
import { resolveOperatorPath, SERVER_DIRECTORY } from './paths.ts';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is not set. Set it to postgres://user:password@host:5432/database')
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PHOTO_DIRECTORY: z.string().default(path.join(SERVER_DIRECTORY, '.data', 'photos')),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  /** Undefined listens on every interface. */
  host: string | undefined;
  port: number;
  photoDirectory: string;
  trustedProxyCount: number;
  logLevel: string;
}

/** Validates the environment. An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success) {
    const messages = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new OperatorError(messages.join('\n'));
  }
  return {
    databaseUrl: result.data.DATABASE_URL,
    databasePoolSize: result.data.DATABASE_POOL_SIZE,
    host: result.data.HOST,
    port: result.data.PORT,
    photoDirectory: resolveOperatorPath(result.data.PHOTO_DIRECTORY),
    trustedProxyCount: result.data.TRUSTED_PROXY_COUNT,
    logLevel: result.data.LOG_LEVEL,
  };
}
