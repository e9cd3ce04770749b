import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { closeContext, createContext, type ServerContext } from '../../src/context.ts';
import { applyMigrations } from '../../src/db/migrations.ts';
import { readSettings } from '../../src/settings.ts';
import { createTemporaryDatabase } from './database.ts';

export interface ServerEnvironment extends NodeJS.ProcessEnv {
  DATABASE_URL: string;
  PHOTO_DIRECTORY: string;
}

export interface TemporaryContext {
  context: ServerContext;
  /** The variables that point a child process at the same database and photo directory. */
  environment: ServerEnvironment;
  dispose: () => Promise<void>;
}

/** A context on a new, migrated database with no catalogue, and an empty photo directory. */
export async function createTemporaryContext(databaseUrl?: string): Promise<TemporaryContext> {
  const database = await createTemporaryDatabase(databaseUrl);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'rootmark-photos-'));
  const environment = { DATABASE_URL: database.url, PHOTO_DIRECTORY: photoDirectory };
  const context = await createContext(readSettings({ ...environment, LOG_LEVEL: 'silent' }));
  await applyMigrations(context.pool);

  async function dispose(): Promise<void> {
    await closeContext(context);
    await database.drop();
    await rm(photoDirectory, { recursive: true });
  }

  return { context, environment, dispose };
}
