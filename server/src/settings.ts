import path from 'node:path';
import { z } from 'zod';

import { OperatorError } from './errors.ts';
import { resolveOperatorPath, SERVER_DIRECTORY } from './paths.ts';

function createIntegerSchema(min: number, max: number): z.ZodCoercedNumber {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is not set. Set it to postgres://user:password@host:5432/database')
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database'),
  DATABASE_POOL_SIZE: createIntegerSchema(2, 10_000).default(10),
  HOST: z.string().optional(),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  PHOTO_DIRECTORY: z.string().default(path.join(SERVER_DIRECTORY, '.data', 'photos')),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 100).default(0),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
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
